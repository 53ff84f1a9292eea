import type { HeldItem } from "@milkshed/domain/endpoints/held";
import { listPlants } from "@milkshed/domain/endpoints/masters";
import { officeEndpoint } from "@milkshed/domain/endpoints/sync";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";
import { ReasonSheet } from "@/components/ReasonSheet";
import { DeliveryFields } from "@/forms/delivery/DeliveryFields";
import { useDeliveryForm } from "@/forms/delivery/useDeliveryForm";
import { useRuntime } from "@/hooks/useRuntime";
import { useServerData } from "@/hooks/useServerData";
import { showToast } from "@/stores/toast";
import { useReviewCall } from "../useDecisions";

interface FixDeliverySheetProps {
  item: HeldItem;
  sent: DeliveryEntry;
  onClose: () => void;
}

export function FixDeliverySheet({
  item,
  sent,
  onClose,
}: FixDeliverySheetProps): ReactElement {
  const call = useReviewCall();
  const { services } = useRuntime();
  const { data } = useServerData(listPlants, {}, ["masters"]);
  const delivery = useDeliveryForm({ before: sent, withDate: true });

  async function fix(entry: DeliveryEntry, reason: string): Promise<void> {
    await call(officeEndpoint("deliveryRevision"), {
      body: {
        id: randomUUID(),
        deliveryId: item.subjectId,
        baseVersion: item.id,
        entry,
        reason,
        at: new Date(services.now()).toISOString(),
      },
    });
    showToast({ title: "Delivery fixed" });
    onClose();
  }

  return (
    <ReasonSheet
      visible
      title="Fix delivery"
      subtitle={item.message}
      dirty={delivery.form.formState.isDirty}
      confirmLabel="Save delivery"
      onSubmit={(reason) =>
        delivery.form.handleSubmit((entry) => fix(entry, reason))()
      }
      onClose={onClose}
    >
      <DeliveryFields delivery={delivery} plants={data?.plants ?? []} />
    </ReasonSheet>
  );
}
