import type { Point } from "@milkshed/domain/geo";
import { latLngBounds, type Map as LeafletMap } from "leaflet";
import { useEffect, useEffectEvent, useRef } from "react";

const MARGIN = 48;
const CLOSEST_FIT_ZOOM = 10;

interface Subjects {
  /** Every truck and plant. */
  points: Point[];
  /** The selected truck, and its route's farms once they are known. */
  truck: (Point & { shiftId: string }) | undefined;
  farms: Point[] | undefined;
  coveredRight: number;
}

/** Keeps the fleet in view until the user moves the map, and brings a selected truck into view. */
export function useMapView(
  map: LeafletMap | null,
  { points, truck, farms, coveredRight }: Subjects,
): { showAll(): void; zoomBy(steps: number): void } {
  const steered = useRef(false);
  const fittedCount = useRef(0);

  function fit(
    these: Point[],
    animate: boolean,
    maxZoom = CLOSEST_FIT_ZOOM,
  ): void {
    if (these.length === 0) return;
    map?.fitBounds(latLngBounds(these), {
      paddingTopLeft: [MARGIN, MARGIN],
      paddingBottomRight: [MARGIN + coveredRight, MARGIN],
      maxZoom,
      animate,
    });
  }

  function isHidden(point: Point): boolean {
    if (!map) return false;
    const { x, y } = map.latLngToContainerPoint(point);
    const size = map.getSize();
    return Math.min(x, y, size.x - coveredRight - x, size.y - y) < MARGIN / 3;
  }

  const followFleet = useEffectEvent(() => {
    if (!map || steered.current || (truck && fittedCount.current > 0)) return;
    if (points.length > fittedCount.current || points.some(isHidden))
      fit(points, false);
    fittedCount.current = points.length;
  });
  useEffect(() => followFleet(), [map, points]);

  const reveal = useEffectEvent(() => {
    if (!map || !truck) return;
    // The card may just have taken some of the map's height.
    map.invalidateSize();
    const journey = [truck, ...(farms ?? [])];
    if (journey.some(isHidden)) fit(journey, false, map.getZoom());
  });
  const hasFarms = farms !== undefined;
  useEffect(() => reveal(), [map, truck?.shiftId, hasFarms, coveredRight]);

  useEffect(() => {
    if (!map) return;
    const steer = (): void => void (steered.current = true);
    const container = map.getContainer();
    map.on("dragstart dblclick keydown", steer);
    container.addEventListener("wheel", steer, { passive: true });
    return () => {
      map.off("dragstart dblclick keydown", steer);
      container.removeEventListener("wheel", steer);
    };
  }, [map]);

  return {
    showAll() {
      steered.current = false;
      fit(points, true);
    },
    zoomBy(steps) {
      steered.current = true;
      map?.setZoom(map.getZoom() + steps);
    },
  };
}
