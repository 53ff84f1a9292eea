import { formatLbs, joinWithDots } from "@milkshed/domain/format";
import { ticketFlagLabels } from "@milkshed/domain/ticket-flags";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FactRow } from "@/components/FactRow";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Divider, Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { haulerFacts, milkFacts, type Receipt } from "@/printing/receipt";

/** The receipt as the phone shows it. */
export function TicketSummary({ receipt }: { receipt: Receipt }): ReactElement {
  const { ticket, producer, tank } = receipt;
  const flags = ticket.voided ? [] : ticket.flags;
  return (
    <>
      <Panel>
        <ListRow
          flush
          leading={<IconChip icon="cube-outline" />}
          title={producer.name}
          subtitle={joinWithDots(
            `No. ${producer.producerNo}`,
            tank.name,
            ticket.endReading !== null && "Partial pickup",
          )}
        />
        <Divider />
        <Txt
          variant="display"
          tone={ticket.voided ? "soft" : "ink"}
          style={ticket.voided && styles.struck}
        >
          {formatLbs(ticket.lbs)}
        </Txt>
        {flags.length > 0 && (
          <View style={styles.flags}>
            {flags.map((flag) => (
              <StatusPill
                key={flag}
                tone="warn"
                icon="flag"
                label={ticketFlagLabels[flag]}
              />
            ))}
          </View>
        )}
      </Panel>
      <Panel>
        {[...milkFacts(receipt), ...haulerFacts(receipt)].map(
          ([label, value]) => (
            <FactRow flush key={label} label={label} value={value} />
          ),
        )}
        {ticket.note ? (
          <>
            <Divider />
            <View>
              <Txt variant="small" tone="soft">
                Note
              </Txt>
              <Txt>{ticket.note}</Txt>
            </View>
          </>
        ) : null}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
  flags: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
