import { listPlants } from "@milkshed/domain/endpoints/masters";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { randomUUID } from "expo-crypto";
import { type ReactElement, useState } from "react";
import { CheckBox } from "@/components/CheckBox";
import { ReasonSheet } from "@/components/ReasonSheet";
import { DeliveryFields } from "@/forms/delivery/DeliveryFields";
import { useDeliveryForm } from "@/forms/delivery/useDeliveryForm";
import { useOfficeOperation } from "@/hooks/useOfficeOperation";
import { useServerData } from "@/hooks/useServerData";
import { showToast } from "@/stores/toast";

type DeliveryTask =
  | { kind: "paper"; loadId: string; day: string; plantId?: string | null }
  | {
      kind: "edit" | "held";
      deliveryId: string;
      baseVersion: string;
      before: DeliveryEntry;
    };

const titles = {
  paper: "Key in a delivery",
  edit: "Edit delivery",
  held: "Fix delivery",
};

export function DeliveryEditor({
  task,
  onClose,
}: {
  task: DeliveryTask;
  onClose: () => void;
}): ReactElement {
  const send = useOfficeOperation();
  const plants = useServerData(listPlants, {}, ["masters"]).data?.plants ?? [];
  const delivery = useDeliveryForm(
    { ...task, withDate: true },
    task.kind === "paper" ? { day: task.day } : {},
  );
  const [paperId] = useState(randomUUID);
  const [removing, setRemoving] = useState(false);

  async function keyIn(
    loadId: string,
    entry: DeliveryEntry,
    reason: string,
  ): Promise<void> {
    const stored = await send("delivery", {
      ...entry,
      id: paperId,
      loadId,
      reason,
    });
    // An earlier try got through unseen, and the entry has been changed since.
    const differs = (["plantId", "scaleLbs", "unloadedAt"] as const).some(
      (field) => stored[field] !== entry[field],
    );
    if (differs)
      await send("deliveryRevision", {
        deliveryId: paperId,
        baseVersion: stored.version,
        entry,
        reason,
      });
  }

  async function save(
    entry: DeliveryEntry | null,
    reason: string,
  ): Promise<void> {
    if (task.kind !== "paper")
      await send("deliveryRevision", {
        deliveryId: task.deliveryId,
        baseVersion: task.baseVersion,
        entry,
        reason,
      });
    else if (entry) await keyIn(task.loadId, entry, reason);
    showToast({ title: entry ? "Delivery saved" : "Delivery removed" });
    onClose();
  }

  return (
    <ReasonSheet
      visible
      title={titles[task.kind]}
      dirty={delivery.form.formState.isDirty}
      danger={removing}
      confirmLabel={removing ? "Remove delivery" : "Save delivery"}
      onSubmit={(reason) =>
        removing
          ? save(null, reason)
          : delivery.form.handleSubmit((entry) => save(entry, reason))()
      }
      onClose={onClose}
    >
      {!removing && <DeliveryFields delivery={delivery} plants={plants} />}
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
