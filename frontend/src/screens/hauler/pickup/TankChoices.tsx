import { joinWithDots } from "@milkshed/domain/format";
import { formatTime } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { ChoiceList } from "@/components/ChoiceList";
import { useHaul } from "@/hooks/useHauler";
import { useNow } from "@/hooks/useNow";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import type { OpenPickup, Target } from "./openPickup";
import { takenAt } from "./visit";

interface TankChoicesProps {
  pickup: OpenPickup;
  onChoose: (target: Target) => Promise<void>;
}

export function TankChoices({
  pickup: { tanks, tank, before },
  onChoose,
}: TankChoicesProps): ReactElement {
  const haul = useHaul();
  const now = new Date(useNow()).toISOString();
  const { run } = useSingleFlight();
  const options = tanks.map(({ id, name, barcode, chartId }) => {
    const taken = takenAt(haul, id, before?.pickedAt ?? now, before?.id);
    return {
      value: id,
      label: name,
      hint: joinWithDots(
        barcode,
        taken && `Picked up at ${formatTime(taken, haul.dairy.timeZone)}`,
        !chartId && "No chart yet",
      ),
      icon: taken ? "checkmark-circle" : "cube-outline",
    } as const;
  });
  return (
    <ChoiceList
      label="Tank"
      options={options}
      value={tank?.id}
      onChange={(tankId) => void run(() => onChoose({ tankId }))}
    />
  );
}
