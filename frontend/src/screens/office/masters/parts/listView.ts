import { searchKey } from "@milkshed/domain/search";
import type { Label } from "@/printing/labels";
import type { MasterTab } from "../masterTabs";

export interface Filter {
  q?: string;
  status?: "active" | "inactive" | "uncharted";
}

/** What the Masters page hands to the list that it shows. */
export interface ListView {
  tab: MasterTab;
  filter: Filter;
  clearFilter: () => void;
  openId: string | undefined;
  open: (id: string | undefined) => void;
  mayEdit: boolean;
  /** The labels that are ticked for printing, by record. They outlast a search. */
  ticked: ReadonlyMap<string, Label>;
  setTicked: (ticked: ReadonlyMap<string, Label>) => void;
}

/** Filters a list that is short enough to be fetched whole. */
export function matching<Row extends { active: boolean }>(
  rows: readonly Row[],
  { q = "", status }: Filter,
  textOf: (row: Row) => (string | null)[],
): Row[] {
  const words = searchKey(q).split(" ");
  return rows.filter((row) => {
    const text = searchKey(textOf(row).join(" "));
    return (
      (!status || row.active === (status === "active")) &&
      words.every((word) => text.includes(word))
    );
  });
}
