import { useState, type ReactElement, type ReactNode } from "react";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionButton } from "@/components/ActionButton";
import { Entrance } from "@/components/Entrance";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { Overlay } from "@/components/Overlay";
import { Txt } from "@/components/Txt";
import { columnWidth, radius, space } from "@/constants/metrics";
import { useDensity } from "@/hooks/useDensity";
import { useFormScroll, useKeyboardOpen } from "@/hooks/useKeyboard";
import { themedStyles } from "@/hooks/useTheme";
import { useUnloadWarning } from "@/hooks/useUnloadWarning";

export interface SheetProps {
  visible: boolean;
  title: string;
  subtitle?: string;
  /** Called by the close button, the scrim, Escape and Android's back. */
  onClose: () => void;
  /** Something has been typed, so closing asks first. */
  dirty?: boolean;
  /** Buttons that stay in sight, the main one first: stacked on a phone, in a row from the right at a desk. */
  footer?: ReactNode;
  /** Adds a button after the footer's that closes the sheet, asking first if it is dirty. */
  cancelLabel?: string;
  /** Why the save failed. It stays in sight above the buttons. */
  error?: string | null;
  /** The dialog's width at a desk. */
  width?: number;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a centred dialog at a desk. Its content is mounted only while it shows. */
export function Sheet(props: SheetProps): ReactElement | null {
  return props.visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  subtitle,
  onClose,
  dirty,
  footer,
  cancelLabel,
  error,
  width = 480,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const desk = useDensity() === "desk";
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const formScroll = useFormScroll();
  useUnloadWarning(dirty ?? false);
  const [asking, setAsking] = useState(false);
  const close = (): void => (dirty ? setAsking(true) : onClose());
  const buttons = [styles.footer, desk && styles.footerRow];

  return (
    <Overlay label={title} onClose={close}>
      <View
        style={styles.scrim}
        onStartShouldSetResponder={() => true}
        onResponderRelease={close}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.stage,
          desk && styles.centred,
          { paddingTop: insets.top + space.xl },
        ]}
      >
        <Entrance
          from={desk ? space.sm : 80}
          onAccessibilityEscape={close}
          style={[
            styles.sheet,
            desk && [styles.dialog, { maxWidth: width }],
            {
              paddingBottom: space.gutter + (keyboardOpen ? 0 : insets.bottom),
            },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <Txt variant="heading">{title}</Txt>
              {subtitle ? (
                <Txt variant="small" tone="soft">
                  {subtitle}
                </Txt>
              ) : null}
            </View>
            <IconButton icon="close" label="Close" onPress={close} />
          </View>
          <ScrollView
            {...formScroll}
            alwaysBounceVertical={false}
            style={styles.scroll}
            contentContainerStyle={styles.body}
          >
            {children}
          </ScrollView>
          {error && !asking ? (
            <Notice tone="danger" title={error} style={styles.footer} />
          ) : null}
          {asking ? (
            <>
              <Notice
                tone="warn"
                title="Discard what you typed?"
                style={styles.footer}
              />
              <View style={buttons}>
                <ActionButton
                  label="Discard"
                  variant="outline"
                  onPress={onClose}
                />
                {/* Last, where a second tap on Cancel would land. */}
                <ActionButton
                  label="Keep editing"
                  onPress={() => setAsking(false)}
                />
              </View>
            </>
          ) : footer || cancelLabel ? (
            <View style={buttons}>
              {footer}
              {cancelLabel ? (
                <ActionButton
                  label={cancelLabel}
                  variant="outline"
                  onPress={close}
                />
              ) : null}
            </View>
          ) : null}
        </Entrance>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    scrim: { position: "absolute", inset: 0, backgroundColor: p.scrim },
    stage: {
      flex: 1,
      alignItems: "center",
      justifyContent: "flex-end",
      pointerEvents: "box-none",
    },
    centred: { justifyContent: "center", paddingHorizontal: space.lg },
    sheet: {
      width: "100%",
      maxWidth: columnWidth,
      flexShrink: 1,
      borderTopLeftRadius: radius.hero,
      borderTopRightRadius: radius.hero,
      backgroundColor: p.card,
      boxShadow: `0 12px 40px ${p.shadowDeep}`,
    },
    dialog: { borderRadius: radius.hero, marginBottom: space.xl },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: space.sm,
      paddingTop: space.lg,
      paddingBottom: space.sm,
      paddingLeft: space.gutter,
      paddingRight: space.md,
    },
    titles: { flex: 1 },
    scroll: { flexGrow: 0 },
    body: {
      gap: space.md,
      paddingHorizontal: space.gutter,
      paddingVertical: space.xs,
    },
    footer: {
      gap: space.sm,
      paddingHorizontal: space.gutter,
      paddingTop: space.lg,
    },
    footerRow: { flexDirection: "row-reverse", flexWrap: "wrap" },
  }),
);
