import type { ReactNode } from "react";
import { type StyleProp, StyleSheet, type ViewStyle } from "react-native";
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
  /** While this column is dropped, a row for which this is true gets a flag icon in its first cell. */
  isFlagged?: (row: Row) => boolean;
}

export const ROW_HEIGHT = 58;
export const HEAD_HEIGHT = 44;
export const CHECK_WIDTH = 40;

/** Returns the columns that fit `availableWidth`, keeping those with the highest `drop` first. */
export function fitColumns<Row>(
  columns: readonly Column<Row>[],
  availableWidth: number,
): Column<Row>[] {
  const required = columns.filter(({ drop }) => drop === undefined);
  const optional = columns
    .filter(({ drop }) => drop !== undefined)
    .sort((a, b) => (b.drop ?? 0) - (a.drop ?? 0));

  const kept = new Set(required);
  let usedWidth = required.reduce((sum, { width }) => sum + width, 0);
  for (const column of optional) {
    if (usedWidth + column.width > availableWidth) continue;
    kept.add(column);
    usedWidth += column.width;
  }
  return columns.filter((column) => kept.has(column));
}

export function getCellStyle<Row>({
  width,
  grow,
  align,
}: Column<Row>): StyleProp<ViewStyle> {
  return [
    styles.cell,
    align === "right" && styles.rightAligned,
    grow !== undefined && styles.flexible,
    { flexBasis: width, flexGrow: grow },
  ];
}

const styles = StyleSheet.create({
  cell: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    overflow: "hidden",
  },
  rightAligned: { justifyContent: "flex-end" },
  flexible: { flexShrink: 1 },
});
