import type { ListedTicket } from "@milkshed/domain/endpoints/review";
import { isAsSeen } from "@milkshed/domain/review";
import { useState } from "react";

export interface Selection {
  tickets: ListedTicket[];
  ids: Set<string>;
  select: (ids: Set<string>) => void;
}

/** The ticked rows. A tick is for the ticket as it then was, so one that changes comes unticked. */
export function useSelection(rows: readonly ListedTicket[] = []): Selection {
  const [ticked, setTicked] = useState(new Map<string, ListedTicket>());
  const tickets = rows.filter((row) => {
    const seen = ticked.get(row.id);
    return seen && row.reviewState === "new" && isAsSeen(row, seen);
  });
  return {
    tickets,
    ids: new Set(tickets.map(({ id }) => id)),
    select: (ids) =>
      setTicked(
        new Map(
          rows.filter(({ id }) => ids.has(id)).map((row) => [row.id, row]),
        ),
      ),
  };
}
