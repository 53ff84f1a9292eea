import type { Journey } from "@milkshed/domain/endpoints/fleet";
import type { Plant } from "@milkshed/domain/records/masters";
import { formatTime } from "@milkshed/domain/time";
import {
  circleMarker,
  type Layer,
  layerGroup,
  type Map as LeafletMap,
  marker,
  type Point,
  polyline,
} from "leaflet";
import type { Palette } from "@/constants/palette";
import { stopLooks } from "@/constants/statuses";
import { above, iconOf, inert, textElement } from "./parts";

/** Pings that would be drawn closer than this are left out until the map is zoomed in. */
const PING_SPACING_PIXELS = 9;

export function drawPlants(map: LeafletMap, plants: Plant[]): () => void {
  const layer = layerGroup(
    plants.map((plant) =>
      marker(plant, {
        ...inert,
        zIndexOffset: -10_000,
        icon: iconOf(textElement(plant.name, "plant")),
      }),
    ),
  ).addTo(map);
  return () => void layer.remove();
}

function farmMarkers({ route }: Journey, colors: Palette): Layer[] {
  const looks = {
    pending: { color: colors.soft, fillColor: colors.card },
    picked_up: { color: colors.milk, fillColor: colors.ok },
    skipped: { color: colors.milk, fillColor: colors.warn },
  };
  return (route?.farms ?? []).map((farm, index) =>
    circleMarker(farm, {
      ...looks[farm.status],
      radius: 7,
      weight: 2.5,
      fillOpacity: 1,
    }).bindTooltip(
      textElement(
        `${index + 1}. ${farm.name} · ${stopLooks[farm.status].label}`,
      ),
      above(6),
    ),
  );
}

/** Draws a shift's recent pings and its route's farms, until the returned function is called. */
export function drawJourney(
  map: LeafletMap,
  journey: Journey,
  colors: Palette,
  timeZone: string,
): () => void {
  const layer = layerGroup().addTo(map);
  const dot = {
    stroke: false,
    radius: 2.75,
    fillColor: colors.info,
    fillOpacity: 1,
  };

  function draw(): void {
    layer.clearLayers();
    polyline(journey.pings, {
      ...inert,
      color: colors.info,
      weight: 2,
      opacity: 0.15,
    }).addTo(layer);
    let last: Point | undefined;
    for (const ping of journey.pings) {
      const point = map.project(ping);
      if (last && point.distanceTo(last) < PING_SPACING_PIXELS) continue;
      last = point;
      circleMarker(ping, dot)
        .bindTooltip(textElement(formatTime(ping.at, timeZone)), above(2))
        .addTo(layer);
    }
    for (const farm of farmMarkers(journey, colors)) farm.addTo(layer);
  }

  draw();
  map.on("zoomend", draw);
  return () => {
    map.off("zoomend", draw);
    layer.remove();
  };
}
