import type {
  NotificationPermission,
  NotificationService,
} from "./notifications";

const listeners = new Set<() => void>();
const showing = new Set<Notification>();

// Safari on an iPhone has no notifications outside an installed web app.
const supported = typeof Notification !== "undefined";

async function getPermission(): Promise<NotificationPermission> {
  if (!supported) return "denied";
  return Notification.permission === "default"
    ? "unasked"
    : Notification.permission;
}

export const deviceNotifications: NotificationService = {
  getPermission,

  async requestPermission() {
    if (supported) await Notification.requestPermission();
    return getPermission();
  },

  async show(title, body) {
    if ((await getPermission()) !== "granted") return;
    const notification = new Notification(title, { body });
    showing.add(notification);
    notification.onclose = () => showing.delete(notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      listeners.forEach((listener) => listener());
    };
  },

  async dismissAll() {
    showing.forEach((notification) => notification.close());
    showing.clear();
  },

  onOpen(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
