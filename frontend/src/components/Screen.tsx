import { NavigationContext } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode } from "react";
import {
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  ScreenHeader,
  type ScreenHeaderProps,
} from "@/components/ScreenHeader";
import { InOverlay } from "@/components/Overlay";
import { columnWidth, space } from "@/constants/metrics";
import { useFormScroll, useKeyboardOpen } from "@/hooks/useKeyboard";
import { useSingleFlight } from "@/hooks/useSingleFlight";
import { themedStyles, usePalette } from "@/hooks/useTheme";

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** Stays under the header while the body scrolls. */
  banner?: ReactNode;
  /** Turn off when the body is a list that scrolls itself. */
  scroll?: boolean;
  /** Pulling the body down calls this. */
  onRefresh?: () => Promise<unknown>;
  /** The main action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The frame of a phone screen. It expects to start at the top of the window. */
export function Screen({
  title,
  banner,
  scroll = true,
  onRefresh,
  footer,
  contentStyle,
  children,
  ...header
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const insets = useSafeAreaInsets();
  const formScroll = useFormScroll();
  const refresh = useSingleFlight();
  const keyboardOpen = useKeyboardOpen();
  const isTab = useContext(NavigationContext)?.getState()?.type === "tab";
  const inOverlay = useContext(InOverlay);
  const aboveTabBar = isTab && !inOverlay;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // A tab bar or the keyboard already covers the home bar.
    paddingBottom: aboveTabBar || keyboardOpen ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        role={inOverlay ? undefined : "main"}
        style={[styles.fill, safeArea]}
      >
        <View style={[styles.column, styles.top]}>
          {title ? <ScreenHeader title={title} {...header} /> : null}
          {banner}
        </View>
        {scroll ? (
          <ScrollView
            {...formScroll}
            style={styles.fill}
            contentContainerStyle={[styles.column, styles.body, contentStyle]}
            refreshControl={
              onRefresh && Platform.OS !== "web" ? (
                <RefreshControl
                  refreshing={refresh.running}
                  onRefresh={() => void refresh.run(onRefresh)}
                  tintColor={colors.link}
                  colors={[colors.link]}
                  progressBackgroundColor={colors.card}
                />
              ) : undefined
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View
            // An iPhone keyboard has no dismiss key, so an unhandled tap closes it, as in a ScrollView.
            onStartShouldSetResponder={() => keyboardOpen}
            onResponderRelease={() => Keyboard.dismiss()}
            style={[styles.column, styles.body, styles.fill, contentStyle]}
          >
            {children}
          </View>
        )}
        {footer ? (
          <View style={[styles.column, styles.footer]}>{footer}</View>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({
    page: { flex: 1, backgroundColor: p.page },
    fill: { flex: 1 },
    column: {
      width: "100%",
      maxWidth: columnWidth,
      alignSelf: "center",
      paddingHorizontal: space.gutter,
      gap: space.md,
    },
    top: { paddingBottom: space.sm },
    body: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.lg },
    footer: { paddingTop: space.sm, paddingBottom: space.lg },
  }),
);
