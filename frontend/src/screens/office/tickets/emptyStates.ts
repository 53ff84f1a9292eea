import type { ComponentProps } from "react";
import type { EmptyState } from "@/components/EmptyState";
import type { Tab, TicketView } from "./useTicketView";

type Empty = ComponentProps<typeof EmptyState>;

const unfiltered: Record<Exclude<Tab, "all">, Empty> = {
  new: {
    icon: "checkmark-done",
    tone: "ok",
    title: "Nothing to review",
    body: "Tickets appear here as haulers send them in.",
  },
  held: {
    icon: "checkmark-done",
    tone: "ok",
    title: "Nothing is held",
    body: "When a phone sends something that cannot be accepted, it waits here for you.",
  },
  approved: {
    icon: "receipt-outline",
    title: "No approved tickets are waiting",
    body: "Tickets that you approve stay here until they are exported.",
  },
  rejected: {
    icon: "arrow-undo-outline",
    title: "No rejected tickets",
    body: "A ticket that you send back stays here until its hauler corrects it.",
  },
  exported: {
    icon: "download-outline",
    title: "Nothing has been exported yet",
    body: "An administrator sends approved tickets to payroll from Export.",
  },
};

export function emptyStateOf({
  tab,
  filtered,
  clearFilter,
}: TicketView): Empty {
  if (!filtered && tab !== "all") return unfiltered[tab];
  return {
    icon: "search",
    title: tab === "all" ? "No ticket matches" : "Nothing in this list matches",
    body: "Try other dates, a producer’s name or number, the start of a sample’s code, or a ticket’s number.",
    action: {
      label: "Clear search and dates",
      variant: "outline",
      onPress: clearFilter,
    },
  };
}
