import { canvas, map as createMap, type Map as LeafletMap } from "leaflet";
import { type RefCallback, useCallback, useState } from "react";

/** Longer than Leaflet's zoom, which fails if its map is removed before it ends. */
const SETTLE_MS = 300;

/** A Leaflet map in the element that is given the ref, resized with it. */
export function useLeaflet(): [LeafletMap | null, RefCallback<HTMLDivElement>] {
  const [map, setMap] = useState<LeafletMap | null>(null);

  const mount = useCallback((element: HTMLDivElement) => {
    const created = createMap(element, {
      // The whole country, until there is a truck or a plant to show.
      center: [39.5, -96],
      zoom: 4,
      minZoom: 3,
      maxZoom: 17,
      zoomSnap: 0.25,
      zoomControl: false,
      attributionControl: false,
      renderer: canvas({ padding: 0.25, tolerance: 4 }),
    });
    const resizing = new ResizeObserver(() => created.invalidateSize());
    resizing.observe(element);
    setMap(created);
    return () => {
      resizing.disconnect();
      setTimeout(() => created.remove(), SETTLE_MS);
    };
  }, []);

  return [map, mount];
}
