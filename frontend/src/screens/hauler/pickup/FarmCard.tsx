import { formatDistance, joinWithDots } from "@milkshed/domain/format";
import { AT_FARM_METRES, metresBetween } from "@milkshed/domain/geo";
import type { Dairy, Producer, Tank } from "@milkshed/domain/records/masters";
import { isFarFromFarm } from "@milkshed/domain/ticket-flags";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { IconButton } from "@/components/IconButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { useTruckPosition } from "../tracking/useTruckPosition";

/** A shorter distance is within GPS error. */
const MIN_DISPLAYED_METRES = 15;

function describeDistance(metres: number, unit: Dairy["distanceUnit"]): string {
  return metres < MIN_DISPLAYED_METRES
    ? "You are here"
    : `${formatDistance(metres, unit)} away`;
}

interface FarmCardProps {
  producer: Producer;
  tank: Tank | null;
  /** False for a correction, which keeps the position that its ticket was saved with. */
  atFarm: boolean;
  onScan: () => void;
}

export function FarmCard({
  producer,
  tank,
  atFarm,
  onScan,
}: FarmCardProps): ReactElement {
  const { distanceUnit } = useDairy();
  const position = useTruckPosition();
  const metres = atFarm && position ? metresBetween(position, producer) : null;
  return (
    <>
      <Panel style={styles.card}>
        <ListRow
          flush
          style={styles.farm}
          leading={<IconChip icon="cube-outline" />}
          title={producer.name}
          subtitle={joinWithDots(
            `No. ${producer.producerNo}`,
            tank?.name,
            metres !== null && describeDistance(metres, distanceUnit),
          )}
        />
        <IconButton icon="barcode-outline" label="Scan tank" onPress={onScan} />
      </Panel>
      {isFarFromFarm(metres) && (
        <Notice
          tone="warn"
          icon="location-outline"
          title={`More than ${AT_FARM_METRES} m from this farm`}
          body="You can save. It will be flagged."
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    paddingVertical: space.md,
    paddingRight: space.xs,
  },
  farm: { flex: 1 },
});
