import { countTickets } from "@milkshed/domain/endpoints/review";
import { useServerData } from "@/hooks/useServerData";

/** What waits for the office on the Tickets page: tickets to review, and held items. */
export function useReviewCount(): number | undefined {
  const { data } = useServerData(countTickets, { query: {} }, [
    "tickets",
    "held",
  ]);
  return data && data.toReview + data.held;
}
