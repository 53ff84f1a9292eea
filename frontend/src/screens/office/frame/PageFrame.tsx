import { useIsFocused } from "@react-navigation/native";
import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CrashGuard } from "@/components/CrashGuard";
import { themedStyles } from "@/hooks/useTheme";
import { OfflineNotice } from "./OfflineNotice";

/** Only the open page is mounted, so that the others fetch nothing and take no keys. */
export function PageFrame({
  children,
}: PropsWithChildren): ReactElement | null {
  const styles = useStyles();
  return useIsFocused() ? (
    <View role="main" style={styles.page}>
      <OfflineNotice />
      <CrashGuard>{children}</CrashGuard>
    </View>
  ) : null;
}

const useStyles = themedStyles((p) =>
  StyleSheet.create({ page: { flex: 1, backgroundColor: p.page } }),
);
