import { createContext, useEffect, useState, type ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import {
  OverlayWindow,
  type OverlayWindowProps,
} from "@/components/OverlayWindow";
import { ToastHost } from "@/components/ToastHost";

export const InOverlay = createContext(false);

/** A browser would drop the focus when a dialog with an auto-focused field closes. */
function useFocusReturn(): void {
  const [opener] = useState(() =>
    Platform.OS === "web" ? document.activeElement : null,
  );
  useEffect(
    () => () => {
      if (
        opener &&
        opener instanceof HTMLElement &&
        document.activeElement === document.body
      )
        opener.focus();
    },
    [opener],
  );
}

/** A dialog over the whole window, with its own toast host. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayWindowProps): ReactElement {
  useFocusReturn();
  return (
    <OverlayWindow label={label} onClose={onClose}>
      {/* A field in here must not scroll the form that lies underneath. */}
      <View style={styles.window} onFocus={(event) => event.stopPropagation()}>
        <InOverlay value>{children}</InOverlay>
        <ToastHost />
      </View>
    </OverlayWindow>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
