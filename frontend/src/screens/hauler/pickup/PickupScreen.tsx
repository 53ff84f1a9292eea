import { formatLbs } from "@milkshed/domain/format";
import type { Ticket } from "@milkshed/domain/records/ticket";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import { type ReactElement, useState } from "react";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import { findTicket } from "@/day/loads";
import { useHaul } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import type { HaulerParams } from "@/navigation/params";
import { showToast } from "@/stores/toast";
import { ChooseTank } from "./ChooseTank";
import { NoPickups, TicketMissing } from "./NoTicket";
import { isReady, type ReadyPickup } from "./openPickup";
import { PickupForm } from "./PickupForm";
import { pickupHeading } from "./pickupHeading";
import { TicketPlaceholder } from "./TicketPlaceholder";
import { usePickup } from "./usePickup";
import { findUnpumpedTanks, routeFor, whyLocked, whyNoPickups } from "./visit";

type Props = NativeStackScreenProps<HaulerParams, "Pickup">;

/** A new ticket, or with `ticketId` the correction of one. */
export function PickupScreen(props: Props): ReactElement {
  const haul = useHaul();
  const ticketId = props.route.params?.ticketId;
  const obstacle = ticketId
    ? !findTicket(haul, ticketId) && "missing"
    : whyNoPickups(haul);
  if (!obstacle) return <Pickup key={ticketId} {...props} />;

  return (
    <Screen title="Pickup ticket" onBack={() => props.navigation.goBack()}>
      {obstacle === "missing" ? (
        <TicketMissing />
      ) : (
        <NoPickups why={obstacle} />
      )}
    </Screen>
  );
}

function Pickup({ navigation, route: { params = {} } }: Props): ReactElement {
  const haul = useHaul();
  const now = new Date(useNow()).toISOString();
  // A correction names the version that the hauler saw, whatever arrives while they type.
  const [{ before, locked }] = useState(() => {
    const saved = params.ticketId ? findTicket(haul, params.ticketId) : null;
    return {
      before: saved?.ticket ?? null,
      locked: saved && whyLocked(haul, saved),
    };
  });
  // The address follows a change of tank, so that a reload finds that tank's draft.
  const state = usePickup(before ?? params, before, (target) =>
    navigation.setParams(target),
  );
  const producerId =
    state.status === "open" ? state.pickup.producer?.id : params.producerId;
  const routeId = routeFor(haul, producerId, params.routeId, now);
  const header = {
    ...pickupHeading(haul, { before, routeId, producerId, now }),
    onBack: () => navigation.goBack(),
  };

  function leaveAfterSave(
    { producer, tanks, tank }: ReadyPickup,
    { id: ticketId, lbs }: Pick<Ticket, "id" | "lbs">,
  ): void {
    const hasAnotherTank = findUnpumpedTanks(haul, tanks, now).some(
      ({ id }) => id !== tank.id,
    );
    if (!before && hasAnotherTank)
      return navigation.replace("Ticket", { ticketId });
    navigation.goBack();
    showToast({
      title: "Saved on this phone",
      body: `${formatLbs(lbs)} from ${producer.name}`,
    });
  }

  if (locked) {
    return (
      <Screen {...header}>
        <EmptyState
          icon="lock-closed-outline"
          title="This ticket can’t be changed"
          body={locked}
        />
      </Screen>
    );
  }
  if (state.status !== "open") {
    return (
      <Screen {...header}>
        <TicketPlaceholder state={state} />
      </Screen>
    );
  }

  const { pickup, moves, formKey } = state;
  return isReady(pickup) ? (
    <PickupForm
      key={formKey}
      header={header}
      pickup={pickup}
      moves={moves}
      routeId={routeId}
      onSaved={(saved) => leaveAfterSave(pickup, saved)}
    />
  ) : (
    <ChooseTank key={formKey} header={header} pickup={pickup} moves={moves} />
  );
}
