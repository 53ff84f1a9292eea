import { formatLbs } from "@milkshed/domain/format";
import type {
  Delivery,
  DeliveryEntry,
} from "@milkshed/domain/records/delivery";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Notice } from "@/components/Notice";
import { ReasonSheet } from "@/components/ReasonSheet";
import { DeliveryFields } from "@/forms/delivery/DeliveryFields";
import { useDeliveryForm } from "@/forms/delivery/useDeliveryForm";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { showToast } from "@/stores/toast";
import type { LoadView } from "@/sync/views";
import { useStamp } from "../useStamp";

interface CorrectDeliverySheetProps {
  load: LoadView;
  delivery: Delivery;
  onClose: () => void;
}

export function CorrectDeliverySheet({
  load,
  delivery,
  onClose,
}: CorrectDeliverySheetProps): ReactElement {
  const hauler = useHauler();
  const { plants, refusals } = useHaul();
  const stamp = useStamp();
  // The version that filled the fields, so that an office edit meanwhile is never overwritten unseen.
  const [revision] = useState(() => ({
    id: hauler.newId(),
    deliveryId: delivery.id,
    baseVersion: delivery.version,
  }));
  const [removing, setRemoving] = useState(false);
  const fields = useDeliveryForm({
    before: delivery,
    openedAt: load.createdAt,
  });
  const refusal = refusals[delivery.id];

  async function revise(
    entry: DeliveryEntry | null,
    reason?: string,
  ): Promise<void> {
    await hauler.record([
      {
        kind: "deliveryRevision",
        body: { ...stamp(), ...revision, entry, reason },
      },
    ]);
    onClose();
    showToast({ title: entry ? "Delivery corrected" : "Delivery removed" });
  }

  return (
    <ConfirmSheet
      visible
      title="Correct delivery"
      confirmLabel="Save delivery"
      dirty={fields.form.formState.isDirty}
      onConfirm={fields.form.handleSubmit((entry) => revise(entry))}
      onClose={onClose}
    >
      {refusal ? <Notice tone="danger" title={refusal} /> : null}
      <DeliveryFields scan delivery={fields} plants={plants} />
      <ActionButton
        variant="link"
        icon="trash-outline"
        label="Remove this delivery"
        onPress={() => setRemoving(true)}
      />
      <ReasonSheet
        visible={removing}
        danger
        title="Remove this delivery?"
        body={`Its ${formatLbs(delivery.scaleLbs)} will count as still aboard.`}
        confirmLabel="Remove delivery"
        onSubmit={(reason) => revise(null, reason)}
        onClose={() => setRemoving(false)}
      />
    </ConfirmSheet>
  );
}
