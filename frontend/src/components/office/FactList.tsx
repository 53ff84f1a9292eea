import type { ReactElement } from "react";
import { FactRow } from "@/components/FactRow";
import { RowList } from "./RowList";

interface FactListProps {
  /** Values by their labels. A fact with no value is left out. */
  facts: Record<string, string | false | null | undefined>;
}

export function FactList({ facts }: FactListProps): ReactElement {
  return (
    <RowList>
      {Object.entries(facts)
        .filter(([, value]) => value)
        .map(([label, value]) => (
          <FactRow key={label} label={label} value={value} />
        ))}
    </RowList>
  );
}
