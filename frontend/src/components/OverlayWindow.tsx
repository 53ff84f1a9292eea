import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { Keyboard, Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

export interface OverlayWindowProps {
  /** The dialog's name for a screen reader. */
  label: string;
  /** Called by Escape and by Android's back button. */
  onClose: () => void;
  children: ReactNode;
}

/** Renders `children` above the whole window, system bars included. */
export function OverlayWindow({
  label,
  onClose,
  children,
}: OverlayWindowProps): ReactElement {
  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, which would cover the dialog.
  useLayoutEffect(() => {
    if (Platform.OS !== "web") Keyboard.dismiss();
  }, []);

  // An iOS Modal is a view controller. UIKit refuses to present two siblings, and unmounting a nested
  // pair dismisses only the inner one, which leaves the outer one blocking every touch.
  if (Platform.OS === "ios")
    return <FullWindowOverlay>{children}</FullWindowOverlay>;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
