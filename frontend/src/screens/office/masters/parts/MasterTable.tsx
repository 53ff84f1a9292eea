import type { ReactElement } from "react";
import { DataTable, type DataTableProps } from "@/components/office/DataTable";
import type { Label } from "@/printing/labels";
import type { ListView } from "./listView";

interface MasterTableProps<Row> extends Pick<
  DataTableProps<Row>,
  "columns" | "rows" | "error" | "refetch" | "loadMore"
> {
  view: ListView;
  /** Lets rows be ticked for printing. */
  labelOf?: (row: Row) => Label;
}

export function MasterTable<Row extends { id: string }>({
  view,
  labelOf,
  ...table
}: MasterTableProps<Row>): ReactElement {
  const { tab, filter, ticked } = view;
  const ticking = labelOf && {
    checked: new Set(ticked.keys()),
    rowLabel: (row: Row) => labelOf(row).barcode,
    onCheckedChange(ids: Set<string>) {
      const known = [
        ...ticked,
        ...(table.rows ?? []).map((row) => [row.id, labelOf(row)] as const),
      ];
      view.setTicked(new Map(known.filter(([id]) => ids.has(id))));
    },
  };

  return (
    <DataTable
      {...table}
      {...ticking}
      label={tab.label}
      rowKey={({ id }) => id}
      openKey={view.openId}
      onOpen={({ id }) => view.open(id)}
      empty={
        filter.q || filter.status
          ? {
              icon: "search-outline",
              title: `No ${tab.noun} matches`,
              body: "Try other words, or another status.",
              action: {
                label: `Show all ${tab.noun}s`,
                onPress: view.clearFilter,
              },
            }
          : {
              icon: tab.icon,
              title: `No ${tab.noun}s yet`,
              body: view.mayEdit
                ? tab.firstStep
                : "Ask an administrator to add one.",
            }
      }
    />
  );
}
