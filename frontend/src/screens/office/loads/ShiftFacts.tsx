import type { LoadDetail } from "@milkshed/domain/endpoints/loads";
import { formatNumber } from "@milkshed/domain/format";
import { formatMoment } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { Caption } from "@/components/Caption";
import { FactRow } from "@/components/FactRow";
import { RowList } from "@/components/office/RowList";
import { useDairy } from "@/hooks/useDairy";
import { AbandonShift } from "./AbandonShift";

export function ShiftFacts({
  load: { shift, haulerName },
}: {
  load: LoadDetail;
}): ReactElement {
  const { timeZone } = useDairy();
  const { id, startedAt, endedAt, abandonedAt, startOdo, endOdo } = shift;
  const readings = endOdo === null ? [startOdo] : [startOdo, endOdo];
  return (
    <>
      <Caption>Shift</Caption>
      <RowList>
        <FactRow label="Started" value={formatMoment(startedAt, timeZone)} />
        {endedAt && (
          <FactRow label="Ended" value={formatMoment(endedAt, timeZone)} />
        )}
        {abandonedAt && !endedAt && (
          <FactRow
            label="Marked abandoned"
            value={formatMoment(abandonedAt, timeZone)}
          />
        )}
        <FactRow
          label="Odometer"
          value={readings.map(formatNumber).join(" to ")}
        />
      </RowList>
      {!endedAt && !abandonedAt && (
        <AbandonShift shiftId={id} haulerName={haulerName} />
      )}
    </>
  );
}
