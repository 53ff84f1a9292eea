import type { ReviewState, Ticket } from "./records/ticket";

/** The office may think better of a rejection, as it may of an approval. */
export function mayApprove(state: ReviewState): boolean {
  return state === "new" || state === "rejected";
}

/** What has been paid is corrected, not rejected. */
export function mayReject(state: ReviewState): boolean {
  return state === "new" || state === "approved";
}

type Sighting = Pick<Ticket, "version" | "flags">;

/** Whether a reviewer has seen all of a ticket. Another record can flag it without making a new version. */
export function isAsSeen(ticket: Sighting, seen: Sighting): boolean {
  return (
    ticket.version === seen.version &&
    ticket.flags.every((flag) => seen.flags.includes(flag))
  );
}
