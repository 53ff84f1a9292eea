import type { Ticket } from "@milkshed/domain/records/ticket";
import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import type { Measured } from "@/forms/ticket/ticketText";
import type { SampleCheck } from "@/forms/ticket/useSampleCheck";
import type { TicketForm } from "@/forms/ticket/useTicketForm";
import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import { type Warning, listPickupWarnings } from "./pickupWarnings";
import type { ReadyPickup } from "./openPickup";
import { draftKey } from "./pickupDraft";
import { pickupOperations } from "./pickupOperations";
import { useDraftAutosave } from "./useDraftAutosave";

interface SavePickupOptions {
  pickup: ReadyPickup;
  routeId: string | null;
  form: TicketForm;
  sampleCheck: SampleCheck;
  onSaved: (saved: Pick<Ticket, "id" | "lbs">) => void;
}

interface SavePickup {
  saveTicket: () => Promise<void>;
  /** The error message of the last failed attempt. */
  saveError: string | null;
  /** Warnings that hold up the save until `confirmWarnings` or `dismissWarnings` is called. */
  warnings: Warning[];
  confirmWarnings: () => Promise<void>;
  dismissWarnings: () => void;
}

/** Validates the form and records it once. It never waits on the network or on GPS. */
export function useSavePickup({
  pickup,
  routeId,
  form,
  sampleCheck,
  onSaved,
}: SavePickupOptions): SavePickup {
  const hauler = useHauler();
  const { services } = useRuntime();
  const { stopAutosave } = useDraftAutosave(pickup, form);
  const { id, producer, tank, chart, before } = pickup;
  const [saveError, setSaveError] = useState<string | null>(null);
  const [warnings, setWarnings] = useState<Warning[]>([]);
  const confirmedTitles = useRef(new Set<string>());
  // A ref, because state would re-render the whole form before the write starts.
  const status = useRef<"editing" | "saving" | "saved">("editing");

  function findUnconfirmedWarnings(reading: number, at: string): Warning[] {
    const candidate = { tank, chart: chart.rows, reading, before, at };
    return listPickupWarnings(hauler.haul.getState(), candidate).filter(
      ({ title }) => !confirmedTitles.current.has(title),
    );
  }

  async function recordTicket(measured: Measured): Promise<void> {
    // A failed read falls through to the write, whose error has a message for the hauler.
    const sampleConflict = await sampleCheck
      .check(measured.sampleBarcode ?? "")
      .catch(() => null);
    if (sampleConflict) return;
    Keyboard.dismiss();
    const at = new Date(services.now()).toISOString();
    const unconfirmedWarnings = findUnconfirmedWarnings(measured.reading, at);
    if (unconfirmedWarnings.length > 0) return setWarnings(unconfirmedWarnings);

    const entry = {
      ...measured,
      producerId: producer.id,
      tankId: tank.id,
      chartId: chart.id,
    };
    const operations = pickupOperations(pickup, entry, {
      haul: hauler.haul.getState(),
      routeId,
      position: hauler.tracker.position(),
      at,
      newId: hauler.newId,
    });
    await hauler.record(operations, draftKey(producer.id, before?.id));
    status.current = "saved";
    stopAutosave();
    onSaved({ id: before?.id ?? id, lbs: measured.lbs });
  }

  async function submitForm(): Promise<void> {
    setSaveError(null);
    try {
      await form.handleSubmit(recordTicket)();
    } catch (error) {
      setSaveError(error instanceof Error ? error.message : "Try again.");
    }
  }

  async function saveTicket(): Promise<void> {
    if (status.current !== "editing") return;
    status.current = "saving";
    await submitForm();
    if (status.current === "saving") status.current = "editing";
  }

  function confirmWarnings(): Promise<void> {
    for (const { title } of warnings) confirmedTitles.current.add(title);
    setWarnings([]);
    return saveTicket();
  }

  return {
    saveTicket,
    saveError,
    warnings,
    confirmWarnings,
    dismissWarnings: () => setWarnings([]),
  };
}
