import {
  countTickets,
  listTickets,
  MOST_COUNTED,
} from "@milkshed/domain/endpoints/review";
import { formatNumber, plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { FilterChip } from "@/components/FilterChip";
import { DateRangeButton } from "@/components/office/DateRangeButton";
import { OfficePage } from "@/components/office/OfficePage";
import { SearchBox } from "@/components/office/SearchBox";
import { usePagedServerData, useServerData } from "@/hooks/useServerData";
import { showToast } from "@/stores/toast";
import { ApproveUnflagged } from "./ApproveUnflagged";
import { HeldTable } from "./held/HeldTable";
import { TicketTable } from "./TicketTable";
import { useDecisions } from "./useDecisions";
import { useSelection } from "./useSelection";
import { type Tab, tabs, useTicketView } from "./useTicketView";

const tabLabels: Record<Tab, string> = {
  new: "To review",
  held: "Held",
  approved: "Approved",
  rejected: "Rejected",
  exported: "Exported",
  all: "All",
};

function formatCount(count: number): string {
  return formatNumber(count) + (count >= MOST_COUNTED ? "+" : "");
}

export function TicketsScreen(): ReactElement {
  const view = useTicketView();
  const { tab, filter } = view;
  const { data: counts } = useServerData(
    countTickets,
    { query: filter },
    ["tickets", "held"],
    { keepPrevious: true },
  );
  const list = usePagedServerData(
    listTickets,
    tab === "held"
      ? null
      : { query: { ...filter, state: tab === "all" ? undefined : tab } },
    ["tickets", "masters"],
    (reply) => reply.tickets,
  );
  const selection = useSelection(list.rows);
  const { approve } = useDecisions();
  const selected = selection.tickets.length;
  const tabCounts: Partial<Record<Tab, number>> = {
    new: counts?.toReview,
    held: counts?.held,
  };
  const shownTabs: readonly Tab[] = filter.q ? [...tabs, "all"] : tabs;

  async function approveSelected(): Promise<void> {
    await approve(selection.tickets);
    selection.select(new Set());
    showToast({ title: `${plural(selected, "ticket")} approved` });
  }

  return (
    <OfficePage
      title="Tickets"
      subtitle={
        counts &&
        `${formatCount(counts.toReview)} to review · ${formatCount(counts.flagged)} flagged`
      }
      actions={
        tab === "new" && (
          <>
            {selected > 0 && (
              <ActionButton
                variant="outline"
                icon="checkmark"
                label={`Approve ${formatNumber(selected)} selected`}
                onPress={approveSelected}
              />
            )}
            {counts && <ApproveUnflagged view={view} counts={counts} />}
          </>
        )
      }
      toolbar={shownTabs.map((each) => {
        const count = tabCounts[each];
        return (
          <FilterChip
            key={each}
            label={
              count
                ? `${tabLabels[each]} ${formatCount(count)}`
                : tabLabels[each]
            }
            selected={each === tab}
            onPress={() => view.setTab(each)}
          />
        );
      })}
      tools={
        <>
          <SearchBox
            label="Producer, sample or ticket"
            value={filter.q}
            onChange={view.setSearch}
          />
          <DateRangeButton
            clearable
            value={view.dates}
            onChange={view.setDates}
          />
        </>
      }
    >
      {tab === "held" ? (
        <HeldTable view={view} />
      ) : (
        <TicketTable view={view} list={list} selection={selection} />
      )}
    </OfficePage>
  );
}
