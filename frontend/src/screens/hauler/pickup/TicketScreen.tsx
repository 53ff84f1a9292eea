import { joinWithDots } from "@milkshed/domain/format";
import type { Tank } from "@milkshed/domain/records/masters";
import { ticketNumber } from "@milkshed/domain/ticket-number";
import { formatMoment } from "@milkshed/domain/time";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { StatusPill } from "@/components/StatusPill";
import { syncLooks } from "@/constants/statuses";
import { findTicket, type SavedTicket } from "@/day/loads";
import { useHaul } from "@/hooks/useHauler";
import type { HaulerParams } from "@/navigation/params";
import { receiptHtml, receiptName } from "@/printing/receipt";
import { PrintButtons } from "../PrintButtons";
import { useHaulerNavigation } from "../useHaulerNavigation";
import { TicketMissing } from "./NoTicket";
import { SentBackNotice } from "./SentBackNotice";
import { TicketCorrections } from "./TicketCorrections";
import { TicketPlaceholder } from "./TicketPlaceholder";
import { TicketSummary } from "./TicketSummary";
import { useReceipt } from "./useReceipt";
import { isSentBack, nextTank } from "./visit";

/** A saved ticket, with its receipt and the ways to correct it. */
export function TicketScreen({
  navigation,
  route,
}: NativeStackScreenProps<HaulerParams, "Ticket">): ReactElement {
  const haul = useHaul();
  const saved = findTicket(haul, route.params?.ticketId);
  if (saved) return <SavedTicketScreen saved={saved} />;
  return (
    <Screen title="Ticket" onBack={navigation.goBack}>
      <TicketMissing />
    </Screen>
  );
}

function SavedTicketScreen({ saved }: { saved: SavedTicket }): ReactElement {
  const haul = useHaul();
  const navigation = useHaulerNavigation();
  const state = useReceipt(saved);
  const { ticket } = saved;
  const header = {
    title: "Ticket",
    subtitle: joinWithDots(
      ticketNumber(ticket.id),
      formatMoment(ticket.pickedAt, haul.dairy.timeZone),
    ),
    trailing: <StatusPill {...syncLooks[ticket.syncState]} />,
    onBack: navigation.goBack,
  };
  if (state.status !== "ready") {
    return (
      <Screen {...header}>
        <TicketPlaceholder state={state} />
      </Screen>
    );
  }

  const { receipt, tanks } = state;
  const sentBack = isSentBack(ticket);
  const remainingTank = sentBack ? null : nextTank(haul, saved, tanks);

  function editTicket(): void {
    navigation.navigate("Pickup", { ticketId: ticket.id });
  }

  function pickUpTank(tank: Tank): void {
    navigation.replace("Pickup", {
      producerId: tank.producerId,
      tankId: tank.id,
      routeId: ticket.routeId ?? undefined,
    });
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          <PrintButtons
            primary={!remainingTank && !sentBack && !ticket.voided}
            printLabel="Print receipt"
            shareLabel="Share receipt"
            fileName={receiptName(receipt)}
            renderHtml={() => receiptHtml(receipt)}
          />
          {remainingTank && (
            <ActionButton
              icon="cube-outline"
              label={`Pick up ${remainingTank.name}`}
              onPress={() => pickUpTank(remainingTank)}
            />
          )}
          {sentBack && (
            <ActionButton
              icon="create-outline"
              label={
                ticket.syncState === "error" ? "Fix ticket" : "Fix and resubmit"
              }
              onPress={editTicket}
            />
          )}
        </>
      }
    >
      <SentBackNotice ticket={ticket} />
      {remainingTank && (
        <Notice
          tone="ok"
          title="Saved on this phone"
          body="This farm has another tank."
        />
      )}
      {ticket.voided && (
        <Notice
          tone="neutral"
          icon="ban-outline"
          title="Voided"
          body={ticket.editReason ?? undefined}
        />
      )}
      <TicketSummary receipt={receipt} />
      <TicketCorrections saved={saved} onEdit={editTicket} />
    </Screen>
  );
}
