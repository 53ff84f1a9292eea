import { zodResolver } from "@hookform/resolvers/zod";
import { formatLbs } from "@milkshed/domain/format";
import { clockOf, dayOf } from "@milkshed/domain/time";
import type { StickUnit } from "@milkshed/domain/units";
import { type ReactElement, useLayoutEffect, useRef, useState } from "react";
import { useForm } from "react-hook-form";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { ConflictNotice } from "@/components/office/ConflictNotice";
import { Sheet } from "@/components/Sheet";
import { SaveTicketButton } from "@/forms/ticket/SaveTicketButton";
import {
  blankText,
  type Measured,
  textForStick,
  textOf,
} from "@/forms/ticket/ticketText";
import { useSampleCheck } from "@/forms/ticket/useSampleCheck";
import { useTicketForm } from "@/forms/ticket/useTicketForm";
import { useEditConflict } from "@/forms/useEditConflict";
import { useDairy } from "@/hooks/useDairy";
import { useNow } from "@/hooks/useNow";
import { useRuntime } from "@/hooks/useRuntime";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { showToast } from "@/stores/toast";
import { describeEntry } from "./editor/describeEntry";
import { FarmFields } from "./editor/FarmFields";
import { MilkFields } from "./editor/MilkFields";
import { type Paperwork, paperworkSchema } from "./editor/paperwork";
import { PaperworkFields } from "./editor/PaperworkFields";
import { getTicketVersion, type TicketTask } from "./editor/ticketTask";
import { useSendTicket } from "./editor/useSendTicket";
import { useTankChoice } from "./editor/useTankChoice";

const words = {
  edit: { title: "Edit ticket", saved: "Ticket corrected" },
  held: { title: "Fix ticket", saved: "Ticket fixed" },
  paper: { title: "Key in a paper ticket", saved: "Paper ticket added" },
};

/** The office's form for a ticket, on the phone's fields and rules. Mount it only while it is open. */
export function TicketEditor({
  task,
  onClose,
}: {
  task: TicketTask;
  onClose: () => void;
}): ReactElement {
  const dairy = useDairy();
  const { timeZone, temperatureUnit } = dairy;
  const { services } = useRuntime();
  const today = dayOf(useNow(), timeZone);
  const current = getTicketVersion(task);
  const { base, hasConflict, acknowledgeChange } = useEditConflict(current);
  const [entry] = useState(current?.entry ?? null);
  const [failure, setFailure] = useState<string | null>(null);
  const [noSample, setNoSample] = useState(entry?.sampleBarcode === null);
  const { running, run } = useSingleFlight(setFailure);
  const { ticketId, sendTicket } = useSendTicket(task, base);
  const choice = useTankChoice(task.kind === "paper" ? task : entry);
  const { farm, tank, chart } = choice;

  const sampleCheck = useSampleCheck({ ticketId });
  const facts = {
    chart: chart?.rows ?? [],
    stickUnit: tank?.stickUnit ?? "number",
    roomLbs: task.roomLbs ?? Infinity,
    sampleOn: sampleCheck.sampleOn ?? null,
    sampleOptional: noSample,
  };
  const form = useTicketForm(blankText(temperatureUnit), facts);
  const paperwork = useForm({
    resolver: zodResolver(
      paperworkSchema({
        pickedAt: entry?.pickedAt,
        timeZone,
        now: () => services.now(),
      }),
    ),
    defaultValues: entry
      ? {
          day: dayOf(entry.pickedAt, timeZone),
          clock: clockOf(entry.pickedAt, timeZone),
          reason: "",
        }
      : {
          day: (task.kind === "paper" && task.day) || today,
          clock: "",
          reason: "Paper ticket",
        },
  });

  // How a reading is written depends on the stick, which is known only once the tank has loaded.
  const writtenFor = useRef<StickUnit>(undefined);
  useLayoutEffect(() => {
    const was = writtenFor.current;
    if (!tank || tank.stickUnit === was) return;
    writtenFor.current = tank.stickUnit;
    if (was)
      form.reset(textForStick(form.getValues(), was, tank.stickUnit), {
        keepDefaultValues: true,
      });
    else if (entry) form.reset(textOf(entry, tank.stickUnit, temperatureUnit));
  }, [form, entry, tank, temperatureUnit]);

  async function store(
    measured: Measured,
    { pickedAt, reason }: Paperwork,
  ): Promise<void> {
    if (!farm || !tank || !chart) return;
    await sendTicket(
      {
        ...measured,
        producerId: farm.id,
        tankId: tank.id,
        chartId: chart.id,
        pickedAt,
      },
      reason,
    );
    showToast({
      title: words[task.kind].saved,
      body: `${formatLbs(measured.lbs)} from ${farm.name}`,
    });
    onClose();
  }

  function save(): void {
    setFailure(null);
    void run(
      form.handleSubmit(
        (measured) => paperwork.handleSubmit((rest) => store(measured, rest))(),
        () => paperwork.trigger(),
      ),
    );
  }

  const typed = [form, paperwork].filter(({ formState }) => formState.isDirty);
  return (
    <Sheet
      visible
      width={720}
      title={words[task.kind].title}
      subtitle={task.kind === "held" ? `Held: ${task.item.message}` : undefined}
      dirty={typed.length > 0}
      error={failure}
      cancelLabel="Cancel"
      onClose={onClose}
      footer={
        hasConflict && !running && base?.entry && current?.entry ? (
          <ConflictNotice
            noun="ticket"
            baseFacts={describeEntry(base.entry, base.entry.tankId, dairy)}
            currentFacts={describeEntry(
              current.entry,
              base.entry.tankId,
              dairy,
            )}
            onAcknowledge={acknowledgeChange}
          />
        ) : (
          <SaveTicketButton
            form={form}
            facts={facts}
            label="Save ticket"
            disabled={!chart}
            busy={running}
            onPress={save}
          />
        )
      }
    >
      <FarmFields choice={choice} />
      {choice.loading && <LoadingState label="Loading the tank’s chart" />}
      {choice.error && (
        <ErrorState body={choice.error.message} onRetry={choice.retry} />
      )}
      {chart && (
        <>
          <MilkFields
            form={form}
            facts={facts}
            sampleCheck={sampleCheck}
            wasLbs={entry?.lbs}
            onNoSample={setNoSample}
          />
          <PaperworkFields
            control={paperwork.control}
            today={today}
            onSubmit={save}
          />
        </>
      )}
    </Sheet>
  );
}
