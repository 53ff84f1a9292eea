import {
  type FleetHauler,
  getJourney,
  getMapSettings,
} from "@milkshed/domain/endpoints/fleet";
import { listPlants } from "@milkshed/domain/endpoints/masters";
import { lazy, type ReactElement, Suspense, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { LoadingState } from "@/components/LoadingState";
import { radius, space } from "@/constants/metrics";
import { useServerData } from "@/hooks/useServerData";
import { themedStyles } from "@/hooks/useTheme";
import { GettingStarted } from "../masters/GettingStarted";
import { HaulerCard } from "./HaulerCard";

const FleetMap = lazy(() => import("./leaflet/FleetMap"));

const CARD_WIDTH = 300;
/** On a narrower map the card would hide the truck, so it goes below. */
const ROOM_FOR_CARD = 560;

interface MapPaneProps {
  haulers: FleetHauler[];
  selectedId: string | undefined;
  onSelect: (shiftId: string | undefined) => void;
  clockOffset: number;
  style?: StyleProp<ViewStyle>;
}

export function MapPane({
  haulers,
  selectedId,
  onSelect,
  clockOffset,
  style,
}: MapPaneProps): ReactElement {
  const styles = useStyles();
  const [roomy, setRoomy] = useState(true);
  const selected = haulers.find(({ shiftId }) => shiftId === selectedId);
  const settings = useServerData(getMapSettings, {}, []).data;
  const plants = useServerData(listPlants, {}, ["masters"]).data?.plants;
  const journey = useServerData(
    getJourney,
    selected ? { params: { id: selected.shiftId } } : null,
    ["fleet", "routes"],
    { refetchInterval: 30_000 },
  ).data;

  return (
    <View
      style={[styles.pane, style]}
      onLayout={({ nativeEvent }) =>
        setRoomy(nativeEvent.layout.width >= ROOM_FOR_CARD)
      }
    >
      <Suspense fallback={<LoadingState label="Loading the map" />}>
        <FleetMap
          {...{ haulers, selected, journey, plants, settings, onSelect }}
          coveredRight={selected && roomy ? CARD_WIDTH + space.lg : 0}
        />
      </Suspense>
      {haulers.length === 0 && <GettingStarted style={styles.setUp} />}
      {selected && (
        <HaulerCard
          key={selected.shiftId}
          hauler={selected}
          journey={journey}
          clockOffset={clockOffset}
          onClose={() => onSelect(undefined)}
          style={roomy ? styles.floating : styles.docked}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    pane: {
      flexGrow: 1,
      flexShrink: 1,
      borderRadius: radius.card,
      overflow: "hidden",
      backgroundColor: p.mapLand,
      boxShadow: `0 2px 8px ${p.shadow}`,
    },
    floating: {
      position: "absolute",
      top: space.lg,
      right: space.lg,
      width: CARD_WIDTH,
    },
    setUp: {
      position: "absolute",
      top: "4%",
      alignSelf: "center",
      width: "92%",
      maxWidth: 480,
      maxHeight: "92%",
    },
    docked: { borderRadius: 0 },
  }),
);
