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
    queryMeta: { topics: readonly Topic[] };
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
  /** True while the rows are still those of the previous input. */
  outdated: boolean;
  error: Error | null;
  refetch: () => unknown;
  loadMore?: () => void;
}

/** The same for a list whose query takes `after` and whose reply has `next`. */
export function usePagedServerData<E extends PagedEndpoint, Row>(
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
    isFetching,
    isPlaceholderData,
  } = useInfiniteQuery({
    queryKey: [endpoint.path, input, "pages"],
    queryFn: async ({ pageParam }) => {
      if (!input) throw new Error("There is nothing to fetch yet.");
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
    meta: { topics },
    placeholderData: keepPreviousData,
  });
  const rows = useMemo(() => data?.pages.flatMap((page) => page.rows), [data]);
  const loadMore = useCallback(() => void fetchNextPage(), [fetchNextPage]);

  return {
    rows,
    first: data?.pages[0]?.reply,
    outdated: isPlaceholderData,
    error,
    refetch,
    loadMore: hasNextPage && !isFetching && !error ? loadMore : undefined,
  };
}

export function isAbout(topics: readonly Topic[]): (query: Query) => boolean {
  return ({ meta }) => topics.some((topic) => meta?.topics.includes(topic));
}

/** For after a write: resolves once what is on screen about these topics is fresh. */
export function useRefresh(): (...topics: Topic[]) => Promise<void> {
  const client = useQueryClient();
  return useCallback(
    async (...topics) => {
      const predicate = isAbout(topics);
      // A first fetch that is still under way may have read the data before it changed.
      await client.cancelQueries({ predicate });
      await client.invalidateQueries({ predicate });
    },
    [client],
  );
}
