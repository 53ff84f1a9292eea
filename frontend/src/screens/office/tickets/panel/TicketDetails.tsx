import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import { formatLbs } from "@milkshed/domain/format";
import { mergeFlags } from "@milkshed/domain/ticket-flags";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Caption } from "@/components/Caption";
import { Notice } from "@/components/Notice";
import { flagLook } from "@/components/office/FlagPills";
import { HistoryList } from "@/components/office/HistoryList";
import { Txt } from "@/components/Txt";
import { useDairy } from "@/hooks/useDairy";
import { ticketHistory } from "../historyWords";
import { reasonFor } from "./flagReasons";
import { PickupBars } from "./PickupBars";
import { TicketFacts } from "./TicketFacts";
import { TicketLoad } from "./TicketLoad";

interface TicketDetailsProps {
  ticket: TicketDetail;
  onOpenTicket: (id: string) => void;
}

export function TicketDetails({
  ticket,
  onOpenTicket,
}: TicketDetailsProps): ReactElement {
  const dairy = useDairy();
  const [twin] = ticket.repeats;
  const openTwin = twin && {
    label: "Open",
    onPress: () => onOpenTicket(twin.id),
  };
  return (
    <>
      <Txt
        variant="display"
        tone={ticket.voided ? "soft" : "ink"}
        style={ticket.voided && styles.struck}
      >
        {formatLbs(ticket.lbs)}
      </Txt>
      {ticket.rejectReason ? (
        <Notice
          tone="danger"
          icon="arrow-undo"
          title={`Sent back to ${ticket.haulerName}`}
          body={ticket.rejectReason}
        />
      ) : null}
      {mergeFlags(ticket.flags, {}).map((flag) => (
        <Notice
          key={flag}
          {...flagLook(flag)}
          {...reasonFor(flag, ticket, dairy)}
          action={flag === "repeat_pickup" ? openTwin : undefined}
        />
      ))}
      <PickupBars ticket={ticket} />
      <TicketFacts ticket={ticket} />
      <Caption>History</Caption>
      <HistoryList entries={ticketHistory(ticket, dairy)} />
      <TicketLoad ticket={ticket} onOpenTicket={onOpenTicket} />
    </>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
});
