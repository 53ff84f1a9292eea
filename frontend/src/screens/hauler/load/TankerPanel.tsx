import { formatLbs, formatNumber, plural } from "@milkshed/domain/format";
import { roomFor, scaleTotal } from "@milkshed/domain/loads";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Tanker } from "@/components/haul/Tanker";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { lbsByProducer } from "@/day/loads";
import type { LoadView } from "@/sync/views";

export function TankerPanel({ load }: { load: LoadView }): ReactElement {
  const shares = lbsByProducer(load);
  const open = load.status === "open";
  return (
    <Panel>
      <Tanker shares={[...shares.values()]} capacityLbs={load.capacityLbs} />
      <View style={styles.figures}>
        <View accessible>
          <Txt variant="figure">{formatLbs(load.totalLbs)}</Txt>
          <Txt variant="small" tone="soft">
            from {plural(shares.size, "producer")}
          </Txt>
        </View>
        <View accessible style={styles.rightFigure}>
          <Txt variant="stat" align="right">
            {formatNumber(open ? roomFor(load) : scaleTotal(load.deliveries))}
          </Txt>
          <Txt variant="small" tone="soft" align="right">
            {open ? "lbs of room" : "lbs unloaded"}
          </Txt>
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: space.sm,
  },
  rightFigure: { marginLeft: "auto" },
});
