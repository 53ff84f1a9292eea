import type { Producer, Tank } from "@milkshed/domain/records/masters";
import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { CodeReader } from "@/components/CodeReader";
import { ConfirmSheet } from "@/components/ConfirmSheet";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useHauler } from "@/hooks/useHauler";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { ProducerSearchSheet } from "../ProducerSearchSheet";
import type { Target } from "./openPickup";

export type FindBy = "scan" | "search";

type Step =
  | { at: FindBy }
  | { at: "unknown"; code: string }
  | { at: "elsewhere"; tank: Tank; owner: Producer };

interface TankFinderProps {
  by: FindBy;
  /** The farm that the ticket is for so far. */
  producer: Producer | null;
  onFound: (target: Target) => Promise<void>;
  onClose: () => void;
}

/** The steps from a tank's label, or from a search, to a farm and its tank. Mount it only while it is in use. */
export function TankFinder({
  by,
  producer,
  onFound,
  onClose,
}: TankFinderProps): ReactElement {
  const { masters } = useHauler();
  const [step, setStep] = useState<Step>({ at: by });
  const { run } = useSingleFlight();

  async function choose(target: Target): Promise<void> {
    await onFound(target);
    onClose();
  }

  async function lookUp(code: string): Promise<void> {
    const tank = await masters.tankByBarcode(code);
    const owner = tank && (await masters.producer(tank.producerId));
    if (!tank || !owner) setStep({ at: "unknown", code });
    else if (producer && producer.id !== owner.id)
      setStep({ at: "elsewhere", tank, owner });
    else await choose({ tankId: tank.id });
  }

  switch (step.at) {
    case "scan":
      return (
        <CodeReader
          visible
          title="Scan tank"
          hint="Point at the label on the tank"
          onCode={(code) => void run(() => lookUp(code))}
          onClose={onClose}
        />
      );
    case "search":
      return (
        <ProducerSearchSheet
          visible
          onPick={({ id }) => choose({ producerId: id })}
          onClose={onClose}
        />
      );
    case "unknown":
      return (
        <Sheet
          visible
          title="Tank not found"
          onClose={onClose}
          footer={
            <>
              <ActionButton
                icon="search"
                label="Search by producer"
                onPress={() => setStep({ at: "search" })}
              />
              <ActionButton
                variant="outline"
                icon="barcode-outline"
                label="Scan again"
                onPress={() => setStep({ at: "scan" })}
              />
            </>
          }
        >
          <Txt tone="soft" numberOfLines={4}>
            No tank on this phone has the code “{step.code}”.
          </Txt>
        </Sheet>
      );
    case "elsewhere":
      return (
        <ConfirmSheet
          visible
          title="Switch to another farm?"
          body={`You scanned ${step.tank.name} of ${step.owner.name}, No. ${step.owner.producerNo}. This ticket is for ${producer?.name}.`}
          confirmLabel="Switch farm"
          cancelLabel="Keep this farm"
          onConfirm={() => choose({ tankId: step.tank.id })}
          onClose={onClose}
        />
      );
  }
}
