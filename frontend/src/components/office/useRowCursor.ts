import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type FocusEvent,
  type KeyboardEvent,
  type RefObject,
} from "react";
import type { FlatList } from "react-native";
import { HEAD_HEIGHT, ROW_HEIGHT } from "./tableColumns";

interface CursorOptions<Row> {
  rows: readonly Row[];
  rowKey: (row: Row) => string;
  openKey?: string | null;
  onOpen?: (row: Row) => void;
  onTick?: (row: Row) => void;
}

interface RowCursor<Row> {
  list: RefObject<FlatList<Row> | null>;
  cursor: number;
  /** The grid has the focus, and the keyboard is in use. */
  byKeyboard: boolean;
  /** Moves the cursor to a row that was clicked. */
  pointAt: (index: number) => void;
  gridEvents: object;
}

const steps: Record<string, number> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: 10,
  PageUp: -10,
  End: Infinity,
  Home: -Infinity,
};

function gridOf<Row>(list: FlatList<Row> | null): HTMLElement | undefined {
  return list?.getScrollableNode();
}

function reveal(grid: HTMLElement | undefined, index: number): void {
  if (!grid || index < 0) return;
  const top = index * ROW_HEIGHT;
  const lowest = top + ROW_HEIGHT + HEAD_HEIGHT - grid.clientHeight;
  grid.scrollTop = Math.min(top, Math.max(lowest, grid.scrollTop));
}

/** A table's keyboard. The focus stays on the grid, so it outlives rows that scroll away or leave the list. */
export function useRowCursor<Row>({
  rows,
  rowKey,
  openKey,
  onOpen,
  onTick,
}: CursorOptions<Row>): RowCursor<Row> {
  const list = useRef<FlatList<Row>>(null);
  const [byKeyboard, setByKeyboard] = useState(false);
  const [place, setPlace] = useState({ key: openKey, index: 0, openKey });
  if (place.openKey !== openKey)
    setPlace({ ...place, key: openKey ?? place.key, openKey });

  const within = (index: number): number =>
    Math.max(0, Math.min(rows.length - 1, index));
  const indexOf = (key?: string | null): number =>
    rows.findIndex((row) => rowKey(row) === key);
  const found = indexOf(place.key);
  const cursor = found < 0 ? within(place.index) : found;

  const revealOpenRow = useEffectEvent(() =>
    reveal(gridOf(list.current), indexOf(openKey)),
  );
  useEffect(() => revealOpenRow(), [openKey]);

  function pointAt(index: number): void {
    const row = rows[index];
    if (row) setPlace({ key: rowKey(row), index, openKey });
    gridOf(list.current)?.focus({ preventScroll: true });
  }

  function onKeyDown(event: KeyboardEvent): void {
    if (event.target !== event.currentTarget || event.altKey) return;
    const step = steps[event.key];
    const index = within(cursor + (step ?? 0));
    const row = rows[index];
    if (!row) return;
    if (step) {
      pointAt(index);
      if (openKey) onOpen?.(row);
    } else if (event.key === "Enter") onOpen?.(row);
    else if (event.key === " ") (onTick ?? onOpen)?.(row);
    else return;
    event.preventDefault();
    reveal(gridOf(list.current), index);
    setByKeyboard(true);
  }

  const gridEvents = {
    onKeyDown,
    onFocus: (event: FocusEvent) =>
      setByKeyboard(event.currentTarget.matches(":focus-visible")),
    onBlur: () => setByKeyboard(false),
  };
  return { list, cursor, byKeyboard, pointAt, gridEvents };
}
