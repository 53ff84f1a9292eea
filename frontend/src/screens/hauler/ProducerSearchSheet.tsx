import type { Producer } from "@milkshed/domain/records/masters";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { ErrorState } from "@/components/ErrorState";
import { Field } from "@/components/Field";
import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { ProducerResults } from "./ProducerResults";
import { useProducerSearch } from "./useProducerSearch";

/** Keeps the sheet at full height, so that the field does not move as the list shortens. */
const RESULTS_HEIGHT_RATIO = 0.8;

interface ProducerSearchSheetProps {
  visible: boolean;
  title?: string;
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
      <ProducerSearch onPick={onPick} />
    </Sheet>
  );
}

function ProducerSearch({
  onPick,
}: Pick<ProducerSearchSheetProps, "onPick">): ReactElement {
  const { result, searchProducers, searchNow } = useProducerSearch();
  const { height } = useWindowDimensions();
  const [pickError, setPickError] = useState<string | null>(null);
  const { run } = useSingleFlight(setPickError);

  return (
    <>
      {/* Uncontrolled, so that a keystroke does not re-render the results. */}
      <Field
        label="Name or producer number"
        icon="search"
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        returnKeyType="search"
        maxLength={120}
        onChangeText={searchProducers}
      />
      {pickError ? <Notice tone="danger" title={pickError} /> : null}
      <View style={{ minHeight: height * RESULTS_HEIGHT_RATIO }}>
        {/* Does not grow, so that an empty state stays above the keyboard. */}
        <View>
          {result === "loading" && (
            <LoadingState label="Looking up producers" />
          )}
          {result === "failed" && (
            <ErrorState
              title="The search didn’t work"
              body="This phone’s list of producers could not be read."
              onRetry={searchNow}
            />
          )}
          {Array.isArray(result) && (
            <ProducerResults
              producers={result}
              onPick={(producer) => void run(() => onPick(producer))}
            />
          )}
        </View>
      </View>
    </>
  );
}
