import { formatDistance } from "@milkshed/domain/format";
import { metresBetween } from "@milkshed/domain/geo";
import type { Producer } from "@milkshed/domain/records/masters";
import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Field } from "@/components/Field";
import { IconChip } from "@/components/IconChip";
import { ListRow } from "@/components/ListRow";
import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useDairy } from "@/hooks/useDairy";
import { useHauler } from "@/hooks/useHauler";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { dotted } from "./dotted";
import { useProducerSearch } from "./useProducerSearch";

interface ProducerSearchSheetProps {
  visible: boolean;
  title?: string;
  subtitle?: string;
  /** The caller hides the sheet when this succeeds. If it throws, the sheet shows the error's message. */
  onPick: (producer: Producer) => unknown;
  onClose: () => void;
}

export function ProducerSearchSheet({
  title = "Find a producer",
  onPick,
  ...sheet
}: ProducerSearchSheetProps): ReactElement {
  return (
    <Sheet title={title} {...sheet}>
      <Search onPick={onPick} />
    </Sheet>
  );
}

function Search({
  onPick,
}: Pick<ProducerSearchSheetProps, "onPick">): ReactElement {
  const { found, search } = useProducerSearch();
  const { distanceUnit } = useDairy();
  const position = useHauler().tracker.position();
  const [failure, setFailure] = useState<string | null>(null);
  const { run } = useSingleFlight(setFailure);
  const [text, setText] = useState("");

  return (
    <>
      <Field
        label="Name or producer number"
        icon="search"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={120}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          search(typed);
        }}
      />
      {failure ? <Notice tone="danger" title={failure} /> : null}
      <View style={styles.results}>
        {found === null ? (
          <LoadingState label="Looking up producers" />
        ) : found === "failed" ? (
          <ErrorState
            title="The search didn’t work"
            body="This phone’s list of producers could not be read."
            onRetry={() => search(text)}
          />
        ) : found.length === 0 ? (
          <EmptyState
            icon="search"
            title="No producer found"
            body="Try part of the name, or the number. The office adds new farms."
          />
        ) : (
          found.map((producer) => (
            <ListRow
              key={producer.id}
              title={producer.name}
              subtitle={dotted(
                `No. ${producer.producerNo}`,
                position &&
                  formatDistance(
                    metresBetween(position, producer),
                    distanceUnit,
                  ),
              )}
              leading={<IconChip icon="home-outline" />}
              onPress={() => void run(() => onPick(producer))}
            />
          ))
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the field from jumping down the screen as the list shortens.
  results: { minHeight: 320 },
});
