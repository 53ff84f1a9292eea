import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import { formatLbs, formatNumber } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { loadLooks } from "@/constants/statuses";
import { useOpenPage } from "@/hooks/usePageParams";
import { themedStyles } from "@/hooks/useTheme";

interface TicketLoadProps {
  ticket: TicketDetail;
  onOpenTicket: (id: string) => void;
}

/** Every farm and sample that shared the tanker: what the office needs when the lab calls. */
export function TicketLoad({
  ticket,
  onOpenTicket,
}: TicketLoadProps): ReactElement {
  const styles = useStyles();
  const openPage = useOpenPage();
  const { status, totalLbs, plantNames, tickets } = ticket.load;
  return (
    <View role="group" aria-label="On this load" style={styles.load}>
      <Caption>On this load</Caption>
      <Txt variant="small" tone="soft">
        {[loadLooks[status].label, formatLbs(totalLbs), ...plantNames].join(
          " · ",
        )}
      </Txt>
      <View>
        {tickets.map(
          ({ id, producerName, producerNo, sampleBarcode, lbs, voided }) => (
            <Touchable
              key={id}
              onPress={() => onOpenTicket(id)}
              hoverStyle={styles.marked}
              style={[styles.farm, id === ticket.id && styles.marked]}
            >
              <View style={styles.words}>
                <Txt variant="label">{producerName}</Txt>
                <Txt variant="small" tone="soft">
                  {producerNo} · {sampleBarcode ?? "No sample"}
                </Txt>
              </View>
              <Txt variant="label" tabular>
                {voided ? "Voided" : formatNumber(lbs)}
              </Txt>
            </Touchable>
          ),
        )}
      </View>
      <ActionButton
        variant="outline"
        icon="water-outline"
        label="Open the load"
        onPress={() => openPage("Loads", { load: ticket.loadId })}
      />
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    load: { gap: space.sm },
    farm: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      marginHorizontal: -space.sm,
      padding: space.sm,
      borderRadius: radius.chip,
    },
    marked: { backgroundColor: p.well },
    words: { flex: 1 },
  }),
);
