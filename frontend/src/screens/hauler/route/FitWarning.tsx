import { formatLbs } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { Notice } from "@/components/Notice";
import { producerName } from "@/day/names";
import type { RouteStop } from "@/day/nextStep";
import { overflowOn } from "@/day/routes";
import { useHaul } from "@/hooks/useHauler";

/** Warns when the route's remaining milk, from this stop on, will not fit in the truck. */
export function FitWarning({ route, stop }: RouteStop): ReactElement | null {
  const haul = useHaul();
  const overflow = overflowOn(haul, route, stop);
  if (!overflow) return null;
  return (
    <Notice
      tone="warn"
      icon="water-outline"
      title={`${producerName(haul, overflow.stop.producerId)} may not fit`}
      body={`About ${formatLbs(overflow.overLbs)} too much, going by usual weights. Plan to deliver first.`}
    />
  );
}
