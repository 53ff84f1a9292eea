import type { Producer } from "@milkshed/domain/records/masters";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { useHauler } from "@/hooks/useHauler";
import type { MasterQueries } from "@/sync/haulSync";

const DEBOUNCE_MS = 200;

type SearchResult = Producer[] | "loading" | "failed";

interface Searcher {
  /** Runs the query after DEBOUNCE_MS without another call. */
  searchProducers: (text: string) => void;
  /** Runs the latest query at once. */
  searchNow: () => Promise<void>;
  cancelSearch: () => void;
}

function createSearcher(
  masters: MasterQueries,
  onResult: (result: SearchResult) => void,
): Searcher {
  let latestText = "";

  async function runQuery(): Promise<void> {
    const text = latestText;
    const result = await masters
      .searchProducers(text)
      .catch(() => "failed" as const);
    if (text === latestText) onResult(result);
  }

  const runQueryDebounced = debounce(runQuery, DEBOUNCE_MS);
  return {
    searchProducers(text) {
      latestText = text;
      void runQueryDebounced();
    },
    searchNow: runQuery,
    cancelSearch: runQueryDebounced.cancel,
  };
}

/** Searches the local producers, starting with the empty query. Stale results are dropped. */
export function useProducerSearch(): Searcher & { result: SearchResult } {
  const { masters } = useHauler();
  const [result, setResult] = useState<SearchResult>("loading");
  const searcher = useMemo(() => createSearcher(masters, setResult), [masters]);

  useEffect(() => {
    void searcher.searchNow();
    return searcher.cancelSearch;
  }, [searcher]);

  return { ...searcher, result };
}
