import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { DAY_MS } from "@/domain/time";
import { buildMessage } from "@/test/builders/conversations";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp } from "../support/renderApp";
import {
  addMessage,
  CONVERSATION_ID,
  createChatBackend,
  listOwnMessages,
  openThread,
  sendMessage,
  typeMessage,
} from "./chatBackend";

async function renderChats(backend = createChatBackend()) {
  await renderApp(backend);
  await openScreen("MemberTabs", { screen: "Chats" });
}

async function renderThread(backend = createChatBackend()) {
  await renderApp(backend);
  await openThread();
  return backend;
}

async function leaveThread() {
  await pressButton("Back");
  await advanceTime(1000);
}

async function renderLongThread() {
  const backend = createChatBackend([]);
  for (let index = 0; index < 5000; index++) {
    const message = buildMessage({ id: `old-${index}`, body: `Message ${index}`, sentAt: START_TIME_MS - index });
    backend.setDocument("messages", message.id, message);
  }
  const subscribeToQuery = jest.spyOn(backend, "subscribeToQuery");
  await renderThread(backend);
  return () => subscribeToQuery.mock.calls.flatMap(([spec]) => (spec.collection === "messages" ? [spec.limit] : []));
}

describe("ChatsScreen", () => {
  it("explains when a chat opens if there is none", async () => {
    await renderChats(createMemberBackend());

    expect(screen.getByText("Meet first. Message after.")).toBeOnTheScreen();
  });

  it("marks an unread conversation in the list and on the tab", async () => {
    await renderChats();

    expect(screen.getByRole("button", { name: "Theo, unread. Ramen on Thursday?. 11:00" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Chats, 1 new" })).toBeOnTheScreen();
  });

  it.each([
    ["You’ve met. Say hello", []],
    ["You: Hello", [{ senderId: "maya", body: "Hello" }]],
    ["Theo unsent a message", [{ body: "", unsent: true }]],
  ])("shows the preview %j", async (expectedPreview, messages) => {
    await renderChats(createChatBackend(messages));

    expect(screen.getByText(expectedPreview)).toBeOnTheScreen();
  });

  it("does not count an unread conversation on the tab once it has closed", async () => {
    await renderChats(createChatBackend([{}], { open: false }));

    expect(screen.getByRole("tab", { name: "Chats" })).toHaveAccessibleName("Chats");
  });

  it("clears the unread mark once the thread has been opened", async () => {
    await renderChats();
    await openThread();

    await leaveThread();

    expect(screen.getByRole("tab", { name: "Chats" })).toHaveAccessibleName("Chats");
    expect(screen.queryByRole("button", { name: /unread/ })).toBeNull();
  });
});

describe("ChatThreadScreen", () => {
  it("starts with where and when the two met", async () => {
    await renderThread();

    expect(screen.getByText("You met Theo")).toBeOnTheScreen();
    expect(screen.getByText(/^Marlowe’s · Tuesday,? 12 January$/)).toBeOnTheScreen();
  });

  it("shows one separator for each day", async () => {
    await renderThread(createChatBackend([{ sentAt: START_TIME_MS - DAY_MS }, {}, { sentAt: START_TIME_MS }]));

    expect(screen.getAllByRole("heading", { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
  });

  it("shows markup as text", async () => {
    await renderThread();

    await sendMessage("<b>x</b>");

    expect(screen.getByText("<b>x</b>")).toBeOnTheScreen();
  });

  it("sends emoji at the length limit", async () => {
    const backend = await renderThread();

    await sendMessage("😀".repeat(1000));

    expect(await listOwnMessages(backend)).toMatchObject([{ body: "😀".repeat(1000) }]);
  });

  it("refuses a message over the length limit", async () => {
    await renderThread();

    await typeMessage(`${"😀".repeat(1000)}a`);

    expect(screen.getByText("Too long to send: 2001 of 2000 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("keeps a draft after the thread is left", async () => {
    await renderThread();
    await typeMessage("Draft text");
    await leaveThread();

    await openThread();

    expect(screen.getByDisplayValue("Draft text")).toBeOnTheScreen();
  });

  it("erases the body of an unsent message", async () => {
    const backend = await renderThread(createChatBackend([{ senderId: "maya", body: "Hello" }]));
    await pressButton("You: Hello");

    await pressButton("Unsend");

    expect(await listOwnMessages(backend)).toMatchObject([{ body: "", unsent: true }]);
  });

  it("reports the sender of a received message", async () => {
    await renderThread();
    await pressButton("Theo: Ramen on Thursday?");

    await pressButton("Report");

    expect(getCurrentRoute()).toMatchObject({ name: "Report", params: { userId: "theo" } });
  });

  it("opens the other member's profile with original photos", async () => {
    await renderThread();

    await pressButton("Theo’s profile");

    expect(getCurrentRoute()).toMatchObject({ name: "MemberProfile", params: { userId: "theo", showsOriginal: true } });
  });

  it("marks the conversation's notification read", async () => {
    const backend = createChatBackend();
    const notification = { id: "n1", userId: "maya", targetId: CONVERSATION_ID, isRead: false, createdAt: 0 };
    backend.setDocument("notifications", "n1", { ...notification, type: "messageReceived" });

    await renderThread(backend);

    expect(await backend.fetchQuery({ collection: "notifications", filters: [], limit: 1 })).toMatchObject([
      { isRead: true },
    ]);
  });

  it("leaves a message unread while another screen covers the thread", async () => {
    const backend = await renderThread(createChatBackend([]));
    await openScreen("Settings");

    await act(async () => addMessage(backend));

    expect(await backend.fetchQuery({ collection: "readMarkers", filters: [], limit: 1 })).toMatchObject([
      { isUnread: true },
    ]);
  });

  it("keeps Safety and removes the composer in a closed chat", async () => {
    await renderThread(createChatBackend([{}], { open: false }));

    expect(screen.getByRole("button", { name: "Safety" })).toBeOnTheScreen();
    expect(screen.queryByLabelText("Message Theo")).toBeNull();
  });

  it("shows no name for an erased member", async () => {
    await renderThread(
      createChatBackend([], { open: false, memberIds: ["maya", "erased"], firstNames: { maya: "Maya" } }),
    );

    expect(screen.getByText("You met a former member")).toBeOnTheScreen();
  });

  it("shows the last message below a skeleton while the thread loads", async () => {
    const backend = createChatBackend();
    backend.setReadFault("messages", "pending");

    await renderThread(backend);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
    expect(screen.getByText("Ramen on Thursday?")).toBeOnTheScreen();
  });

  it("loads the thread on a retry after a failure", async () => {
    const backend = createChatBackend();
    backend.setReadFault("messages", "internal");
    await renderThread(backend);
    backend.setReadFault("messages", null);

    await pressButton("Load earlier messages");

    expect(screen.getByText("You met Theo")).toBeOnTheScreen();
  });

  it("reads one page of a thread of 5,000 messages", async () => {
    const listQueryLimits = await renderLongThread();

    expect(listQueryLimits()).toEqual([50]);
  });

  it("adds a page when the oldest loaded message is reached", async () => {
    const listQueryLimits = await renderLongThread();

    await fireEventAsync(screen.getByText("Message 0"), "endReached");

    expect(listQueryLimits()).toEqual([50, 100]);
  });
});
