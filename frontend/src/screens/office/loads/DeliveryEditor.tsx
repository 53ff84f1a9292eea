import { listPlants } from "@milkshed/domain/endpoints/masters";
import { formatLbs } from "@milkshed/domain/format";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { formatMoment } from "@milkshed/domain/time";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { CheckBox } from "@/components/CheckBox";
import { ConflictNotice } from "@/components/office/ConflictNotice";
import { ReasonSheet } from "@/components/ReasonSheet";
import { DeliveryFields } from "@/forms/delivery/DeliveryFields";
import { useDeliveryForm } from "@/forms/delivery/useDeliveryForm";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import { useEditConflict } from "@/forms/useEditConflict";
import { useDairy } from "@/hooks/useDairy";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import { useServerData } from "@/hooks/useServerData";
import { showToast } from "@/stores/toast";

type DeliveryVersion = DeliveryEntry & {
  id: string;
  version: string;
  voided?: boolean;
};

type DeliveryTask =
  | { kind: "paper"; loadId: string; day: string; plantId?: string | null }
  | { kind: "edit"; delivery: DeliveryVersion }
  | { kind: "held"; delivery: DeliveryVersion; message: string };

interface DeliveryEditorProps {
  task: DeliveryTask;
  /** The load's ticket total and the scale weight of its other deliveries. With these, the variance shows as the weight is typed. */
  loadWeights?: { ticketLbs: number; otherScaleLbs: number };
  onClose: () => void;
}

const titles = {
  paper: "Key in a delivery",
  edit: "Edit delivery",
  held: "Fix delivery",
};

export function DeliveryEditor({
  task,
  loadWeights,
  onClose,
}: DeliveryEditorProps): ReactElement {
  const sendOperation = useOfficeOperation();
  const { timeZone } = useDairy();
  const plants = useServerData(listPlants, {}, ["masters"]).data?.plants ?? [];
  const paper = task.kind === "paper" ? task : undefined;
  const current = task.kind === "paper" ? undefined : task.delivery;
  const { base, hasConflict, acknowledgeChange } = useEditConflict(current);
  const delivery = useDeliveryForm(
    { before: base, plantId: paper?.plantId, withDate: true },
    paper && { day: paper.day },
  );
  const [deliveryId] = useState(() => current?.id ?? randomUUID());
  const [removing, setRemoving] = useState(false);
  const [saving, setSaving] = useState(false);

  async function saveEntry(
    entry: DeliveryEntry | null,
    reason: string,
  ): Promise<void> {
    const sendRevision = (baseVersion: string): Promise<unknown> =>
      sendOperation("deliveryRevision", {
        deliveryId,
        baseVersion,
        entry,
        reason,
      });

    if (base) {
      await sendRevision(base.version);
    } else if (paper && entry) {
      const stored = await sendOperation("delivery", {
        ...entry,
        id: deliveryId,
        loadId: paper.loadId,
        reason,
      });
      // They differ if an earlier request's reply was lost and `entry` has been edited since.
      const differs = (["plantId", "scaleLbs", "unloadedAt"] as const).some(
        (field) => stored[field] !== entry[field],
      );
      if (differs) await sendRevision(stored.version);
    }
    showToast({ title: entry ? "Delivery saved" : "Delivery removed" });
    onClose();
  }

  async function submitForm(reason: string): Promise<void> {
    setSaving(true);
    try {
      if (removing) await saveEntry(null, reason);
      else
        await delivery.form.handleSubmit((entry) => saveEntry(entry, reason))();
    } finally {
      setSaving(false);
    }
  }

  function describeDelivery({
    voided,
    scaleLbs,
    plantId,
    unloadedAt,
  }: DeliveryVersion): string[] {
    if (voided) return ["been removed"];
    return [
      formatLbs(scaleLbs),
      plants.find(({ id }) => id === plantId)?.name ?? "another plant",
      `the time ${formatMoment(unloadedAt, timeZone)}`,
    ];
  }

  return (
    <ReasonSheet
      visible
      title={titles[task.kind]}
      subtitle={task.kind === "held" ? `Held: ${task.message}` : undefined}
      dirty={delivery.form.formState.isDirty}
      danger={removing}
      confirmLabel={removing ? "Remove delivery" : "Save delivery"}
      onSubmit={submitForm}
      onClose={onClose}
    >
      {hasConflict && !saving && base && current && (
        <ConflictNotice
          noun="delivery"
          baseFacts={describeDelivery(base)}
          currentFacts={describeDelivery(current)}
          onAcknowledge={acknowledgeChange}
        />
      )}
      {!removing && <DeliveryFields delivery={delivery} plants={plants} />}
      {!removing && loadWeights && delivery.netLbs !== null && (
        <VarianceNotice
          ticketLbs={loadWeights.ticketLbs}
          scaleLbs={loadWeights.otherScaleLbs + delivery.netLbs}
          advice="Check the scale slip, and that no ticket or delivery is missing."
        />
      )}
      {task.kind === "edit" && (
        <CheckBox
          label="This delivery never happened"
          checked={removing}
          onChange={setRemoving}
        />
      )}
    </ReasonSheet>
  );
}
