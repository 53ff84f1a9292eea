import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import { formatLbs } from "@milkshed/domain/format";
import { dayOf, formatDay } from "@milkshed/domain/time";
import { USUAL_PICKUPS } from "@milkshed/domain/usual-weight";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Caption } from "@/components/Caption";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { themedStyles } from "@/hooks/useTheme";

type Pickup = TicketDetail["pickups"][number];

/** The tank's last pickups, ending with this ticket's in coral. Pointing at a bar gives its figure. */
export function PickupBars({ ticket }: { ticket: TicketDetail }): ReactElement {
  const styles = useStyles();
  const { timeZone } = useDairy();
  const [pointed, setPointed] = useState<Pickup | null>(null);
  const { pickups, tank } = ticket;
  if (pickups.length < 2) {
    return (
      <Txt variant="small" tone="soft">
        This is the tank’s first pickup.
      </Txt>
    );
  }

  const most = Math.max(1, ...pickups.map(({ lbs }) => lbs));
  const title = `Last ${pickups.length} pickups`;
  const usual =
    tank.usualLbs === null ? "" : `Usually ${formatLbs(tank.usualLbs)}`;
  const describe = ({ pickedAt, lbs }: Pickup): string =>
    `${formatDay(dayOf(pickedAt, timeZone))}: ${formatLbs(lbs)}`;

  return (
    <View style={styles.chart}>
      <View style={styles.heading}>
        <Caption>{title}</Caption>
        <Txt variant="small" tone="soft">
          {pointed ? describe(pointed) : usual}
        </Txt>
      </View>
      <View
        role="img"
        aria-label={`${title}. ${pickups.map(describe).join(". ")}`}
        onPointerLeave={() => setPointed(null)}
        style={styles.bars}
      >
        {pickups.map((pickup) => (
          <View
            key={pickup.id}
            onPointerEnter={() => setPointed(pickup)}
            style={styles.slot}
          >
            <View
              style={[
                styles.bar,
                { height: `${(100 * pickup.lbs) / most}%` },
                pickup.id === pointed?.id && styles.pointed,
                pickup.id === ticket.id && styles.own,
              ]}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    chart: { gap: space.md },
    heading: {
      flexDirection: "row",
      flexWrap: "wrap",
      alignItems: "baseline",
      justifyContent: "space-between",
      columnGap: space.sm,
    },
    bars: { height: 80, flexDirection: "row", marginHorizontal: -3 },
    slot: {
      width: `${100 / USUAL_PICKUPS}%`,
      justifyContent: "flex-end",
      paddingHorizontal: 3,
    },
    bar: { minHeight: 3, borderRadius: 5, backgroundColor: p.line },
    pointed: { backgroundColor: p.edge },
    own: { backgroundColor: p.brand },
  }),
);
