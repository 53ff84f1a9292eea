import { plural } from "@milkshed/domain/format";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/ProgressBar";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";

export function StopsCell({
  done,
  count,
}: {
  done: number;
  count: number;
}): ReactElement {
  return (
    <View style={styles.cell}>
      <Txt variant="small" tone="soft" tabular>
        {done} of {plural(count, "stop")}
      </Txt>
      <ProgressBar
        label="Stops done"
        total={count}
        segments={[{ value: done, tone: "ok" }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { width: "100%", maxWidth: 150, gap: space.xs },
});
