import { formatDuration, SECOND } from "@milkshed/domain/time";
import { type ReactElement, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Txt } from "@/components/Txt";
import { radius, space } from "@/constants/metrics";
import { useNow } from "@/hooks/useNow";
import { themedStyles, usePalette } from "@/hooks/useTheme";

/** Mounted while work runs. Once that has taken a second, it says what is going on and for how long. */
export function SlowWork({ label }: { label: string }): ReactElement | null {
  const styles = useStyles();
  const colors = usePalette();
  const now = useNow(SECOND / 4);
  const [startedAt] = useState(now);
  if (now - startedAt < SECOND) return null;
  return (
    <View style={styles.work}>
      <ActivityIndicator aria-label={label} color={colors.link} />
      <Txt variant="label" role="status" style={styles.label}>
        {label}…
      </Txt>
      <Txt variant="small" tone="soft" tabular>
        {formatDuration(now - startedAt)}
      </Txt>
    </View>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    work: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.md,
      padding: space.md,
      borderRadius: radius.control,
      backgroundColor: p.well,
    },
    label: { flex: 1 },
  }),
);
