import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Icon } from "@/components/Icon";
import { Touchable } from "@/components/Touchable";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useLargeText } from "@/hooks/useLargeText";
import { themedStyles } from "@/hooks/useTheme";

interface ListRowProps extends Omit<ViewProps, "children"> {
  title: string;
  subtitle?: string;
  /** Usually an IconChip. */
  leading?: ReactNode;
  /** A pill, a figure or an icon. A row that can be pressed shows a chevron without one. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** No vertical padding, for the head of a Panel that is not divided. */
  flush?: boolean;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  flush,
  style,
  ...view
}: ListRowProps): ReactElement {
  const styles = useStyles();
  // With large text there is no room beside the name, so what trails goes under it.
  const stacked = useLargeText();
  const look = [styles.row, !flush && styles.padded, style];
  const end =
    typeof trailing === "string" ? (
      <Txt variant="strong" tabular>
        {trailing}
      </Txt>
    ) : (
      trailing
    );
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <Txt variant="strong">{title}</Txt>
        {subtitle ? (
          <Txt variant="small" tone="soft">
            {subtitle}
          </Txt>
        ) : null}
        {stacked && end ? <View style={styles.under}>{end}</View> : null}
      </View>
      {!stacked && end ? <View style={styles.end}>{end}</View> : null}
      {onPress && trailing === undefined && (
        <Icon name="chevron-forward" size={20} />
      )}
    </>
  );

  return onPress ? (
    <Touchable {...view} onPress={onPress} style={[styles.target, look]}>
      {content}
    </Touchable>
  ) : (
    <View {...view} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((_p, m) =>
  StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    padded: { paddingVertical: space.md },
    target: { minHeight: m.target },
    words: { flex: 1 },
    end: { maxWidth: "50%" },
    under: { alignItems: "flex-start", paddingTop: space.xs },
  }),
);
