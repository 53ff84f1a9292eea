import type { TicketDetail } from "@milkshed/domain/endpoints/review";
import { formatLbs, formatTruck } from "@milkshed/domain/format";
import { mayApprove, mayReject } from "@milkshed/domain/review";
import { type ReactElement, useEffect, useState } from "react";
import { reviewLooks } from "@/components/office/reviewLooks";
import { SidePanel } from "@/components/office/SidePanel";
import { StatusPill } from "@/components/StatusPill";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { showToast } from "@/stores/toast";
import { PanelActions } from "../PanelActions";
import { useDecisions } from "../useDecisions";
import { ChangedNotice } from "./ChangedNotice";
import { type Asking, DecisionSheets } from "./DecisionSheets";
import { TicketDetails } from "./TicketDetails";
import { useSighting } from "./useSighting";

export interface OpenTicketProps {
  ticket: TicketDetail;
  /** It opened by itself after a decision on another ticket. */
  followsDecision?: boolean;
  onClose: () => void;
  /** Asked to show another ticket of the same load or tank. */
  onOpenTicket: (id: string) => void;
  /** Called once the ticket has been approved or rejected here. */
  onDecided?: (id: string) => void;
}

/** Long enough that the second half of a double click cannot approve the next ticket. */
const GLANCE = 400;

export function OpenTicket({
  ticket,
  followsDecision,
  onClose,
  onOpenTicket,
  onDecided,
}: OpenTicketProps): ReactElement {
  const decisions = useDecisions();
  const sighting = useSighting(ticket);
  const { running, run } = useSingleFlight();
  const [asking, setAsking] = useState<Asking | null>(null);
  const [glanced, setGlanced] = useState(!followsDecision);
  useEffect(() => {
    const timer = setTimeout(() => setGlanced(true), GLANCE);
    return () => clearTimeout(timer);
  }, []);
  const { id, producerName, reviewState, voided } = ticket;

  async function approve(): Promise<void> {
    await decisions.approve([{ ...sighting.seen, reviewState }]);
    showToast({
      title: voided ? "Void approved" : "Ticket approved",
      body: `${producerName} · ${formatLbs(ticket.lbs)}`,
    });
    onDecided?.(id);
  }

  function onApprove(): void {
    if (reviewState === "rejected") setAsking("overrule");
    else if (glanced) void run(approve);
  }

  const actions = (
    <PanelActions
      actions={[
        mayApprove(reviewState) && {
          label: voided ? "Approve void" : "Approve",
          icon: "checkmark",
          busy: running || !glanced,
          onPress: onApprove,
        },
        { label: "Edit", onPress: () => setAsking("edit") },
        mayReject(reviewState) && {
          label: "Reject",
          onPress: () => setAsking("reject"),
        },
        !voided && { label: "Void", onPress: () => setAsking("void") },
      ]}
    />
  );

  return (
    <>
      <SidePanel
        title={producerName}
        subtitle={[
          ticket.tank.name,
          ticket.haulerName,
          formatTruck(ticket.truckCode),
        ].join(" · ")}
        badge={<StatusPill {...reviewLooks[reviewState]} />}
        footer={sighting.changed ? <ChangedNotice {...sighting} /> : actions}
        onClose={onClose}
      >
        <TicketDetails ticket={ticket} onOpenTicket={onOpenTicket} />
      </SidePanel>
      {asking && (
        <DecisionSheets
          asking={asking}
          sighting={sighting}
          onApprove={approve}
          onRejected={() => onDecided?.(id)}
          onClose={() => setAsking(null)}
        />
      )}
    </>
  );
}
