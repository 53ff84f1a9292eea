import { useLayoutEffect, useRef, useState } from "react";
import { usePageParams } from "@/hooks/usePageParams";

interface OpenRow {
  id: string | undefined;
  /** It opened by itself after a decision on another row. */
  followsDecision: boolean;
  open: (id: string) => void;
  close: () => void;
  /** Opens the row after one that has been decided, or at the end of the list the row before. */
  moveOn: (decidedId: string) => void;
}

// The button that had the focus leaves with its panel.
function focusTable(): void {
  document
    .querySelector<HTMLElement>("[role=grid]")
    ?.focus({ preventScroll: true });
}

/** Which of a list's rows is open, kept in the URL under `param`. */
export function useOpenRow(
  param: string,
  rows: readonly { id: string }[] = [],
): OpenRow {
  const [params, setParams] = usePageParams();
  const [movedTo, setMovedTo] = useState<string>();
  const id = params[param];

  // A live update may take the decided row out of the list before its reply comes.
  const place = useRef({ id, rows, index: 0 });
  useLayoutEffect(() => {
    const index = rows.findIndex((row) => row.id === id);
    place.current = {
      id,
      rows,
      index: index < 0 ? place.current.index : index,
    };
  });

  function show(shownId: string | undefined, byItself = false): void {
    setMovedTo(byItself ? shownId : undefined);
    setParams({ [param]: shownId });
    focusTable();
  }

  return {
    id,
    followsDecision: id === movedTo,
    open: (openId) => show(openId),
    close: () => show(undefined),
    moveOn(decidedId) {
      const { current } = place;
      if (current.id !== decidedId) return;
      const left = current.rows.filter((row) => row.id !== decidedId);
      show((left[current.index] ?? left.at(-1))?.id, true);
      // A sheet that asked for a reason holds the focus until it has closed.
      requestAnimationFrame(focusTable);
    },
  };
}
