import { dayOf } from "@milkshed/domain/time";
import { day } from "@milkshed/domain/values";
import { useDairy } from "./useDairy";
import { useNow } from "./useNow";
import { usePageParams } from "./usePageParams";

/** The date that a portal page shows: the one in its URL, or today. */
export function usePageDay(): { date: string; today: string } {
  const [params] = usePageParams();
  const today = dayOf(useNow(), useDairy().timeZone);
  return { date: day.safeParse(params.date).data ?? today, today };
}
