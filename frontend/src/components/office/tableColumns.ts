import type { ReactNode } from "react";
import type { ViewStyle } from "react-native";
import { space } from "@/constants/metrics";

export interface Column<Row> {
  title: string;
  /** The least width that it needs. */
  width: number;
  /** Its share of the spare width. */
  grow?: number;
  align?: "right";
  /** When the table is too narrow, 1 goes first, then 2. A column without one stays. */
  drop?: number;
  cell: (row: Row) => ReactNode;
}

export const ROW_HEIGHT = 58;
export const HEAD_HEIGHT = 44;
export const CHECK_WIDTH = 40;

export function columnsThatFit<Row>(
  columns: readonly Column<Row>[],
  room: number,
): readonly Column<Row>[] {
  const needed = columns.reduce((sum, { width }) => sum + width, 0);
  const next = Math.min(...columns.map(({ drop }) => drop ?? Infinity));
  if (needed <= room || next === Infinity) return columns;
  return columnsThatFit(
    columns.filter(({ drop }) => drop !== next),
    room,
  );
}

export function cellStyle<Row>({
  width,
  grow = 0,
  align,
}: Column<Row>): ViewStyle {
  return {
    flexBasis: width,
    flexGrow: grow,
    flexShrink: grow > 0 ? 1 : 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: align === "right" ? "flex-end" : "flex-start",
    gap: space.xs,
    paddingHorizontal: 10,
    overflow: "hidden",
  };
}
