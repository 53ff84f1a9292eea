import { roomFor, ticketTotal } from "@milkshed/domain/loads";
import type { Ticket } from "@milkshed/domain/records/ticket";
import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";
import { Notice } from "@/components/Notice";
import { ScanButton } from "@/components/ScanButton";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { findTicket } from "@/day/loads";
import { SampleField } from "@/forms/ticket/SampleField";
import { SaveTicketButton } from "@/forms/ticket/SaveTicketButton";
import { TemperatureFields } from "@/forms/ticket/TemperatureFields";
import { useSampleCheck } from "@/forms/ticket/useSampleCheck";
import { useTicketForm } from "@/forms/ticket/useTicketForm";
import { WeightFields } from "@/forms/ticket/WeightFields";
import { useHaul, useHauler } from "@/hooks/useHauler";
import { getUsualWeight } from "./pickupWarnings";
import { WarningSheet } from "./WarningSheet";
import { DraftNotice } from "./DraftNotice";
import { FarmCard } from "./FarmCard";
import { MoreSheet } from "./MoreSheet";
import { NoPositionNote } from "./NoPositionNote";
import type { ReadyPickup, Target } from "./openPickup";
import { SaveBlockedHint } from "./SaveBlockedHint";
import { SentBackNotice } from "./SentBackNotice";
import { type FindBy, TankFinder } from "./TankFinder";
import { TicketLinks } from "./TicketLinks";
import type { PickupMoves } from "./usePickup";
import { useSavePickup } from "./useSavePickup";

interface PickupFormProps {
  header: ScreenHeaderProps;
  pickup: ReadyPickup;
  moves: PickupMoves;
  routeId: string | null;
  onSaved: (saved: Pick<Ticket, "id" | "lbs">) => void;
}

export function PickupForm({
  header,
  pickup,
  moves,
  routeId,
  onSaved,
}: PickupFormProps): ReactElement {
  const { masters } = useHauler();
  const haul = useHaul();
  const { producer, tank, chart, before } = pickup;
  const ticketId = before?.id ?? pickup.id;
  const [sheet, setSheet] = useState<FindBy | "more" | null>(null);
  const [noteRequested, setNoteRequested] = useState(false);

  const own = findTicket(haul, ticketId);
  const ownLbs = own ? ticketTotal([own.ticket]) : 0;
  const load = own?.load ??
    haul.load ?? { capacityLbs: haul.shift?.capacityLbs ?? 0, totalLbs: 0 };
  const sampleCheck = useSampleCheck({
    ticketId,
    ownCode:
      before?.syncState === "synced" && !before.voided
        ? before.sampleBarcode
        : null,
    findLocally: (code) => masters.sampleOn(code, ticketId),
  });
  const facts = {
    chart: chart.rows,
    stickUnit: tank.stickUnit,
    roomLbs: roomFor(load, ownLbs),
    sampleOn: sampleCheck.sampleOn ?? null,
    sampleOptional: before?.sampleBarcode === null,
  };
  const form = useTicketForm(pickup.text, facts);
  const saver = useSavePickup({ pickup, routeId, form, sampleCheck, onSaved });

  const moveTicket = (target: Target): Promise<void> =>
    moves.moveTo(target, form.getValues());
  const closeSheet = (): void => setSheet(null);
  function openSheet(next: typeof sheet): void {
    Keyboard.dismiss();
    setSheet(next);
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          {saver.saveError ? (
            <Notice
              tone="danger"
              title={saver.saveError}
              body="Your entries are still here."
            />
          ) : null}
          <SaveBlockedHint form={form} facts={facts} />
          <SaveTicketButton
            form={form}
            facts={facts}
            icon="checkmark"
            label={
              before?.reviewState === "rejected"
                ? "Resubmit ticket"
                : "Save ticket"
            }
            onPress={saver.saveTicket}
          />
        </>
      }
    >
      {before && <SentBackNotice ticket={before} />}
      <FarmCard
        producer={producer}
        tank={tank}
        atFarm={!before}
        onScan={() => openSheet("scan")}
      />
      <DraftNotice pickup={pickup} moves={moves} />
      <WeightFields
        form={form}
        facts={facts}
        atTank={!before}
        autoFocus={pickup.text.reading === ""}
        usual={getUsualWeight(haul, tank, before)}
        wasLbs={before?.lbs}
        truck={{
          capacityLbs: load.capacityLbs,
          aboardLbs: load.totalLbs - ownLbs,
        }}
      />
      <TemperatureFields
        form={form}
        noteBox={noteRequested ? "asked" : "hidden"}
      />
      <SampleField
        form={form}
        facts={facts}
        sampleCheck={sampleCheck}
        scanButton={(onCode) => (
          <ScanButton
            label="Scan sample vial"
            hint="Point at the label on the vial"
            onCode={onCode}
          />
        )}
      />
      <TicketLinks
        form={form}
        noteRequested={noteRequested}
        onAddNote={() => setNoteRequested(true)}
        onMore={() => openSheet("more")}
      />
      {!before && <NoPositionNote />}

      {sheet === "more" && (
        <MoreSheet
          form={form}
          pickup={pickup}
          onMove={moveTicket}
          onSearch={() => openSheet("search")}
          onClose={closeSheet}
        />
      )}
      {(sheet === "scan" || sheet === "search") && (
        <TankFinder
          by={sheet}
          producer={producer}
          onFound={moveTicket}
          onClose={closeSheet}
        />
      )}
      <WarningSheet
        warnings={saver.warnings}
        onSave={saver.confirmWarnings}
        onClose={saver.dismissWarnings}
      />
    </Screen>
  );
}
