import type { Producer, Tank } from "@milkshed/domain/records/masters";
import { useEffect, useState } from "react";
import { useDairy } from "@/hooks/useDairy";
import { useHaul, useHauler } from "@/hooks/useHauler";
import type { Receipt } from "./receipt";
import type { SavedTicket } from "./visit";

interface Farm {
  producer: Producer;
  tank: Tank;
  tanks: Tank[];
}

type ReceiptState =
  | { status: "loading" }
  | { status: "failed"; retry: () => void }
  | { status: "ready"; receipt: Receipt; tanks: Tank[] };

/** A ticket with the names that go on its receipt, and its farm's tanks, all from this phone. */
export function useReceipt({ ticket, load }: SavedTicket): ReceiptState {
  const { masters } = useHauler();
  const { user, trucks } = useHaul();
  const dairy = useDairy();
  const [farm, setFarm] = useState<Farm | "failed" | null>(null);
  const [tries, setTries] = useState(0);
  const { producerId, tankId } = ticket;

  useEffect(() => {
    Promise.all([
      masters.producer(producerId),
      masters.tank(tankId),
      masters.tanksOf(producerId),
    ]).then(
      ([producer, tank, tanks]) =>
        setFarm(producer && tank ? { producer, tank, tanks } : "failed"),
      () => setFarm("failed"),
    );
  }, [masters, producerId, tankId, tries]);

  if (farm === "failed")
    return { status: "failed", retry: () => setTries(tries + 1) };
  if (farm?.tank.id !== tankId) return { status: "loading" };
  const { producer, tank, tanks } = farm;
  const truck = trucks.find(({ id }) => id === load.truckId);
  return {
    status: "ready",
    receipt: { ticket, producer, tank, truck, hauler: user, dairy },
    tanks,
  };
}
