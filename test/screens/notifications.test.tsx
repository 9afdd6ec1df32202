import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { createFakePush } from "@/dev/fakes/createFakePush";
import type { UserNotification } from "@/domain/models/notification";
import { buildDateRequest } from "@/test/builders/dates";
import { buildNotification } from "@/test/builders/notifications";

import { createMemberBackend, createVenueBackend } from "./support/backends";
import { pressButton } from "./support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp } from "./support/renderApp";

async function renderWithPush(backend = createMemberBackend()) {
  const push = createFakePush(backend);
  await renderApp(backend, { push });

  async function receiveNotification(overrides: Partial<UserNotification> = {}) {
    const notification = buildNotification(overrides);
    await act(async () => backend.setDocument("notifications", notification.id, notification));
    return notification;
  }

  async function receiveAndTapPush(overrides: Partial<UserNotification>) {
    const notification = await receiveNotification(overrides);
    await act(async () => push.tapMessage(notification));
    await advanceTime(1000);
  }

  return { backend, push, receiveNotification, receiveAndTapPush };
}

function createUnreadBackend(notificationCount: number) {
  const backend = createMemberBackend();
  for (let index = 0; index < notificationCount; index++) {
    const notification = buildNotification({ id: `notification-${index}` });
    backend.setDocument("notifications", notification.id, notification);
  }
  return backend;
}

describe("NotificationsScreen", () => {
  it("says when there are none", async () => {
    await renderWithPush();

    await openScreen("Notifications");

    expect(screen.getByText("All quiet")).toBeOnTheScreen();
  });

  it("badges the header with the unread count", async () => {
    const { receiveNotification } = await renderWithPush();

    await receiveNotification();

    expect(screen.getByRole("button", { name: "Notifications, 1 new" })).toBeOnTheScreen();
  });

  it("badges more than 3 unread notifications as 3+", async () => {
    await renderWithPush(createUnreadBackend(4));

    expect(screen.getByRole("button", { name: "Notifications, 3+ new" })).toBeOnTheScreen();
  });

  it("marks more notifications read than the badge counts", async () => {
    const { backend } = await renderWithPush(createUnreadBackend(9));

    await openScreen("Notifications");

    expect(
      await backend.fetchQuery({ collection: "notifications", filters: [["isRead", "==", false]], limit: 1 }),
    ).toEqual([]);
  });

  it("marks notifications read and keeps them labelled as new", async () => {
    const { backend, receiveNotification } = await renderWithPush();
    await receiveNotification();

    await openScreen("Notifications");

    expect(await backend.fetchQuery({ collection: "notifications", filters: [], limit: 1 })).toMatchObject([
      { isRead: true },
    ]);
    expect(screen.getByText("New · Today · 12:00")).toBeOnTheScreen();
  });

  it("stops offering alerts once they are allowed", async () => {
    await renderWithPush();
    await openScreen("Notifications");

    await fireEventAsync.press(screen.getByText("Turn on alerts"));

    expect(screen.queryByText("Turn on alerts")).toBeNull();
  });

  it("points to the phone's settings when alerts are denied", async () => {
    const { push } = await renderWithPush();
    jest.spyOn(push, "getPermission").mockResolvedValue("denied");

    await openScreen("Notifications");

    expect(screen.getByText("Alerts are off in your phone’s settings")).toBeOnTheScreen();
  });
});

describe("PushPermissionPrompt", () => {
  async function openSentRequest(permission: "undetermined" | "denied") {
    const { backend, push } = await renderWithPush();
    jest.spyOn(push, "getPermission").mockResolvedValue(permission);
    const request = buildDateRequest({ fromUser: "maya", toUser: "theo", memberIds: ["maya", "theo"] });
    await act(async () => backend.setDocument("dateRequests", request.id, request));
    await openScreen("RequestDetail", { requestId: request.id });
    return push;
  }

  it("requests the permission for a member who waits for an answer", async () => {
    const requestPermission = jest.spyOn(await openSentRequest("undetermined"), "requestPermission");

    await pressButton(/^Alert me/);

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it("does not ask again after a denial", async () => {
    await openSentRequest("denied");

    expect(screen.queryByText(/^Alert me/)).toBeNull();
  });
});

describe("PushListener", () => {
  it.each([
    ["requestReceived", "RequestDetail"],
    ["dateConfirmed", "DateDetail"],
    ["orderServed", "TableMenu"],
    ["messageReceived", "ChatThread"],
  ] as const)("opens a member's %s push on %s", async (type, routeName) => {
    const { receiveAndTapPush } = await renderWithPush();

    await receiveAndTapPush({ type });

    expect(getCurrentRoute()?.name).toBe(routeName);
  });

  it.each([
    ["bookingRequested", "Bookings"],
    ["orderReceived", "Orders"],
    ["reviewRejected", "VenueListing"],
  ] as const)("opens a venue's %s push on %s", async (type, routeName) => {
    const { receiveAndTapPush } = await renderWithPush(createVenueBackend());
    await openScreen("Settings");

    await receiveAndTapPush({ type });

    expect(getCurrentRoute()?.name).toBe(routeName);
  });

  it("opens the push that launched the app", async () => {
    const backend = createMemberBackend();
    const push = createFakePush(backend);
    jest.spyOn(push, "onMessage").mockImplementationOnce((listener) => {
      listener(buildNotification({ type: "dateConfirmed" }));
      return jest.fn();
    });

    await renderApp(backend, { push });
    await advanceTime(1000);

    expect(getCurrentRoute()?.name).toBe("DateDetail");
  });

  it("does not open a second copy of the current screen", async () => {
    const { receiveAndTapPush } = await renderWithPush();
    await openScreen("DateDetail", { dateId: "target" });
    const routeKey = getCurrentRoute()?.key;

    await receiveAndTapPush({ type: "dateConfirmed" });

    expect(getCurrentRoute()?.key).toBe(routeKey);
  });

  it("ignores a tap on another user's push", async () => {
    const { receiveAndTapPush } = await renderWithPush();

    await receiveAndTapPush({ userId: "theo" });

    expect(getCurrentRoute()?.name).toBe("Today");
  });

  it("displays no push for the thread that is open", async () => {
    const { push, receiveNotification } = await renderWithPush();
    await openScreen("ChatThread", { conversationId: "target" });

    await receiveNotification({ type: "messageReceived" });

    expect(push.listDisplayedMessages()).toEqual([]);
  });

  it("removes displayed pushes at sign-out", async () => {
    const { backend, push, receiveNotification } = await renderWithPush();
    await receiveNotification();
    expect(push.listDisplayedMessages()).toHaveLength(1);

    await act(() => backend.signOut());

    expect(push.listDisplayedMessages()).toEqual([]);
  });
});
