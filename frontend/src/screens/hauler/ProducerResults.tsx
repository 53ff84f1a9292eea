import { formatDistance, joinWithDots } from "@milkshed/domain/format";
import { metresBetween } from "@milkshed/domain/geo";
import type { Producer } from "@milkshed/domain/records/masters";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { EmptyState } from "@/components/EmptyState";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { useDairy } from "@/hooks/useDairy";
import { useHauler } from "@/hooks/useHauler";

/** About one screen of rows. Rendering every match takes longer than the query. */
const INITIAL_ROW_COUNT = 8;

export function ProducerResults({
  producers,
  onPick,
}: {
  producers: Producer[];
  onPick: (producer: Producer) => void;
}): ReactElement {
  const { distanceUnit } = useDairy();
  const position = useHauler().tracker.position();
  const [expandedResult, setExpandedResult] = useState<Producer[]>();
  const visibleProducers =
    expandedResult === producers
      ? producers
      : producers.slice(0, INITIAL_ROW_COUNT);

  if (producers.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No producer found"
        body="Try part of the name, or the number. The office adds new farms."
      />
    );
  }
  return (
    <>
      {visibleProducers.map((producer) => (
        <ListRow
          key={producer.id}
          title={producer.name}
          subtitle={joinWithDots(
            `No. ${producer.producerNo}`,
            position &&
              formatDistance(metresBetween(position, producer), distanceUnit),
          )}
          leading={<IconChip icon="home-outline" />}
          onPress={() => onPick(producer)}
        />
      ))}
      {visibleProducers.length < producers.length && (
        <ActionButton
          variant="link"
          label="Show more"
          onPress={() => setExpandedResult(producers)}
        />
      )}
    </>
  );
}
