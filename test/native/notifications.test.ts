import { beforeEach, expect, jest, test } from "@jest/globals";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { deviceNotifications } from "@/services/deviceNotifications";

jest.mock("expo-notifications", (): Partial<typeof Notifications> => ({
  AndroidImportance: { HIGH: 6 } as typeof Notifications.AndroidImportance,
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));
const notifications = jest.mocked(Notifications);
const tapResponse = {} as Notifications.NotificationResponse;

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  const status = permission as Notifications.NotificationPermissionsStatus;
  notifications.getPermissionsAsync.mockResolvedValue(status);
  notifications.requestPermissionsAsync.mockResolvedValue(status);
}

beforeEach(() => {
  jest.clearAllMocks();
});

if (Platform.OS === "android") {
  test("the channel is created before the permission request", async () => {
    setPermission({ granted: false, canAskAgain: true });
    await deviceNotifications.requestPermission();
    const { setNotificationChannelAsync, requestPermissionsAsync } =
      notifications;
    expect(setNotificationChannelAsync).toHaveBeenCalledWith(
      "messages",
      expect.objectContaining({
        importance: Notifications.AndroidImportance.HIGH,
      }),
    );
    expect(
      setNotificationChannelAsync.mock.invocationCallOrder[0],
    ).toBeLessThan(requestPermissionsAsync.mock.invocationCallOrder[0]);
  });
}

test("requestPermission opens the settings when the permission is blocked", async () => {
  setPermission({ granted: false, canAskAgain: false });
  expect(await deviceNotifications.requestPermission()).toBe("denied");
  expect(Linking.openSettings).toHaveBeenCalled();
});

test("show presents the message immediately", async () => {
  setPermission({ granted: true, canAskAgain: true });
  await deviceNotifications.show("Dispatch", "Go to plant B");
  expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    content: { title: "Dispatch", body: "Go to plant B", sound: true },
    trigger: Platform.OS === "android" ? { channelId: "messages" } : null,
  });
});

test("onOpen reports a tap while the app is running", () => {
  const listener = jest.fn();
  deviceNotifications.onOpen(listener);
  const [emitResponse] =
    notifications.addNotificationResponseReceivedListener.mock.calls[0];
  emitResponse(tapResponse);
  expect(listener).toHaveBeenCalledTimes(1);
});

test("onOpen reports and clears the tap that launched the app", () => {
  const listener = jest.fn();
  notifications.getLastNotificationResponse.mockReturnValueOnce(tapResponse);
  deviceNotifications.onOpen(listener);
  expect(listener).toHaveBeenCalledTimes(1);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
