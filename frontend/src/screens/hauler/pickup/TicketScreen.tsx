import { ticketNumber } from "@milkshed/domain/ticket-number";
import { formatMoment } from "@milkshed/domain/time";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ActionButton";
import { ErrorState } from "@/components/ErrorState";
import { LoadingState } from "@/components/LoadingState";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { StatusPill } from "@/components/StatusPill";
import { space } from "@/constants/metrics";
import { syncLooks } from "@/constants/statuses";
import { useHaul } from "@/hooks/useHauler";
import type { HaulerParams } from "@/navigation/params";
import { canShare, printHtml, shareHtml } from "@/services/printer";
import { dotted } from "../dotted";
import { TicketMissing } from "./NoTicket";
import { receiptHtml, receiptName } from "./receipt";
import { SentBackNotice } from "./SentBackNotice";
import { TicketCorrections } from "./TicketCorrections";
import { TicketSummary } from "./TicketSummary";
import { useReceipt } from "./useReceipt";
import { findTicket, isSentBack, nextTank, type SavedTicket } from "./visit";

type Props = NativeStackScreenProps<HaulerParams, "Ticket">;

/** A saved ticket, with its receipt and the ways to correct it. */
export function TicketScreen({ navigation, route }: Props): ReactElement {
  const haul = useHaul();
  const saved = findTicket(haul, route.params.ticketId);
  if (saved) return <SavedTicketScreen saved={saved} navigation={navigation} />;
  return (
    <Screen title="Ticket" onBack={() => navigation.goBack()}>
      <TicketMissing />
    </Screen>
  );
}

function SavedTicketScreen({
  saved,
  navigation,
}: {
  saved: SavedTicket;
  navigation: Props["navigation"];
}): ReactElement {
  const haul = useHaul();
  const state = useReceipt(saved);
  const { ticket } = saved;
  const header = {
    title: "Ticket",
    subtitle: dotted(
      ticketNumber(ticket.id),
      formatMoment(ticket.pickedAt, haul.dairy.timeZone),
    ),
    trailing: <StatusPill {...syncLooks[ticket.syncState]} />,
    onBack: () => navigation.goBack(),
  };
  if (state.status !== "ready") {
    return (
      <Screen {...header}>
        {state.status === "loading" ? (
          <LoadingState />
        ) : (
          <ErrorState
            title="The ticket didn’t open"
            body="Its farm could not be read from this phone."
            onRetry={state.retry}
          />
        )}
      </Screen>
    );
  }

  const { receipt, tanks } = state;
  const sentBack = isSentBack(ticket);
  const tank = sentBack ? null : nextTank(haul, saved, tanks);
  const nextStop = haul.routes
    .find(({ id }) => id === ticket.routeId)
    ?.stops.find(({ status }) => status === "pending");
  const edit = (): void =>
    navigation.navigate("Pickup", { ticketId: ticket.id });
  const pickUp = (producerId: string, tankId?: string): void =>
    navigation.replace("Pickup", {
      producerId,
      tankId,
      routeId: ticket.routeId ?? undefined,
    });

  return (
    <Screen
      {...header}
      footer={
        <>
          <View style={styles.row}>
            <ActionButton
              variant={
                tank || sentBack || ticket.voided ? "outline" : "primary"
              }
              compact={Boolean(tank) || sentBack}
              icon="print-outline"
              label="Print receipt"
              style={styles.grow}
              onPress={() => printHtml(receiptHtml(receipt))}
            />
            {canShare && (
              <ActionButton
                variant="outline"
                compact={Boolean(tank) || sentBack}
                icon="share-outline"
                label="Share"
                style={styles.grow}
                onPress={() =>
                  shareHtml(receiptHtml(receipt), receiptName(receipt))
                }
              />
            )}
            {tank && nextStop && (
              <ActionButton
                variant="outline"
                compact
                label="Next farm"
                style={styles.grow}
                onPress={() => pickUp(nextStop.producerId)}
              />
            )}
          </View>
          {tank && (
            <ActionButton
              icon="cube-outline"
              label={`Pick up ${tank.name}`}
              onPress={() => pickUp(ticket.producerId, tank.id)}
            />
          )}
          {sentBack && (
            <ActionButton
              icon="create-outline"
              label={
                ticket.syncState === "error" ? "Fix ticket" : "Fix and resubmit"
              }
              onPress={edit}
            />
          )}
        </>
      }
    >
      <SentBackNotice ticket={ticket} />
      {tank && (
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
      <TicketCorrections saved={saved} onEdit={edit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  grow: { flexGrow: 1 },
});
