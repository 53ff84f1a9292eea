import type { Producer } from "@milkshed/domain/records/masters";
import debounce from "lodash.debounce";
import { useEffect, useMemo, useState } from "react";
import { useHauler } from "@/hooks/useHauler";

const DEBOUNCE_MS = 200;

interface ProducerSearch {
  /** Null until the first answer. */
  found: Producer[] | "failed" | null;
  search: (text: string) => void;
}

/** Searches the phone's producers once typing pauses. A late answer never replaces a newer one. */
export function useProducerSearch(): ProducerSearch {
  const { masters } = useHauler();
  const [query, setQuery] = useState({ text: "" });
  const [found, setFound] = useState<ProducerSearch["found"]>(null);
  const search = useMemo(
    () => debounce((text: string) => setQuery({ text }), DEBOUNCE_MS),
    [],
  );

  useEffect(() => () => search.cancel(), [search]);
  useEffect(() => {
    let current = true;
    void masters
      .searchProducers(query.text)
      .catch(() => "failed" as const)
      .then((answer) => current && setFound(answer));
    return () => {
      current = false;
    };
  }, [masters, query]);

  return { found, search };
}
