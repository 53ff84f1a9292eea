import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

/** How far each key moves toward the older messages, in screenfuls. */
const steps: Partial<Record<string, number>> = {
  ArrowUp: 0.1,
  ArrowDown: -0.1,
  PageUp: 0.9,
  PageDown: -0.9,
};

function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
  const step = steps[event.key];
  if (!step) return;
  event.preventDefault();
  event.currentTarget.scrollTop += step * event.currentTarget.clientHeight;
}

/** Props that let a keyboard scroll an inverted list, which a browser would move the wrong way. */
export const scrollKeys: object =
  Platform.OS === "web" ? { tabIndex: 0, onKeyDown } : {};
