import type { Ticket } from "@milkshed/domain/records/ticket";
import { useEffect, useEffectEvent, useState } from "react";
import type { TicketText } from "@/forms/ticket/ticketText";
import { useDairy } from "@/hooks/useDairy";
import { useHauler } from "@/hooks/useHauler";
import { useRuntime } from "@/hooks/useRuntime";
import {
  movePickup,
  type OpenPickup,
  openPickup,
  type Phone,
  restoreDraft,
  startOver,
  type Target,
} from "./openPickup";

export interface PickupMoves {
  /** Goes to another tank or farm. `typed` is what the form holds, when it is showing. */
  moveTo: (target: Target, typed?: TicketText) => Promise<void>;
  restoreDraft: () => Promise<void>;
  startOver: () => Promise<void>;
}

type PickupState =
  | { status: "loading" }
  | { status: "failed"; retry: () => void }
  | { status: "open"; pickup: OpenPickup; moves: PickupMoves; formKey: number };

/** Loads the farm, the chart and the draft from this phone. `formKey` changes when the form must start afresh. */
export function usePickup(
  target: Target,
  before: Ticket | null,
  onMoved: (target: Target) => void,
): PickupState {
  const { haul, masters, drafts, newId } = useHauler();
  const { services } = useRuntime();
  const { temperatureUnit } = useDairy();
  const phone: Phone = {
    haul,
    masters,
    drafts,
    newId,
    temperatureUnit,
    now: () => services.now(),
  };
  const [opened, setOpened] = useState<{
    pickup: OpenPickup;
    formKey: number;
  } | null>(null);
  const [failed, setFailed] = useState(false);

  function show(pickup: OpenPickup): void {
    setOpened((last) => ({ pickup, formKey: (last?.formKey ?? 0) + 1 }));
  }

  function open(): void {
    openPickup(phone, target, before).then(show, () => setFailed(true));
  }

  const openOnce = useEffectEvent(open);
  useEffect(() => openOnce(), []);

  if (!opened)
    return failed ? { status: "failed", retry: open } : { status: "loading" };
  const { pickup } = opened;
  const moves: PickupMoves = {
    async moveTo(next, text = pickup.text) {
      const moved = await movePickup(phone, { ...pickup, text }, next);
      show(moved);
      onMoved({ producerId: moved.producer?.id, tankId: moved.tank?.id });
    },
    startOver: () => startOver(phone, pickup).then(show),
    async restoreDraft() {
      if (pickup.draft) show(await restoreDraft(phone, pickup.draft, before));
    },
  };
  return { status: "open", ...opened, moves };
}
