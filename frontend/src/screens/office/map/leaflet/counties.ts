import {
  canvas,
  geoJSON,
  type LatLng,
  type Layer,
  layerGroup,
  type Map as LeafletMap,
  marker,
} from "leaflet";
import { feature, mesh } from "topojson-client";
import type { GeometryCollection, Topology } from "topojson-specification";
import atlasFile from "us-atlas/counties-10m.json";
import type { Palette } from "@/constants/palette";
import { iconOf, inert, textElement } from "./parts";

type Areas = GeometryCollection<{ name: string }>;

const atlas = atlasFile as unknown as Topology<{
  counties: Areas;
  states: Areas;
}>;

const PANE = "counties";
/** Under Leaflet's tiles, so that the outlines show wherever a tile does not. */
const PANE_Z_INDEX = "150";
const NAMES_FROM_ZOOM = 8;

const counties: { name: string; centre: LatLng }[] = feature(
  atlas,
  atlas.objects.counties,
).features.flatMap((county) => {
  const bounds = geoJSON(county).getBounds();
  return bounds.isValid()
    ? { name: county.properties.name, centre: bounds.getCenter() }
    : [];
});

function nameLabel({ name, centre }: (typeof counties)[number]): Layer {
  const label = textElement(name, "county");
  label.ariaHidden = "true";
  return marker(centre, { ...inert, pane: PANE, icon: iconOf(label) });
}

/** Draws the county and state lines of the United States, until the returned function is called. */
export function drawCounties(map: LeafletMap, colors: Palette): () => void {
  (map.getPane(PANE) ?? map.createPane(PANE)).style.zIndex = PANE_Z_INDEX;
  const renderer = canvas({ pane: PANE, padding: 0.5 });
  const outlines = (areas: Areas, weight: number): Layer =>
    geoJSON(mesh(atlas, areas), {
      interactive: false,
      style: { renderer, weight, color: colors.mapBorder },
    });

  const names = layerGroup();
  const all = layerGroup([
    outlines(atlas.objects.counties, 1.25),
    outlines(atlas.objects.states, 3),
    names,
  ]).addTo(map);

  function nameThoseInView(): void {
    names.clearLayers();
    if (map.getZoom() < NAMES_FROM_ZOOM) return;
    const view = map.getBounds().pad(0.25);
    for (const county of counties)
      if (view.contains(county.centre)) names.addLayer(nameLabel(county));
  }

  nameThoseInView();
  map.on("moveend", nameThoseInView);
  return () => {
    map.off("moveend", nameThoseInView);
    all.remove();
    renderer.remove();
  };
}
