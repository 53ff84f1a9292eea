import type { Topic } from "@milkshed/domain/events";
import { SECOND } from "@milkshed/domain/time";
import { QueryClient, type Query } from "@tanstack/react-query";
import debounce from "lodash.debounce";
import { isAbout } from "@/hooks/useServerData";
import type { LiveEvents } from "@/runtime/runtime";
import { ServerError } from "@/services/server";

function isRefusal(error: Error): boolean {
  return (
    error instanceof ServerError && error.status >= 400 && error.status < 500
  );
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // With no connection a page says so, where the default would leave it loading.
        networkMode: "always",
        retry: (failures, error) => failures < 1 && !isRefusal(error),
      },
    },
  });
}

/** Fetches again what the socket says has changed, at most once a second, until the returned function is called. */
export function followChanges(
  client: QueryClient,
  live: LiveEvents,
): () => void {
  const outdated = new Set<Query>();

  const refetchSoon: ReturnType<typeof debounce> = debounce(
    () => {
      // A fetch under way may have missed the change. Cancelling it would starve a slow link, so it waits its turn.
      const due = new Set(
        [...outdated].filter(({ state }) => state.fetchStatus === "idle"),
      );
      due.forEach((query) => outdated.delete(query));
      void client.invalidateQueries({ predicate: (query) => due.has(query) });
      if (outdated.size > 0) refetchSoon();
    },
    SECOND,
    { leading: true, maxWait: SECOND },
  );

  function outdate(topics?: Topic[]): void {
    const queries = client
      .getQueryCache()
      .findAll({ predicate: topics && isAbout(topics) });
    queries.forEach((query) => outdated.add(query));
    if (queries.length > 0) refetchSoon();
  }

  const stops = [
    live.on("changed", ({ topics }) => outdate(topics)),
    live.onConnect(() => outdate()),
    refetchSoon.cancel,
  ];
  return () => stops.forEach((stop) => stop());
}
