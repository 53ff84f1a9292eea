import {
  formatLbs,
  formatTemperature,
  joinWithDots,
} from "@milkshed/domain/format";
import type { Ticket } from "@milkshed/domain/records/ticket";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/components/Caption";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { segmentColor } from "@/constants/palette";
import { type StatusLook, syncLooks } from "@/constants/statuses";
import { lbsByProducer } from "@/day/loads";
import { producerName } from "@/day/names";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import { usePalette } from "@/hooks/useTheme";
import type { LoadView } from "@/sync/views";
import { useHaulerNavigation } from "../useHaulerNavigation";

function lookOf({ syncState, reviewState }: Ticket): StatusLook {
  return syncState === "synced" && reviewState === "rejected"
    ? { label: "Returned", tone: "danger", icon: "arrow-undo" }
    : syncLooks[syncState];
}

export function TicketList({ load }: { load: LoadView }): ReactElement | null {
  const haul = useHaul();
  const colors = usePalette();
  const navigation = useHaulerNavigation();
  const { temperatureUnit } = useDairy();
  const producerIds = [...lbsByProducer(load).keys()];
  const colorOf = ({ voided, producerId }: Ticket): string =>
    voided
      ? colors.line
      : segmentColor(colors, producerIds.indexOf(producerId));
  if (load.tickets.length === 0) return null;

  return (
    <>
      <Caption>Tickets</Caption>
      <Panel divided>
        {load.tickets.map((ticket) => (
          <ListRow
            key={ticket.id}
            title={producerName(haul, ticket.producerId)}
            subtitle={
              ticket.voided
                ? "Voided"
                : joinWithDots(
                    ticket.sampleBarcode ?? "No sample",
                    formatTemperature(ticket.tempC, temperatureUnit),
                  )
            }
            leading={
              <View
                style={[styles.swatch, { backgroundColor: colorOf(ticket) }]}
              />
            }
            trailing={
              <View style={styles.end}>
                <Txt
                  variant="strong"
                  tabular
                  tone={ticket.voided ? "soft" : "ink"}
                  style={ticket.voided && styles.struck}
                >
                  {formatLbs(ticket.lbs)}
                </Txt>
                <StatusPill {...lookOf(ticket)} />
              </View>
            }
            onPress={() =>
              navigation.navigate("Ticket", { ticketId: ticket.id })
            }
          />
        ))}
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { width: space.sm, height: 44, borderRadius: radius.round },
  end: { alignItems: "flex-end", gap: space.xs },
  struck: { textDecorationLine: "line-through" },
});
