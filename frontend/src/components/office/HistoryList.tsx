import { formatMoment } from "@milkshed/domain/time";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useDairy } from "@/hooks/useDairy";
import { themedStyles } from "@/hooks/useTheme";

export interface HistoryEntry {
  title: string;
  at: string;
  reason?: string | null;
  details: string[];
}

/** A record's history as a time line, oldest first. */
export function HistoryList({
  entries,
}: {
  entries: readonly HistoryEntry[];
}): ReactElement {
  const styles = useStyles();
  const { timeZone } = useDairy();
  return (
    <View role="list" aria-label="History">
      {entries.map(({ title, at, reason, details }, index) => {
        const latest = index === entries.length - 1;
        return (
          <View key={index} role="listitem" style={styles.entry}>
            <View style={styles.rail}>
              <View style={[styles.dot, latest && styles.latestDot]} />
              {!latest && <View style={styles.thread} />}
            </View>
            <View style={[styles.words, !latest && styles.followed]}>
              <Txt variant="label">{title}</Txt>
              <Txt variant="small" tone="soft">
                {formatMoment(at, timeZone)}
              </Txt>
              {details.map((detail) => (
                <Txt key={detail} variant="small">
                  {detail}
                </Txt>
              ))}
              {reason ? <Txt variant="small">“{reason}”</Txt> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    entry: { flexDirection: "row", gap: space.md },
    rail: { alignItems: "center", gap: space.xs, paddingTop: 5 },
    dot: {
      width: 10,
      height: 10,
      borderRadius: radius.round,
      backgroundColor: p.line,
    },
    latestDot: { backgroundColor: p.brand },
    thread: { flex: 1, width: 2, backgroundColor: p.line },
    words: { flex: 1, gap: 2 },
    followed: { paddingBottom: space.md },
  }),
);
