import { memo, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CheckBox } from "@/components/CheckBox";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { themedStyles } from "@/hooks/useTheme";
import {
  CHECK_WIDTH,
  type Column,
  getCellStyle,
  HEAD_HEIGHT,
  ROW_HEIGHT,
} from "./tableColumns";

interface TableHeadProps<Row> {
  columns: readonly Column<Row>[];
  checkBox?: ReactNode;
}

export function TableHead<Row>({
  columns,
  checkBox,
}: TableHeadProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <View role="row" aria-rowindex={1} style={[styles.row, styles.head]}>
      {checkBox ? (
        <View role="columnheader" style={styles.check}>
          {checkBox}
        </View>
      ) : null}
      {columns.map((column) => (
        <View
          key={column.title}
          role="columnheader"
          style={getCellStyle(column)}
        >
          <Txt variant="tag" tone="soft" numberOfLines={1}>
            {column.title}
          </Txt>
        </View>
      ))}
    </View>
  );
}

interface TableRowProps<Row> {
  id: string;
  row: Row;
  index: number;
  columns: readonly Column<Row>[];
  /** Names the row's check box. */
  label: string;
  /** Undefined in a table without check boxes. */
  checked: boolean | undefined;
  flagged: boolean;
  open: boolean;
  /** The keyboard is on this row. */
  outlined: boolean;
  onFocus: (index: number) => void;
  onPress?: (row: Row) => void;
  onToggleChecked: (row: Row) => void;
}

// React Native's types lack this role, though a browser needs it inside a grid.
const gridCell: object = { role: "gridcell" };

function Cells<Row>({
  row,
  columns,
  flagged,
}: Pick<TableRowProps<Row>, "row" | "columns" | "flagged">): ReactNode {
  return columns.map((column, columnIndex) => {
    const content = column.cell(row);
    return (
      <View key={column.title} {...gridCell} style={getCellStyle(column)}>
        {typeof content === "string" || typeof content === "number" ? (
          <Txt numberOfLines={1} tabular={column.align === "right"}>
            {content}
          </Txt>
        ) : (
          content
        )}
        {flagged && columnIndex === 0 && (
          <View role="img" aria-label="Flagged">
            <Icon name="flag" size={16} tone="warn" />
          </View>
        )}
      </View>
    );
  });
}

function BodyRow<Row>({
  id,
  row,
  index,
  columns,
  label,
  checked,
  flagged,
  open,
  outlined,
  onFocus,
  onPress,
  onToggleChecked,
}: TableRowProps<Row>): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      id={id}
      role="row"
      aria-rowindex={index + 2}
      aria-selected={open}
      tabIndex={-1}
      onFocus={() => onFocus(index)}
      onPress={() => onPress?.(row)}
      hoverStyle={!open && styles.hovered}
      style={[
        styles.row,
        !onPress && styles.inert,
        open && styles.open,
        outlined && styles.outlined,
      ]}
    >
      {checked !== undefined && (
        <View {...gridCell} style={styles.check}>
          <CheckBox
            label={`Select ${label}`}
            hideLabel
            tabIndex={-1}
            checked={checked}
            onChange={() => onToggleChecked(row)}
          />
        </View>
      )}
      <Cells row={row} columns={columns} flagged={flagged} />
    </Touchable>
  );
}

// The list calls `renderItem` for every mounted row each time that its window moves.
export const TableRow = memo(BodyRow) as typeof BodyRow;

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    row: {
      height: ROW_HEIGHT,
      flexDirection: "row",
      borderBottomWidth: 1,
      borderBottomColor: p.line,
    },
    head: { height: HEAD_HEIGHT, backgroundColor: p.card },
    inert: { cursor: "auto" },
    hovered: { backgroundColor: p.page },
    open: { backgroundColor: p.well },
    outlined: { boxShadow: `inset 0 0 0 2px ${p.link}` },
    check: {
      width: CHECK_WIDTH,
      alignItems: "center",
      justifyContent: "center",
    },
  }),
);
