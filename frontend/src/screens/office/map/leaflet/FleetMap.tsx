import "leaflet/dist/leaflet.css";
import "./map.css";
import type {
  FleetHauler,
  Journey,
  MapSettings,
} from "@milkshed/domain/endpoints/fleet";
import type { Plant } from "@milkshed/domain/records/masters";
import { control, tileLayer } from "leaflet";
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useMemo,
  useRef,
} from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import type { Palette } from "@/constants/palette";
import { fonts } from "@/constants/typography";
import { useDairy } from "@/hooks/useDairy";
import { themedStyles, usePalette, useThemeName } from "@/hooks/useTheme";
import { drawCounties } from "./counties";
import { drawJourney, drawPlants } from "./places";
import { createTruckLayer, hasPosition, type TruckLayer } from "./trucks";
import { useLeaflet } from "./useLeaflet";
import { useMapView } from "./useMapView";

interface FleetMapProps {
  haulers: FleetHauler[];
  selected: FleetHauler | undefined;
  journey: Journey | undefined;
  plants: Plant[] | undefined;
  settings: MapSettings | undefined;
  /** The width of what lies over the map's right side. */
  coveredRight: number;
  onSelect: (shiftId: string) => void;
}

function cssVariables(colors: Palette): CSSProperties {
  return Object.fromEntries(
    Object.entries({ ...colors, ...fonts }).map(([name, value]) => [
      `--${name}`,
      value,
    ]),
  );
}

export default function FleetMap({
  haulers,
  selected,
  journey,
  plants,
  settings,
  coveredRight,
  onSelect,
}: FleetMapProps): ReactElement {
  const styles = useStyles();
  const theme = useThemeName();
  const colors = usePalette();
  const { timeZone, distanceUnit } = useDairy();
  const [map, mount] = useLeaflet();
  const truckLayer = useRef<TruckLayer>(null);
  const tileUrl = settings?.tileUrl;

  const trucks = useMemo(() => haulers.filter(hasPosition), [haulers]);
  const openPlants = useMemo(
    () => plants?.filter(({ active }) => active) ?? [],
    [plants],
  );
  const view = useMapView(map, {
    points: useMemo(() => [...trucks, ...openPlants], [trucks, openPlants]),
    truck: selected && hasPosition(selected) ? selected : undefined,
    farms: journey?.route?.farms,
    coveredRight,
  });

  useEffect(() => {
    if (map) return drawCounties(map, colors);
  }, [map, colors]);

  useEffect(() => {
    if (!map || !tileUrl) return;
    const tiles = tileLayer(tileUrl).addTo(map);
    return () => void tiles.remove();
  }, [map, tileUrl]);

  useEffect(() => {
    if (!map) return;
    const metric = distanceUnit === "km";
    const scale = control.scale({ metric, imperial: !metric }).addTo(map);
    return () => void scale.remove();
  }, [map, distanceUnit]);

  useEffect(() => {
    if (map) return drawPlants(map, openPlants);
  }, [map, openPlants]);

  useEffect(() => {
    if (map && journey) return drawJourney(map, journey, colors, timeZone);
  }, [map, journey, colors, timeZone]);

  useEffect(() => {
    if (!map) return;
    truckLayer.current = createTruckLayer(map, colors, onSelect);
    return truckLayer.current.remove;
  }, [map, colors, onSelect]);

  useEffect(() => truckLayer.current?.show(trucks, selected?.shiftId));

  return (
    <View style={styles.frame}>
      <div className={`fleet-map ${theme}`} style={cssVariables(colors)}>
        <div ref={mount} role="region" aria-label="Map" />
      </div>
      <View style={styles.controls}>
        <IconButton icon="add" label="Zoom in" onPress={() => view.zoomBy(1)} />
        <IconButton
          icon="remove"
          label="Zoom out"
          onPress={() => view.zoomBy(-1)}
        />
        <IconButton
          icon="scan-outline"
          label="Show the whole fleet"
          onPress={view.showAll}
        />
      </View>
      {tileUrl && settings.attribution ? (
        <Txt variant="small" tone="soft" style={styles.attribution}>
          {settings.attribution}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    frame: { flex: 1 },
    controls: {
      position: "absolute",
      left: space.lg,
      bottom: space.lg,
      borderRadius: radius.chip,
      backgroundColor: p.card,
      boxShadow: `0 1px 4px ${p.shadowDeep}`,
    },
    attribution: {
      position: "absolute",
      right: 0,
      bottom: 0,
      maxWidth: "60%",
      paddingVertical: 2,
      paddingLeft: space.sm,
      paddingRight: space.lg,
      borderTopLeftRadius: space.sm,
      backgroundColor: p.card,
    },
  }),
);
