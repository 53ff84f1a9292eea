import type { Producer, Tank } from "@milkshed/domain/records/masters";
import { useEffect, useState } from "react";
import type { SavedTicket } from "@/day/loads";
import { useDairy } from "@/hooks/useDairy";
import { useHaul, useHauler } from "@/hooks/useHauler";
import type { Receipt } from "@/printing/receipt";
import type { UnloadedState } from "./TicketPlaceholder";

interface Farm {
  producer: Producer;
  tank: Tank;
  tanks: Tank[];
}

type ReceiptState =
  UnloadedState | { status: "ready"; receipt: Receipt; tanks: Tank[] };

/** Loads a ticket's receipt data and its producer's tanks from local storage. */
export function useReceipt({ ticket, load }: SavedTicket): ReceiptState {
  const { masters } = useHauler();
  const { user, trucks } = useHaul();
  const dairy = useDairy();
  const [farm, setFarm] = useState<Farm | "failed" | "missingFarm" | null>(
    null,
  );
  const [retryCount, setRetryCount] = useState(0);
  const { producerId, tankId } = ticket;

  useEffect(() => {
    Promise.all([
      masters.producer(producerId),
      masters.tank(tankId),
      masters.tanksOf(producerId),
    ]).then(
      ([producer, tank, tanks]) =>
        setFarm(producer && tank ? { producer, tank, tanks } : "missingFarm"),
      () => setFarm("failed"),
    );
  }, [masters, producerId, tankId, retryCount]);

  if (farm === "failed" || farm === "missingFarm")
    return { status: farm, retry: () => setRetryCount((count) => count + 1) };
  if (farm?.tank.id !== tankId) return { status: "loading" };
  const { producer, tank, tanks } = farm;
  const truck = trucks.find(({ id }) => id === load.truckId);
  return {
    status: "ready",
    receipt: { ticket, producer, tank, truck, hauler: user, dairy },
    tanks,
  };
}
