import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import type {
  NotificationPermission,
  NotificationService,
} from "./notifications";

const channelId = "messages";

// With the app in front its own toast shows the message, so the system only sounds and lists it.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later show no permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: "Messages from dispatch",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return "granted";
  return canAskAgain ? "unasked" : "denied";
}

async function getPermission(): Promise<NotificationPermission> {
  return permissionOf(await Notifications.getPermissionsAsync());
}

export const deviceNotifications: NotificationService = {
  getPermission,

  async requestPermission() {
    await createChannel();
    if ((await getPermission()) !== "denied")
      return permissionOf(await Notifications.requestPermissionsAsync());
    await Linking.openSettings();
    return "denied";
  },

  async show(title, body) {
    if ((await getPermission()) !== "granted") return;
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: Platform.OS === "android" ? { channelId } : null,
    });
  },

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onOpen(listener) {
    function open(): void {
      Notifications.clearLastNotificationResponse();
      listener();
    }
    const subscription =
      Notifications.addNotificationResponseReceivedListener(open);
    // The tap that started the app came before anything could listen.
    if (Notifications.getLastNotificationResponse()) open();
    return () => subscription.remove();
  },
};
