import { formatLbs } from "@milkshed/domain/format";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useSingleFlight } from "@/hooks/useSingleFlight";

interface ShortDeliverySheetProps {
  missingLbs: number;
  onSplitLoad: () => Promise<void>;
  onCloseLoad: () => Promise<void>;
  onDismiss: () => void;
}

/** Asks whether a short delivery is one part of a split, since the hauler cannot reopen a closed load. */
export function ShortDeliverySheet({
  missingLbs,
  onSplitLoad,
  onCloseLoad,
  onDismiss,
}: ShortDeliverySheetProps): ReactElement {
  const [error, setError] = useState<string | null>(null);
  const { run } = useSingleFlight(setError);
  return (
    <Sheet
      visible
      title={`Close with ${formatLbs(missingLbs)} not delivered?`}
      error={error}
      onClose={onDismiss}
      footer={
        <>
          <ActionButton label="Close load" onPress={() => run(onCloseLoad)} />
          <ActionButton
            variant="outline"
            label="Take the rest to another plant"
            onPress={() => run(onSplitLoad)}
          />
        </>
      }
    >
      <Txt tone="soft">
        The load will be flagged, and only the office can change it afterwards.
      </Txt>
    </Sheet>
  );
}
