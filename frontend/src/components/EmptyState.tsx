import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import {
  ActionButton,
  type ActionButtonProps,
} from "@/components/ActionButton";
import type { IconName } from "@/components/Icon";
import { IconChip } from "@/components/IconChip";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import type { Tone } from "@/constants/palette";

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** What to do next. */
  body?: string;
  action?: ActionButtonProps;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  body,
  action,
  tone,
}: EmptyStateProps): ReactElement {
  return (
    <View role={tone === "danger" ? "alert" : undefined} style={styles.state}>
      <IconChip icon={icon} tone={tone} size={64} />
      <View style={styles.words}>
        <Txt variant="subheading" align="center">
          {title}
        </Txt>
        {body ? (
          <Txt tone="soft" align="center">
            {body}
          </Txt>
        ) : null}
      </View>
      {action && <ActionButton variant="outline" compact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  words: { width: "100%", maxWidth: 360, gap: space.xs },
});
