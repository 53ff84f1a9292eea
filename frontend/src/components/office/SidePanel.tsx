import { type ReactElement, type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Panel } from "@/components/Panel";
import { Txt } from "@/components/Txt";
import { space } from "@/constants/metrics";
import { useOfficeLayout } from "@/hooks/useOfficeLayout";
import { themedStyles } from "@/hooks/useTheme";
import { isDialogOpen } from "./isDialogOpen";

interface SidePanelProps {
  title: string;
  subtitle?: string;
  /** Usually a status pill. */
  badge?: ReactNode;
  onClose: () => void;
  /** Buttons that stay in sight, in a row. */
  footer?: ReactNode;
  width?: number;
  children?: ReactNode;
}

/** Escape belongs to an open dialog, or to a field with text in it, before it belongs to the panel. */
function closesPanel({ key, target }: KeyboardEvent): boolean {
  const typing =
    (target instanceof HTMLInputElement ||
      target instanceof HTMLTextAreaElement) &&
    target.value !== "";
  return key === "Escape" && !typing && !isDialogOpen();
}

/** The open record: beside its table at a desk, and over it in a narrow window. */
export function SidePanel({
  title,
  subtitle,
  badge,
  onClose,
  footer,
  width = 370,
  children,
}: SidePanelProps): ReactElement {
  const styles = useStyles();
  const { folded, compact } = useOfficeLayout();

  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (closesPanel(event)) onClose();
    };
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [onClose]);

  return (
    <Panel
      role="complementary"
      aria-label={title}
      style={[
        styles.panel,
        folded && styles.over,
        compact ? styles.wholePage : { width },
      ]}
    >
      <View style={styles.header}>
        <View style={styles.titles}>
          <Txt
            variant="subheading"
            role="heading"
            aria-level={2}
            numberOfLines={3}
          >
            {title}
          </Txt>
          {subtitle ? (
            <Txt variant="small" tone="soft">
              {subtitle}
            </Txt>
          ) : null}
        </View>
        {badge ? <View>{badge}</View> : null}
        <IconButton
          icon="close"
          label="Close panel"
          tone="soft"
          onPress={onClose}
        />
      </View>
      <ScrollView
        tabIndex={0}
        style={styles.scroll}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Panel>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    panel: { maxWidth: "100%", padding: 0, gap: 0 },
    over: {
      position: "absolute",
      top: 0,
      right: 0,
      bottom: 0,
      zIndex: 1,
      boxShadow: `0 4px 24px ${p.shadowDeep}`,
    },
    wholePage: { left: 0, borderRadius: 0 },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.xs,
      paddingTop: space.lg,
      paddingBottom: space.sm,
      paddingLeft: space.gutter,
      paddingRight: space.md,
    },
    titles: { flex: 1 },
    scroll: { flexBasis: 0, outlineColor: p.link, outlineOffset: -2 },
    body: {
      flexGrow: 1,
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingTop: space.xs,
      paddingBottom: space.lg,
    },
    footer: {
      flexDirection: "row",
      flexWrap: "wrap",
      gap: space.sm,
      padding: space.gutter,
      paddingTop: space.md,
      borderTopWidth: 1,
      borderTopColor: p.line,
    },
  }),
);
