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
import type { UnloadedState } from "./TicketPlaceholder";

export interface PickupMoves {
  /** Goes to another tank or farm. `typed` is what the form holds, when it is showing. */
  moveTo: (target: Target, typed?: TicketText) => Promise<void>;
  restoreDraft: () => Promise<void>;
  startOver: () => Promise<void>;
}

type PickupState =
  | UnloadedState
  | { status: "open"; pickup: OpenPickup; moves: PickupMoves; formKey: number };

function isTargetMissing(target: Target, pickup: OpenPickup): boolean {
  return Boolean(
    (target.producerId && !pickup.producer) || (target.tankId && !pickup.tank),
  );
}

/** Loads the producer, chart and draft from local storage. `formKey` changes when the form must be remounted. */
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
  const [error, setError] = useState<"failed" | "missingFarm" | null>(null);

  function loadPickup(): void {
    openPickup(phone, target, before).then(
      (pickup) => {
        if (isTargetMissing(target, pickup)) return setError("missingFarm");
        // Retries can overlap, and a late one must not replace the open form.
        setOpened((current) => current ?? { pickup, formKey: 0 });
      },
      () => setError("failed"),
    );
  }

  function replacePickup(pickup: OpenPickup): void {
    setOpened((current) => ({ pickup, formKey: (current?.formKey ?? 0) + 1 }));
  }

  const loadOnMount = useEffectEvent(loadPickup);
  useEffect(() => loadOnMount(), []);

  if (!opened)
    return error ? { status: error, retry: loadPickup } : { status: "loading" };
  const { pickup } = opened;
  const moves: PickupMoves = {
    async moveTo(next, text = pickup.text) {
      const moved = await movePickup(phone, { ...pickup, text }, next);
      replacePickup(moved);
      onMoved({ producerId: moved.producer?.id, tankId: moved.tank?.id });
    },
    startOver: () => startOver(phone, pickup).then(replacePickup),
    async restoreDraft() {
      if (pickup.draft)
        replacePickup(await restoreDraft(phone, pickup.draft, before));
    },
  };
  return { status: "open", ...opened, moves };
}
