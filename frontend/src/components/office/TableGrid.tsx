import { type ReactElement, useId } from "react";
import { FlatList, StyleSheet } from "react-native";
import { CheckBox } from "@/components/CheckBox";
import { type Column, HEAD_HEIGHT, ROW_HEIGHT } from "./tableColumns";
import { TableHead, TableRow } from "./TableRow";
import { useLoadMore } from "./useLoadMore";
import { useRowCursor } from "./useRowCursor";
import { useStableCallback } from "./useStableCallback";

export interface TableGridProps<Row> {
  label: string;
  columns: readonly Column<Row>[];
  rows: readonly Row[];
  rowKey: (row: Row) => string;
  /** Names the row's check box. */
  rowLabel?: (row: Row) => string;
  /** Puts a flag icon in the first cell of the rows that it is true for. */
  isFlagged?: (row: Row) => boolean;
  /** Called near the end of the rows. Leave it out while there is no page to ask for. */
  loadMore?: () => void;
  openKey?: string | null;
  onOpen?: (row: Row) => void;
  /** Gives the rows check boxes. */
  checked?: ReadonlySet<string>;
  onCheckedChange?: (keys: Set<string>) => void;
}

const FRAME_MS = 16;

export function TableGrid<Row>({
  label,
  columns,
  rows,
  rowKey,
  rowLabel,
  isFlagged,
  loadMore,
  openKey,
  onOpen,
  checked,
  onCheckedChange,
}: TableGridProps<Row>): ReactElement {
  const id = useId();

  function toggleChecked(row: Row): void {
    const keys = new Set(checked);
    if (!keys.delete(rowKey(row))) keys.add(rowKey(row));
    onCheckedChange?.(keys);
  }
  const checkedCount = checked
    ? rows.filter((row) => checked.has(rowKey(row))).length
    : 0;
  const { list, cursor, byKeyboard, pointAt, gridEvents } = useRowCursor({
    rows,
    rowKey,
    openKey,
    onOpen,
    onTick: checked && toggleChecked,
  });

  const handleRowFocus = useStableCallback(pointAt);
  const handleRowPress = useStableCallback(onOpen);
  const handleRowToggle = useStableCallback(toggleChecked);
  const pagingProps = useLoadMore(rows.length, loadMore);

  return (
    <FlatList
      ref={list}
      role="grid"
      aria-label={label}
      aria-rowcount={loadMore ? -1 : rows.length + 1}
      aria-activedescendant={byKeyboard ? `${id}${cursor}` : undefined}
      tabIndex={0}
      {...gridEvents}
      style={styles.grid}
      data={rows}
      keyExtractor={rowKey}
      getItemLayout={(_rows, index) => ({
        index,
        length: ROW_HEIGHT,
        offset: HEAD_HEIGHT + index * ROW_HEIGHT,
      })}
      initialNumToRender={16}
      // Small, frequent batches keep each render within a frame.
      maxToRenderPerBatch={4}
      updateCellsBatchingPeriod={FRAME_MS}
      scrollEventThrottle={FRAME_MS}
      windowSize={5}
      {...pagingProps}
      stickyHeaderIndices={[0]}
      ListHeaderComponent={
        <TableHead
          columns={columns}
          checkBox={
            checked && (
              <CheckBox
                label="Select all"
                hideLabel
                checked={
                  checkedCount === rows.length || (checkedCount > 0 && "mixed")
                }
                onChange={(all) =>
                  onCheckedChange?.(new Set(all ? rows.map(rowKey) : []))
                }
              />
            )
          }
        />
      }
      renderItem={({ item: row, index }) => (
        <TableRow
          id={`${id}${index}`}
          row={row}
          index={index}
          columns={columns}
          flagged={isFlagged?.(row) ?? false}
          open={rowKey(row) === openKey}
          outlined={byKeyboard && index === cursor}
          label={rowLabel?.(row) ?? `row ${index + 1}`}
          checked={checked?.has(rowKey(row))}
          onFocus={handleRowFocus}
          onPress={onOpen && handleRowPress}
          onToggleChecked={handleRowToggle}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  // The focus ring is drawn on the cursor's row instead.
  grid: { flexBasis: 0, outlineStyle: "solid", outlineWidth: 0 },
});
