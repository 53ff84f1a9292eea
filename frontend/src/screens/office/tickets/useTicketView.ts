import type { TicketFilter } from "@milkshed/domain/endpoints/review";
import { day } from "@milkshed/domain/values";
import type { DateRange } from "@/components/office/DateRangeButton";
import { usePageParams } from "@/hooks/usePageParams";

export const tabs = [
  "new",
  "held",
  "approved",
  "rejected",
  "exported",
] as const;

/** A search looks in "all" until a tab narrows it: whoever has only a sample's code cannot know its tab. */
export type Tab = (typeof tabs)[number] | "all";

export interface TicketView {
  tab: Tab;
  filter: TicketFilter;
  dates: DateRange | null;
  filtered: boolean;
  setTab: (tab: Tab) => void;
  setSearch: (text: string) => void;
  setDates: (dates: DateRange | null) => void;
  clearFilter: () => void;
}

/** The page's tab and filter, kept in the URL. */
export function useTicketView(): TicketView {
  const [params, setParams] = usePageParams();
  const { q, narrow } = params;
  const from = day.safeParse(params.from).data;
  const to = day.safeParse(params.to).data;
  const chosen = tabs.find((tab) => tab === params.tab) ?? "new";
  return {
    tab: q && !narrow && chosen !== "held" ? "all" : chosen,
    filter: { q, from, to },
    dates: from && to ? { from, to } : null,
    filtered: Boolean(q || from || to),
    setTab: (tab) =>
      setParams({
        tab: tab === "new" || tab === "all" ? "" : tab,
        narrow: q && tab !== "all" ? "yes" : "",
        ticket: "",
        item: "",
      }),
    setSearch: (text) => setParams({ q: text, narrow: text && narrow }),
    setDates: (dates) => setParams({ from: dates?.from, to: dates?.to }),
    clearFilter: () => setParams({ q: "", narrow: "", from: "", to: "" }),
  };
}
