import type { Operation } from "@milkshed/domain/operations";
import type { DeliveryEntry } from "@milkshed/domain/records/delivery";
import { clockOf, SECOND } from "@milkshed/domain/time";
import { useEffect, useRef, useState } from "react";
import { standing, usualPlant } from "@/day/loads";
import {
  type DeliveryText,
  deliveryTextSchema,
} from "@/forms/delivery/deliveryText";
import {
  type DeliveryForm,
  useDeliveryForm,
} from "@/forms/delivery/useDeliveryForm";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import { useRuntime } from "@/hooks/useRuntime";
import type { LoadView } from "@/sync/views";

export type DeliveryDraft = Partial<DeliveryText>;

/** Each part has its own draft, so what was saved can never come back as the next one. */
export function draftKeyOf(load: LoadView): string {
  return `delivery:${load.id}:${load.deliveries.length}`;
}

/** What an earlier visit left in the fields. Null until it has been read. */
export function useDeliveryDraft(key: string): DeliveryDraft | null {
  const { drafts } = useHauler();
  const [draft, setDraft] = useState<DeliveryDraft | null>(null);
  useEffect(() => {
    drafts.read(key).then(
      (stored) =>
        setDraft(deliveryTextSchema.partial().safeParse(stored).data ?? {}),
      () => setDraft({}),
    );
  }, [drafts, key]);
  return draft;
}

interface NextPart extends DeliveryForm {
  /** No weight has been typed. */
  blank: boolean;
  /** Stores the part, and any further operations with it. */
  save(entry: DeliveryEntry, ...more: Operation[]): Promise<void>;
}

/** The form for the next part of a load's delivery. What is typed outlives the screen and the app. */
export function useNextPart(load: LoadView, draft: DeliveryDraft): NextPart {
  const runtime = useRuntime();
  const hauler = useHauler();
  const haul = useHaul();
  const [id] = useState(() => hauler.newId());
  const key = draftKeyOf(load);
  const plantId =
    standing(load.deliveries).length === 0 ? usualPlant(haul, load)?.id : null;
  const fields = useDeliveryForm({ plantId, openedAt: load.createdAt }, draft);
  const { form, text } = fields;

  // The second plant can be hours away, so the time follows the clock until the hauler sets it.
  const clock = clockOf(useNow(10 * SECOND), haul.dairy.timeZone);
  const followed = useRef(clock);
  useEffect(() => {
    const untouched = form.getValues("clock") === followed.current;
    if (!untouched || clock === followed.current) return;
    followed.current = clock;
    form.setValue("clock", clock);
  }, [form, clock]);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const { clock: typedClock, ...untimed } = values;
          hauler.drafts
            .write(key, typedClock === followed.current ? untimed : values)
            .catch((error: unknown) => runtime.report("delivery draft", error));
        },
      }),
    [form, hauler, key, runtime],
  );

  return {
    ...fields,
    blank:
      (text.weighing === "net" ? text.net : text.gross + text.tare).trim() ===
      "",
    save: (entry, ...more) =>
      hauler.record(
        [
          { kind: "delivery", body: { ...entry, id, loadId: load.id } },
          ...more,
        ],
        key,
      ),
  };
}
