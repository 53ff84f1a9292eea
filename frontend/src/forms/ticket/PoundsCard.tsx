import { formatLbs } from "@milkshed/domain/format";
import type { UsualWeight } from "@milkshed/domain/usual-weight";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Panel } from "@/components/Panel";
import { ProgressBar } from "@/components/ProgressBar";
import { Txt } from "@/components/Txt";
import { useDensity } from "@/hooks/useDensity";
import { themedStyles } from "@/hooks/useTheme";
import { usualRange } from "./usualRange";

/** The truck without this ticket's milk. */
export interface TruckFill {
  capacityLbs: number;
  aboardLbs: number;
}

interface PoundsCardProps {
  /** Null until the readings give a weight. */
  lbs: number | null;
  /** What the tank held, where only part of it is taken. */
  tankLbs?: number;
  usual?: UsualWeight | null;
  /** The pounds before this correction. */
  wasLbs?: number;
  truck?: TruckFill;
}

function roomLine(
  { capacityLbs, aboardLbs }: TruckFill,
  lbs: number | null,
): string {
  const room = capacityLbs - aboardLbs - (lbs ?? 0);
  if (room < 0) return `${formatLbs(-room)} more than the truck holds`;
  if (lbs === null)
    return room === 0
      ? "The truck is full"
      : `${formatLbs(room)} of room on the truck`;
  return room === 0
    ? "This pickup fills the truck"
    : `${formatLbs(room)} of room after this pickup`;
}

export function PoundsCard({
  lbs,
  tankLbs,
  usual,
  wasLbs,
  truck,
}: PoundsCardProps): ReactElement {
  const styles = useStyles();
  const desk = useDensity() === "desk";
  const remarks = [
    wasLbs !== undefined && wasLbs !== lbs && `Was ${formatLbs(wasLbs)}`,
    tankLbs === undefined
      ? usual && `Usually ${usualRange(usual)}`
      : `Out of ${formatLbs(tankLbs)} in the tank`,
  ].filter(Boolean);

  return (
    <Panel style={[styles.card, desk && styles.inDialog]}>
      <View>
        <View
          role="status"
          aria-label={lbs === null ? "No pounds yet" : undefined}
          aria-live="polite"
        >
          <Txt variant="display" tone={lbs === null ? "soft" : "ink"}>
            {lbs === null ? "– lbs" : formatLbs(lbs)}
          </Txt>
        </View>
        {remarks.length > 0 && (
          <Txt variant="small" tone="soft">
            {remarks.join(" · ")}
          </Txt>
        )}
      </View>
      {truck && (
        <>
          <ProgressBar
            label="How full the truck will be"
            total={truck.capacityLbs}
            segments={[
              { value: truck.aboardLbs, tone: "edge" },
              {
                value: lbs ?? 0,
                tone:
                  truck.aboardLbs + (lbs ?? 0) > truck.capacityLbs
                    ? "alarm"
                    : "brand",
              },
            ]}
          />
          <Txt variant="small" tone="soft">
            {roomLine(truck, lbs)}
          </Txt>
        </>
      )}
    </Panel>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    card: { gap: 10 },
    // At a desk it lies in a dialog of the card's own colour.
    inDialog: { backgroundColor: p.well },
  }),
);
