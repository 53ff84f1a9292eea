import { type ReactElement, useState } from "react";
import { ActionButton } from "@/components/ActionButton";
import { Caption } from "@/components/Caption";
import { EmptyState } from "@/components/EmptyState";
import { Screen } from "@/components/Screen";
import type { ScreenHeaderProps } from "@/components/ScreenHeader";
import { useHauler } from "@/hooks/useHauler";
import { DraftNotice } from "./DraftNotice";
import { FarmCard } from "./FarmCard";
import type { OpenPickup } from "./openPickup";
import { TankChoices } from "./TankChoices";
import { type FindBy, TankFinder } from "./TankFinder";
import type { PickupMoves } from "./usePickup";

interface ChooseTankProps {
  header: ScreenHeaderProps;
  pickup: OpenPickup;
  moves: PickupMoves;
}

/** The ticket before it has a tank with a chart. */
export function ChooseTank({
  header,
  pickup,
  moves,
}: ChooseTankProps): ReactElement {
  const hauler = useHauler();
  const [finding, setFinding] = useState<FindBy | null>(null);
  const { producer, tanks, tank, before } = pickup;

  async function checkAgain(): Promise<void> {
    await hauler.syncNow();
    await moves.moveTo({ producerId: producer?.id, tankId: tank?.id });
  }

  return (
    <Screen
      {...header}
      footer={
        <>
          {!producer && (
            <ActionButton
              icon="barcode-outline"
              label="Scan tank"
              onPress={() => setFinding("scan")}
            />
          )}
          <ActionButton
            variant="outline"
            icon="search"
            label={producer ? "Choose another farm" : "Search by producer"}
            onPress={() => setFinding("search")}
          />
        </>
      }
    >
      {producer ? (
        <FarmCard
          producer={producer}
          tank={tank}
          atFarm={!before}
          onScan={() => setFinding("scan")}
        />
      ) : (
        <EmptyState
          icon="barcode-outline"
          title="Which tank is this?"
          body="Scan the label on the tank, and the farm fills in by itself."
        />
      )}
      <DraftNotice pickup={pickup} moves={moves} />
      {tanks.length > 1 && (
        <>
          <Caption>Which tank?</Caption>
          <TankChoices pickup={pickup} onChoose={moves.moveTo} />
        </>
      )}
      {producer && (tank || tanks.length === 0) && (
        <EmptyState
          tone="warn"
          icon={tank ? "grid-outline" : "cube-outline"}
          title={
            tank ? "This tank has no chart yet" : "This farm has no tank yet"
          }
          body="Ask the office to add it. Until then, write the reading on a paper ticket for the office to key in."
          action={{
            icon: "refresh",
            label: "Check again",
            onPress: checkAgain,
          }}
        />
      )}
      {finding && (
        <TankFinder
          by={finding}
          producer={producer}
          onFound={moves.moveTo}
          onClose={() => setFinding(null)}
        />
      )}
    </Screen>
  );
}
