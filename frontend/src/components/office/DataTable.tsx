import {
  type ComponentProps,
  type ReactElement,
  useMemo,
  useState,
} from "react";
import { StyleSheet } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { space } from "@/constants/metrics";
import { CHECK_WIDTH, fitColumns } from "./tableColumns";
import { TableGrid, type TableGridProps } from "./TableGrid";

export interface DataTableProps<Row> extends Omit<TableGridProps<Row>, "rows"> {
  /** Undefined while they load. */
  rows: readonly Row[] | undefined;
  empty: ComponentProps<typeof EmptyState>;
  error?: Error | null;
  refetch?: () => unknown;
}

const INSET = space.md;

/** The portal's one table. It draws only the rows in sight, and only the columns that fit. */
export function DataTable<Row>({
  rows,
  columns,
  empty,
  error,
  refetch,
  ...grid
}: DataTableProps<Row>): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const availableWidth = width - 2 * INSET - (grid.checked ? CHECK_WIDTH : 0);
  const visibleColumns = useMemo(
    () => fitColumns(columns, availableWidth),
    [columns, availableWidth],
  );
  const droppedFlagColumn = columns.find(
    (column) => column.isFlagged && !visibleColumns.includes(column),
  );

  return (
    <Panel
      style={styles.panel}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {rows?.length ? (
        <>
          <TableGrid
            {...grid}
            rows={rows}
            columns={visibleColumns}
            isFlagged={droppedFlagColumn?.isFlagged}
          />
          {error && (
            <Notice
              tone="warn"
              title="This list may be out of date"
              action={refetch && { label: "Try again", onPress: refetch }}
              style={styles.notice}
            />
          )}
        </>
      ) : error ? (
        <ErrorState body={error.message} onRetry={refetch} />
      ) : rows ? (
        <EmptyState {...empty} />
      ) : (
        <LoadingState />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    padding: 0,
    paddingHorizontal: INSET,
    gap: 0,
    overflow: "hidden",
  },
  notice: { marginVertical: space.md },
});
