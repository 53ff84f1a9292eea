import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { Panel } from "@/components/Panel";
import { StatusPill } from "@/components/StatusPill";
import { space } from "@/constants/metrics";
import { stopLooks } from "@/constants/statuses";
import { producerName } from "@/day/names";
import { useDairy } from "@/hooks/useDairy";
import { useHaul } from "@/hooks/useHauler";
import type { RouteView, StopView } from "@/sync/views";
import { describeStop } from "./stopWords";
import { useDistanceWords } from "./useDistanceWords";

const chips = {
  pending: { tone: "neutral" },
  picked_up: { tone: "ok", icon: "checkmark" },
  skipped: { tone: "neutral", icon: "play-skip-forward" },
} as const;

interface StopListProps {
  route: RouteView;
  /** The stop to pick out, with its buttons. */
  next: StopView | undefined;
  onOpen: (stop: StopView) => void;
  onSkip: (stop: StopView) => void;
}

export function StopList({
  route,
  next,
  onOpen,
  onSkip,
}: StopListProps): ReactElement | null {
  const haul = useHaul();
  const dairy = useDairy();
  const distanceTo = useDistanceWords(route);
  const { stops } = route;

  const row = (stop: StopView): ReactElement => (
    <ListRow
      key={stop.producerId}
      flush={stop === next}
      title={producerName(haul, stop.producerId)}
      subtitle={describeStop(stop, distanceTo(stop), dairy)}
      leading={
        <IconChip
          text={stops.indexOf(stop) + 1}
          {...(stop !== next && chips[stop.status])}
        />
      }
      trailing={stop !== next && <StatusPill {...stopLooks[stop.status]} />}
      onPress={() => onOpen(stop)}
    />
  );
  const group = (some: StopView[]): ReactElement | null =>
    some.length > 0 ? <Panel divided>{some.map(row)}</Panel> : null;

  if (!next) return group(stops);
  const index = stops.indexOf(next);
  return (
    <>
      {group(stops.slice(0, index))}
      <Panel highlighted>
        {row(next)}
        <View style={styles.buttons}>
          <ActionButton
            label="Start pickup"
            icon="barcode-outline"
            onPress={() => onOpen(next)}
            style={styles.main}
          />
          <ActionButton
            label="Skip"
            variant="outline"
            onPress={() => onSkip(next)}
          />
        </View>
      </Panel>
      {group(stops.slice(index + 1))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  main: { flexGrow: 1 },
});
