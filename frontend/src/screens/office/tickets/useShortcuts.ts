import { useEffect, useEffectEvent } from "react";
import { isDialogOpen } from "@/components/office/isDialogOpen";

function isForPage({
  target,
  repeat,
  ctrlKey,
  metaKey,
  altKey,
}: KeyboardEvent): boolean {
  const elsewhere =
    target instanceof Element &&
    target.closest("input, textarea, select, nav, [role=navigation]");
  return !(
    repeat ||
    ctrlKey ||
    metaKey ||
    altKey ||
    elsewhere ||
    isDialogOpen()
  );
}

/** Single keys, by their lower-case letter. They rest while a field, the sidebar or a dialog has the keyboard. */
export function useShortcuts(
  actions: Record<string, (() => unknown) | false | undefined>,
): void {
  const onKey = useEffectEvent((event: KeyboardEvent) => {
    const action = isForPage(event) && actions[event.key.toLowerCase()];
    if (!action) return;
    event.preventDefault();
    action();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => onKey(event);
    document.addEventListener("keydown", listener);
    return () => document.removeEventListener("keydown", listener);
  }, []);
}
