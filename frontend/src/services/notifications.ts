export type NotificationPermission = "granted" | "denied" | "unasked";

export interface NotificationService {
  getPermission(): Promise<NotificationPermission>;
  /** Asks, or opens the system's settings when it may no longer ask. */
  requestPermission(): Promise<NotificationPermission>;
  show(title: string, body: string): Promise<void>;
  /** Takes the app's notifications out of the tray. */
  dismissAll(): Promise<void>;
  /** Reports each tap on a notification, until the returned function is called. */
  onOpen(listener: () => void): () => void;
}
