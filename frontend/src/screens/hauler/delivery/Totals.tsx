import { formatLbs } from "@milkshed/domain/format";
import { scaleTotal } from "@milkshed/domain/loads";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { FactRow } from "@/components/FactRow";
import { Notice } from "@/components/Notice";
import { Panel } from "@/components/Panel";
import { space } from "@/constants/metrics";
import { isPartDelivered, lbsAboard } from "@/day/loads";
import { VarianceNotice } from "@/forms/delivery/VarianceNotice";
import type { LoadView } from "@/sync/views";

/** The tickets against the scale, counting the weight that is being typed. */
export function Totals({
  load,
  typedLbs,
}: {
  load: LoadView;
  typedLbs: number | null;
}): ReactElement {
  const scaleLbs = scaleTotal(load.deliveries) + (typedLbs ?? 0);
  return (
    <Panel style={styles.tight}>
      <FactRow flush label="Tickets" value={formatLbs(load.totalLbs)} />
      <FactRow
        flush
        label="Scale"
        value={scaleLbs > 0 ? formatLbs(scaleLbs) : "Not weighed yet"}
      />
      {typedLbs === null && isPartDelivered(load) ? (
        <Notice
          icon="water-outline"
          title={`${formatLbs(lbsAboard(load))} still to deliver`}
        />
      ) : (
        scaleLbs > 0 && (
          <VarianceNotice
            ticketLbs={load.totalLbs}
            scaleLbs={scaleLbs}
            advice="Closing now flags it for the office."
          />
        )
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tight: { gap: space.sm },
});
