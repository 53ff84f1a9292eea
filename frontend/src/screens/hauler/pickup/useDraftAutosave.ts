import { useEffect, useEffectEvent, useRef } from "react";
import { isBlank, type TicketText } from "@/forms/ticket/ticketText";
import type { TicketForm } from "@/forms/ticket/useTicketForm";
import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import type { ReadyPickup } from "./openPickup";
import { draftKey, type PickupDraft } from "./pickupDraft";

/** Writes the values of `form` to the pickup's draft on every change, until `stopAutosave` is called. */
export function useDraftAutosave(
  { id, producer, tank, before, moved }: ReadyPickup,
  form: TicketForm,
): { stopAutosave: () => void } {
  const { haul, drafts } = useHauler();
  const runtime = useRuntime();
  const isStopped = useRef(false);

  const writeDraft = useEffectEvent((text: TicketText): void => {
    const scope = before?.version ?? haul.getState().shift?.id;
    if (isStopped.current || !scope) return;
    const key = draftKey(producer.id, before?.id);
    const draft: PickupDraft = {
      id,
      scope,
      typedAt: runtime.services.now(),
      tankId: tank.id,
      text,
    };
    const write = isBlank(text)
      ? drafts.discard(key)
      : drafts.write(key, draft);
    write.catch((error) => runtime.report("draft", error));
  });

  useEffect(() => {
    // Values carried over from another tank are not in this tank's draft yet.
    if (moved) writeDraft(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && writeDraft(values),
    });
  }, [form, moved]);

  return {
    stopAutosave() {
      isStopped.current = true;
    },
  };
}
