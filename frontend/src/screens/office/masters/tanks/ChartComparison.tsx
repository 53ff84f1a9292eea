import { largestDifference } from "@milkshed/domain/chart-checks";
import { formatLbs, formatReading, plural } from "@milkshed/domain/format";
import type { ChartRow } from "@milkshed/domain/records/masters";
import type { StickUnit } from "@milkshed/domain/units";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "@/components/Notice";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { themedStyles } from "@/hooks/useTheme";
import { ChartPlot } from "./ChartPlot";
import { poundsRange, readingRange } from "./chartWords";

interface ChartComparisonProps {
  rows: readonly ChartRow[];
  current?: readonly ChartRow[];
  stickUnit: StickUnit;
}

export function ChartComparison({
  rows,
  current,
  stickUnit,
}: ChartComparisonProps): ReactElement {
  const styles = useStyles();
  const difference = current && largestDifference(current, rows);

  const key = (title: string, chart: readonly ChartRow[]): ReactElement => (
    <View role="group" aria-label={title} style={styles.key}>
      <View style={styles.keyTitle}>
        <View style={[styles.stroke, chart === current && styles.dashed]} />
        <Txt variant="strong">{title}</Txt>
      </View>
      <Txt variant="small">{poundsRange(chart)}</Txt>
      <Txt
        variant="small"
        tone="soft"
      >{`${readingRange(chart, stickUnit)} · ${plural(chart.length, "row")}`}</Txt>
    </View>
  );

  return (
    <>
      <ChartPlot
        rows={rows}
        compared={current}
        stickUnit={stickUnit}
        height={220}
      />
      <View style={styles.keys}>
        {current && key("Current chart", current)}
        {key("New chart", rows)}
      </View>
      {current && !difference && (
        <Notice
          tone="warn"
          title="The two charts share no readings"
          body="Check that this is the right tank’s chart, in the right unit."
        />
      )}
      {difference && difference.lbs !== 0 && (
        <Notice
          tone={difference.suspect ? "warn" : "neutral"}
          title={`Up to ${formatLbs(Math.abs(difference.lbs))} ${difference.lbs > 0 ? "more" : "less"} than now, at ${formatReading(difference.reading, stickUnit)}`}
          body={
            difference.suspect
              ? "That is a lot for a recalibration. Check that this is the right tank’s chart."
              : "Tickets already written keep their pounds."
          }
        />
      )}
    </>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    keys: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
    key: {
      flexGrow: 1,
      flexBasis: 150,
      padding: space.md,
      borderRadius: radius.control,
      backgroundColor: p.page,
    },
    keyTitle: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      marginBottom: space.xs,
    },
    stroke: { width: 20, borderTopWidth: 3, borderColor: p.link },
    dashed: { borderTopWidth: 2, borderStyle: "dashed", borderColor: p.info },
  }),
);
