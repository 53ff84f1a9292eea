import {
  createContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";
import { ToastHost } from "@/components/ToastHost";

export const InOverlay = createContext(false);

interface OverlayProps {
  /** The dialog's name for a screen reader. */
  label: string;
  /** Called by Escape and by Android's back. */
  onClose: () => void;
  children: ReactNode;
}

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

/** A dialog over the whole window, system bars included. It has no animation, so that iOS can swap one for another. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  useFocusReturn();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* A field in here must not scroll the form that lies underneath. */}
      <View style={styles.window} onFocus={(event) => event.stopPropagation()}>
        <InOverlay value>{children}</InOverlay>
        <ToastHost />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({ window: { flex: 1 } });
