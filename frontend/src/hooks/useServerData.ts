import type {
  Endpoint,
  InputOf,
  ReplyOf,
} from "@milkshed/domain/endpoints/endpoint";
import type { Topic } from "@milkshed/domain/events";
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type Query,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useCallback, useMemo } from "react";
import type * as z from "zod";
import { useCall } from "./useUser";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: readonly Topic[]; isPaged?: boolean };
  }
}

/** An endpoint's reply, fetched again whenever one of its topics changes. A null input fetches nothing. */
export function useServerData<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E> | null,
  topics: readonly Topic[],
  options: { keepPrevious?: boolean; refetchInterval?: number } = {},
): UseQueryResult<ReplyOf<E>> {
  const call = useCall();
  return useQuery<unknown, Error, ReplyOf<E>>({
    queryKey: [endpoint.path, input],
    queryFn: () => input && call(endpoint, input),
    enabled: input !== null,
    meta: { topics },
    placeholderData:
      options.keepPrevious && input ? keepPreviousData : undefined,
    refetchInterval: options.refetchInterval,
  });
}

interface PagedEndpoint extends Endpoint {
  reply: z.ZodType<{ next: string | null }>;
}

export interface Paged<Row, Reply = unknown> {
  /** Undefined until the first page has come. */
  rows: Row[] | undefined;
  first: Reply | undefined;
  error: Error | null;
  refetch: () => unknown;
  loadMore?: () => void;
}

/** A row inserted between two requests shifts the pages, so that one row can be on both. */
function dedupeById<Row extends { id: string }>(rows: Row[]): Row[] {
  return [...new Map(rows.map((row) => [row.id, row])).values()];
}

/** `useServerData` for a list whose query takes `after` and whose reply has `next`. */
export function usePagedServerData<
  E extends PagedEndpoint,
  Row extends { id: string },
>(
  endpoint: E,
  input: (InputOf<E> & { query: object }) | null,
  topics: readonly Topic[],
  rowsOf: (reply: ReplyOf<E>) => Row[],
): Paged<Row, ReplyOf<E>> {
  const call = useCall();
  const {
    data,
    error,
    refetch,
    hasNextPage,
    fetchNextPage,
    isFetchingNextPage,
    isRefetching,
    isPlaceholderData,
  } = useInfiniteQuery({
    queryKey: [endpoint.path, input, "pages"],
    queryFn: async ({ pageParam, signal }) => {
      // Unless `signal` is read, a cancelled refetch goes on to request every remaining page.
      signal.throwIfAborted();
      if (!input) throw new Error("input must not be null.");
      const query = { ...input.query, after: pageParam || undefined };
      const reply = await call(endpoint, { ...input, query });
      return {
        reply,
        rows: rowsOf(reply),
        next: (reply as ReplyOf<PagedEndpoint>).next,
      };
    },
    initialPageParam: "",
    getNextPageParam: (page) => page.next,
    enabled: input !== null,
    meta: { topics, isPaged: true },
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(
    () => data && dedupeById(data.pages.flatMap((page) => page.rows)),
    [data],
  );
  // A refetch reads every page in sequence, so on a busy list the next page cannot wait for one to end.
  // `fetchNextPage` cancels it, and it is restarted afterwards.
  const loadMore = useCallback(async () => {
    await fetchNextPage();
    if (isRefetching) await refetch({ cancelRefetch: false });
  }, [fetchNextPage, isRefetching, refetch]);
  const canLoadMore =
    hasNextPage && !isFetchingNextPage && !isPlaceholderData && !error;

  return {
    rows,
    first: data?.pages[0]?.reply,
    error,
    refetch,
    loadMore: canLoadMore ? loadMore : undefined,
  };
}

function isPaged({ meta }: Query): boolean {
  return meta?.isPaged ?? false;
}

export function isAbout(topics: readonly Topic[]): (query: Query) => boolean {
  return ({ meta }) => topics.some((topic) => meta?.topics.includes(topic));
}

/** Refetches the queries on `topics`. It resolves without waiting for paged lists, which take one request for each loaded page. */
export function useRefresh(): (...topics: Topic[]) => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    async (...topics) => {
      const predicate = isAbout(topics);
      // A first fetch that is still under way may have read the data before it changed.
      await client.cancelQueries({ predicate });
      void client.invalidateQueries({
        predicate: (query) => predicate(query) && isPaged(query),
      });
      await client.invalidateQueries({
        predicate: (query) => predicate(query) && !isPaged(query),
      });
    },
    [client],
  );
}
