import { createContext, type ReactElement, type ReactNode } from "react";
import { Modal } from "react-native";

export const InOverlay = createContext(false);

interface OverlayProps {
  /** The dialog's name for a screen reader. */
  label: string;
  /** Called by Escape and by Android's back. */
  onClose: () => void;
  children: ReactNode;
}

/** A dialog over the whole window, system bars included. It has no animation, so that iOS can swap one for another. */
export function Overlay({
  label,
  onClose,
  children,
}: OverlayProps): ReactElement {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      aria-label={label}
      onRequestClose={onClose}
    >
      <InOverlay value>{children}</InOverlay>
    </Modal>
  );
}
