import { type DivIcon, divIcon, type TooltipOptions } from "leaflet";

/** Leaflet reads a string as HTML, so users' words always reach it inside an element. */
export function textElement(text: string, className = ""): HTMLElement {
  const element = document.createElement("div");
  element.textContent = text;
  element.className = className;
  return element;
}

/** An icon of no size of its own: its element's class places it about the point. */
export function iconOf(html: HTMLElement): DivIcon {
  return divIcon({ html, className: "", iconSize: [0, 0] });
}

export function above(pixels: number): TooltipOptions {
  return { direction: "top", offset: [0, -pixels], opacity: 1 };
}

/** For what is only to be read. */
export const inert = { interactive: false, keyboard: false };
