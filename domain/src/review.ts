import type { ReviewState } from "./records/ticket";

/** The office may think better of a rejection, as it may of an approval. */
export function mayApprove(state: ReviewState): boolean {
  return state === "new" || state === "rejected";
}

/** What has been paid is corrected, not rejected. */
export function mayReject(state: ReviewState): boolean {
  return state === "new" || state === "approved";
}
