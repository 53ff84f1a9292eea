import { formatLbs } from "@milkshed/domain/format";
import { scaleTotal } from "@milkshed/domain/loads";
import type { ReactElement } from "react";
import { FactRow } from "@/components/FactRow";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { isPartDelivered, getLbsAboard } from "@/day/loads";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import { useKeyboardOpen } from "@/hooks/useKeyboard";
import type { LoadView } from "@/sync/views";

interface Weighing {
  load: LoadView;
  /** The weight that is being typed, on top of the parts already saved. */
  typedLbs: number | null;
}

const weighed = ({ load, typedLbs }: Weighing): number =>
  scaleTotal(load.deliveries) + (typedLbs ?? 0);

export function Totals(weighing: Weighing): ReactElement {
  const scaleLbs = weighed(weighing);
  return (
    <Panel>
      <FactRow
        flush
        label="Tickets"
        value={formatLbs(weighing.load.totalLbs)}
      />
      <FactRow
        flush
        label="Scale"
        value={scaleLbs > 0 ? formatLbs(scaleLbs) : "Not weighed yet"}
      />
    </Panel>
  );
}

/** Stands by the slider, so that no load is closed with its difference out of sight. */
export function Difference({ load, typedLbs }: Weighing): ReactElement | null {
  const cramped = useKeyboardOpen();
  const scaleLbs = weighed({ load, typedLbs });
  if (scaleLbs === 0) return null;
  return typedLbs === null && isPartDelivered(load) ? (
    <Notice
      icon="water-outline"
      title={`${formatLbs(getLbsAboard(load))} still to deliver`}
    />
  ) : (
    <VarianceNotice
      ticketLbs={load.totalLbs}
      scaleLbs={scaleLbs}
      advice={cramped ? undefined : "Closing now flags it for the office."}
    />
  );
}
