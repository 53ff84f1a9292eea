import type { Ticket } from "@milkshed/domain/records/ticket";
import { useEffect, useEffectEvent, useRef, useState } from "react";
import { Keyboard } from "react-native";
import {
  isBlank,
  type Measured,
  type TicketText,
} from "@/forms/ticket/ticketText";
import type { SampleCheck } from "@/forms/ticket/useSampleCheck";
import type { TicketForm } from "@/forms/ticket/useTicketForm";
import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { type Doubt, doubtsAbout } from "./doubts";
import type { ReadyPickup } from "./openPickup";
import { draftKey, type PickupDraft } from "./pickupDraft";
import { pickupOperations } from "./pickupOperations";

interface Parts {
  pickup: ReadyPickup;
  routeId: string | null;
  form: TicketForm;
  sampleCheck: SampleCheck;
  onSaved: (saved: Pick<Ticket, "id" | "lbs">) => void;
}

interface SavePickup {
  save: () => void;
  saving: boolean;
  /** Why the last try was not stored. */
  failure: string | null;
  /** What Save wants a second look at. `saveAnyway` or `dropDoubts` answers. */
  doubts: Doubt[];
  saveAnyway: () => void;
  dropDoubts: () => void;
}

/** Keeps the form as a draft while it is typed, and records it once on Save. It never waits on the network or on GPS. */
export function useSavePickup({
  pickup,
  routeId,
  form,
  sampleCheck,
  onSaved,
}: Parts): SavePickup {
  const hauler = useHauler();
  const runtime = useRuntime();
  const { id, producer, tank, chart, before } = pickup;
  const key = draftKey(producer.id, before?.id);
  const [failure, setFailure] = useState<string | null>(null);
  const [doubts, setDoubts] = useState<Doubt[]>([]);
  const { running, run } = useSingleFlight(setFailure);
  const answered = useRef(new Set<string>());
  const saved = useRef(false);

  const keepDraft = useEffectEvent((text: TicketText): void => {
    const scope = before?.version ?? hauler.haul.getState().shift?.id;
    if (saved.current || !scope) return;
    const draft: PickupDraft = {
      id,
      scope,
      typedAt: runtime.services.now(),
      tankId: tank.id,
      text,
    };
    const kept = isBlank(text)
      ? hauler.drafts.discard(key)
      : hauler.drafts.write(key, draft);
    kept.catch((error) => runtime.report("draft", error));
  });

  // Entries that came along from another tank are not in this one's draft yet.
  const { moved } = pickup;
  useEffect(() => {
    if (moved) keepDraft(form.getValues());
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => name && keepDraft(values),
    });
  }, [form, moved]);

  async function record(measured: Measured): Promise<void> {
    // A store that cannot be read goes on to the write, whose failure has words for the hauler.
    const sampleOn = await sampleCheck
      .check(measured.sampleBarcode ?? "")
      .catch(() => null);
    if (saved.current || sampleOn) return;
    Keyboard.dismiss();
    const haul = hauler.haul.getState();
    const at = new Date(runtime.services.now()).toISOString();
    const found = doubtsAbout(haul, {
      tank,
      chart: chart.rows,
      reading: measured.reading,
      before,
      at,
    });
    const unanswered = found.filter(
      ({ title }) => !answered.current.has(title),
    );
    if (unanswered.length > 0) return setDoubts(unanswered);

    const entry = {
      ...measured,
      producerId: producer.id,
      tankId: tank.id,
      chartId: chart.id,
    };
    const position = hauler.tracker.position();
    await hauler.record(
      pickupOperations(pickup, entry, {
        haul,
        routeId,
        position,
        at,
        newId: hauler.newId,
      }),
      key,
    );
    saved.current = true;
    onSaved({ id: before?.id ?? id, lbs: measured.lbs });
  }

  function save(): void {
    setFailure(null);
    void run(form.handleSubmit(record));
  }

  function saveAnyway(): void {
    doubts.forEach(({ title }) => answered.current.add(title));
    setDoubts([]);
    save();
  }

  return {
    save,
    saving: running,
    failure,
    doubts,
    saveAnyway,
    dropDoubts: () => setDoubts([]),
  };
}
