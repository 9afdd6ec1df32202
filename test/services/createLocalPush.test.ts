import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { createLocalPush } from "@/services/adapters/createLocalPush";

import { buildNotification } from "../builders/notifications";
import { createFakeBackend } from "../fakes/createFakeBackend";

jest.mock("expo-notifications", () => ({
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  AndroidImportance: { HIGH: "high" },
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn().mockResolvedValue(undefined),
  getLastNotificationResponse: jest.fn(() => null),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const expoNotifications = jest.mocked(Notifications);
const MESSAGE = { id: "notification", userId: "maya", type: "dateConfirmed", targetId: "target" };
const RESPONSE = { notification: { request: { content: { data: MESSAGE } } } } as never;

function registerPush({ granted }: { granted: boolean }, backend = createFakeBackend()) {
  expoNotifications.getPermissionsAsync.mockResolvedValue({ granted, canAskAgain: false } as never);
  const unregister = createLocalPush(backend).register({
    userId: "maya",
    shouldDisplay: () => true,
    onError: console.error,
  });
  return { backend, unregister };
}

describe("createLocalPush", () => {
  it("displays a new notification", async () => {
    registerPush({ granted: true }).backend.setDocument("notifications", "notification", buildNotification());
    await jest.runAllTimersAsync();

    expect(expoNotifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: "notification",
      content: { title: "Your table is confirmed", body: "It’s a date. See the time and place.", data: MESSAGE },
      trigger: { channelId: "updates" },
    });
  });

  it("creates its channel only on Android", () => {
    registerPush({ granted: true });

    const expectedCalls = Platform.OS === "android" ? [["updates", { name: "Updates", importance: "high" }]] : [];
    expect(expoNotifications.setNotificationChannelAsync.mock.calls).toEqual(expectedCalls);
  });

  it("displays nothing when the permission is denied", async () => {
    registerPush({ granted: false }).backend.setDocument("notifications", "notification", buildNotification());
    await jest.runAllTimersAsync();

    expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("does not display a notification that preceded the registration", async () => {
    const backend = createFakeBackend();
    backend.setDocument("notifications", "notification", buildNotification());

    registerPush({ granted: true }, backend);
    await jest.runAllTimersAsync();

    expect(expoNotifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  it("dismisses what is displayed when it is unregistered", () => {
    registerPush({ granted: true }).unregister();

    expect(expoNotifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  });

  it("passes on a tap", () => {
    const listener = jest.fn();
    createLocalPush(createFakeBackend()).onMessage(listener);

    expoNotifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](RESPONSE);

    expect(listener).toHaveBeenCalledWith(MESSAGE);
  });

  it("passes on the tap that launched the app", () => {
    const listener = jest.fn();
    expoNotifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    createLocalPush(createFakeBackend()).onMessage(listener);

    expect(listener).toHaveBeenCalledWith(MESSAGE);
  });

  it("reports a refusal that cannot be asked again as denied", async () => {
    expoNotifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false } as never);

    expect(await createLocalPush(createFakeBackend()).requestPermission()).toBe("denied");
  });
});
