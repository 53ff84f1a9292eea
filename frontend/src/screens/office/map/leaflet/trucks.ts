import type { FleetHauler } from "@milkshed/domain/endpoints/fleet";
import type { Point } from "@milkshed/domain/geo";
import {
  type CircleMarker,
  circleMarker,
  type Map as LeafletMap,
  Marker,
  marker,
} from "leaflet";
import { type Palette, tones } from "@/constants/palette";
import { fleetLooks, nameOf, shortCode } from "../fleetWords";
import { above, iconOf, textElement } from "./parts";

type PositionedHauler = FleetHauler & Point;

/** With more in view than this, numbers cannot be read and would slow the map, so trucks are dots on a canvas. */
const MOST_BADGES = 120;
const GLIDE = { duration: 700, easing: "ease-in-out" };

export interface TruckLayer {
  show(trucks: PositionedHauler[], selectedId: string | undefined): void;
  remove(): void;
}

export function hasPosition(hauler: FleetHauler): hauler is PositionedHauler {
  return hauler.lat !== null && hauler.lng !== null;
}

function glide(map: LeafletMap, badge: Marker, to: Point): void {
  if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
  const { x, y } = map.project(badge.getLatLng()).subtract(map.project(to));
  badge.getElement()?.animate({ translate: [`${x}px ${y}px`, "0 0"] }, GLIDE);
}

/** The fleet's markers. Each `show` touches only those that have changed. */
export function createTruckLayer(
  map: LeafletMap,
  colors: Palette,
  onSelect: (shiftId: string) => void,
): TruckLayer {
  const drawn = new Map<
    string,
    { look: string; mark: Marker | CircleMarker }
  >();
  let trucks: PositionedHauler[] = [];
  let selectedId: string | undefined;
  let isMapMoving = false;

  const colorOf = ({ status }: PositionedHauler): string =>
    colors[tones[fleetLooks[status].tone].ink];
  const labelOf = (truck: PositionedHauler): string =>
    `${nameOf(truck)} · ${fleetLooks[truck.status].label}`;

  function badge(truck: PositionedHauler, selected: boolean): Marker {
    const face = textElement(shortCode(truck.truckCode), "truck");
    face.classList.toggle("selected", selected);
    face.style.setProperty("--status", colorOf(truck));
    face.role = "img";
    face.ariaLabel = labelOf(truck);
    // The keyboard's way to a truck is the list.
    return marker(truck, {
      icon: iconOf(face),
      keyboard: false,
      riseOnHover: true,
      zIndexOffset: selected ? 10_000 : 0,
    });
  }

  function dot(truck: PositionedHauler): CircleMarker {
    return circleMarker(truck, {
      radius: 5,
      weight: 1.5,
      color: colors.card,
      fillColor: colorOf(truck),
      fillOpacity: 1,
    });
  }

  function drawTruck(truck: PositionedHauler, crowded: boolean): void {
    const selected = truck.shiftId === selectedId;
    const asDot = crowded && !selected;
    const look = [
      truck.status,
      truck.name,
      truck.truckCode,
      selected,
      asDot,
    ].join();
    const before = drawn.get(truck.shiftId);
    if (before?.look === look) {
      const { mark } = before;
      if (mark.getLatLng().equals(truck)) return;
      if (mark instanceof Marker) glide(map, mark, truck);
      mark.setLatLng(truck);
      return;
    }
    before?.mark.remove();
    const mark = asDot ? dot(truck) : badge(truck, selected);
    mark.bindTooltip(() => textElement(labelOf(truck)), above(asDot ? 4 : 18));
    mark.on("click", () => onSelect(truck.shiftId)).addTo(map);
    drawn.set(truck.shiftId, { look, mark });
  }

  function drawTrucks(): void {
    const view = map.getBounds().pad(0.25);
    const inView = trucks.filter(({ lat, lng }) => view.contains([lat, lng]));
    const kept = new Set(inView.map(({ shiftId }) => shiftId));
    for (const [shiftId, { mark }] of drawn) {
      if (kept.has(shiftId)) continue;
      mark.remove();
      drawn.delete(shiftId);
    }
    for (const truck of inView) drawTruck(truck, inView.length > MOST_BADGES);
  }

  // Repainting the canvas during a drag drops frames, so updates wait for its end.
  const mapHandlers = {
    movestart(): void {
      isMapMoving = true;
    },
    moveend(): void {
      isMapMoving = false;
      drawTrucks();
    },
  };
  map.on(mapHandlers);
  return {
    show(...shown) {
      [trucks, selectedId] = shown;
      if (!isMapMoving) drawTrucks();
    },
    remove() {
      map.off(mapHandlers);
      for (const { mark } of drawn.values()) mark.remove();
    },
  };
}
