import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import { buildUser } from "@/test/builders/accounts";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";
import { START_TIME_MS } from "@/test/support/startTime";

import { pressButton } from "../support/pressButton";
import { advanceTime, openScreen, renderApp, setOnline } from "../support/renderApp";
import { restartOffline } from "../support/restartOffline";
import { CONVERSATION_ID, createChatBackend, listOwnMessages, openThread, sendMessage } from "./chatBackend";

const DENIED_ERROR = new ActionError("permissionDenied", "Injected denial");

async function queueMessageOffline(backend = createChatBackend()) {
  await renderApp(backend);
  await openThread();
  await setOnline(false);
  await sendMessage("See you there");
  return backend;
}

async function openChatsAfterOfflineRestart(backend: FakeBackend) {
  await restartOffline(backend);
  await openScreen("MemberTabs", { screen: "Chats" });
}

describe("chats after a restart with no network", () => {
  it("opens the list and a thread from the cache", async () => {
    const backend = createChatBackend([{ body: "Older" }, { body: "Newer", sentAt: START_TIME_MS }]);
    await renderApp(backend);
    await openThread();
    await openChatsAfterOfflineRestart(backend);

    await pressButton(/^Theo\. Newer/);
    await advanceTime(2000);

    expect(screen.getByRole("button", { name: "Theo: Older" })).toBeOnTheScreen();
  });

  it("shows the last message of a thread that was never opened", async () => {
    const backend = createChatBackend();
    await renderApp(backend);
    await openScreen("MemberTabs", { screen: "Chats" });
    await openChatsAfterOfflineRestart(backend);

    await openThread();

    expect(screen.getByRole("button", { name: "Theo: Ramen on Thursday?" })).toBeOnTheScreen();
    expect(screen.getByText("Earlier messages load when you’re back online.")).toBeOnTheScreen();
  });
});

describe("a message sent offline", () => {
  it("waits in the thread", async () => {
    const backend = await queueMessageOffline();

    expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
    expect(await listOwnMessages(backend)).toEqual([]);
  });

  it("is sent after a restart, with no thread open", async () => {
    const backend = await queueMessageOffline();
    await screen.unmountAsync();

    await renderApp(backend);

    expect(await listOwnMessages(backend)).toMatchObject([{ body: "See you there" }]);
  });

  it("shows once, as sent, if the first acknowledgement after a restart is lost", async () => {
    const backend = await queueMessageOffline();
    const createMessage = jest.fn().mockRejectedValue(DENIED_ERROR);
    createMessage.mockImplementationOnce(async (message) => {
      await backend.createMessage(message);
      throw new ActionError("offline", "Injected lost acknowledgement");
    });
    await screen.unmountAsync();

    await renderApp({ ...backend, createMessage });
    await advanceTime(2000);
    await openThread();

    expect(screen.getAllByText("See you there")).toHaveLength(1);
    expect(screen.queryByText(/^(Not sent|Sending)/)).toBeNull();
  });

  it("fails visibly with its text if the conversation has closed", async () => {
    const backend = createChatBackend();
    jest.spyOn(backend, "createMessage").mockRejectedValue(DENIED_ERROR);
    await queueMessageOffline(backend);
    await act(async () => backend.setDocument("conversations", CONVERSATION_ID, { open: false }));

    await setOnline(true);

    expect(screen.getByText("See you there")).toBeOnTheScreen();
    expect(screen.getByText("Not sent. Tap it for options.")).toBeOnTheScreen();
  });

  it.each([
    ["Send again", 1],
    ["Delete", 0],
  ])("leaves the outbox after a failure with %j", async (buttonName, expectedMessageCount) => {
    const backend = createChatBackend();
    jest.spyOn(backend, "createMessage").mockRejectedValueOnce(DENIED_ERROR);
    await queueMessageOffline(backend);
    await setOnline(true);
    await pressButton("You: See you there");

    await pressButton(buttonName);

    expect(screen.queryByText(/^Not sent/)).toBeNull();
    expect(await listOwnMessages(backend)).toHaveLength(expectedMessageCount);
  });

  it("is wiped from the phone at sign-out", async () => {
    const backend = await queueMessageOffline();

    await act(() => backend.signOut());

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it("is not sent when another member signs in", async () => {
    const backend = createChatBackend();
    backend.setDocument("users", "theo", buildUser("theo"));
    const createMessage = jest.spyOn(backend, "createMessage");
    await queueMessageOffline(backend);

    await act(() => backend.signOut());
    await act(() => backend.signInWithToken("theo"));
    await setOnline(true);

    expect(createMessage).not.toHaveBeenCalled();
  });
});
