import { handleMessageWrite } from "@/functions/src/chat/handleMessageWrite";
import { createConversation, createMessage, storeMessage } from "@/test/factories/messages";
import { getDocument, listDocuments } from "@/test/support/documents";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const CONVERSATION_ID = "conversation-1";
const NOTIFICATION_ID = "messages_conversation-1_0";

const getConversation = () => getDocument(server, "conversations", CONVERSATION_ID);
const markNotificationRead = () => server.getCollection("notifications").doc(NOTIFICATION_ID).update({ isRead: true });

beforeEach(() => createConversation(server));

describe("handleMessageWrite: preview", () => {
  it("copies the message into the conversation", async () => {
    const id = await createMessage(server, CONVERSATION_ID, "theo", "Hello");

    expect(await getConversation()).toMatchObject({
      lastMessage: { id, senderId: "theo", body: "Hello", sentAt: START_TIME_MS, unsent: false },
      lastActivityAt: START_TIME_MS,
    });
  });

  it("keeps the newest message if an older trigger runs last", async () => {
    const olderMessageId = await storeMessage(server, CONVERSATION_ID, "theo", "Older");
    server.clock.advanceTime({ seconds: 1 });
    await createMessage(server, CONVERSATION_ID, "theo", "Newer");

    await handleMessageWrite(server, olderMessageId);

    expect((await getConversation()).lastMessage?.body).toBe("Newer");
  });

  it("erases the body after an unsend", async () => {
    const messageId = await createMessage(server, CONVERSATION_ID, "theo", "Hello");
    await server.getCollection("messages").doc(messageId).update({ body: "", unsent: true });

    await handleMessageWrite(server, messageId);

    expect((await getConversation()).lastMessage).toMatchObject({ body: "", unsent: true });
  });

  it("removes a message that was deleted", async () => {
    const messageId = await createMessage(server, CONVERSATION_ID, "theo", "Hello");
    await server.getCollection("messages").doc(messageId).delete();

    await handleMessageWrite(server, messageId);

    expect((await getConversation()).lastMessage).toBeNull();
  });

  it("does not recreate a deleted conversation", async () => {
    await server.getCollection("conversations").doc(CONVERSATION_ID).delete();

    await createMessage(server, CONVERSATION_ID, "theo", "Hello");

    expect(await listDocuments(server, "conversations")).toEqual([]);
  });
});

describe("handleMessageWrite: notification", () => {
  it("keeps one unread notification for several messages, with no user id in its id", async () => {
    await createMessage(server, CONVERSATION_ID, "theo", "First");
    server.clock.advanceTime({ seconds: 1 });
    await createMessage(server, CONVERSATION_ID, "theo", "Second");

    expect(await listDocuments(server, "notifications")).toMatchObject([
      { id: NOTIFICATION_ID, userId: "maya", type: "messageReceived", targetId: CONVERSATION_ID, isRead: false },
    ]);
  });

  it("does not notify again for a repeated trigger", async () => {
    const messageId = await createMessage(server, CONVERSATION_ID, "theo", "Hello");
    await markNotificationRead();

    await handleMessageWrite(server, messageId);

    expect(await listDocuments(server, "notifications")).toMatchObject([{ isRead: true }]);
  });

  it("notifies again for a newer message", async () => {
    await createMessage(server, CONVERSATION_ID, "theo", "First");
    await markNotificationRead();
    server.clock.advanceTime({ seconds: 1 });

    await createMessage(server, CONVERSATION_ID, "theo", "Second");

    expect(await listDocuments(server, "notifications")).toMatchObject([{ isRead: false }]);
  });

  it.each([
    ["the recipient has read the message", "readMarkers/conversation-1_maya", { readAt: START_TIME_MS }],
    ["the recipient has requested deletion", "users/maya", { status: "deleting" }],
    ["the conversation has closed", "conversations/conversation-1", { open: false }],
  ])("does not notify if %s", async (_description, path, fields) => {
    await server.firestore.doc(path).set(fields, { merge: true });

    await createMessage(server, CONVERSATION_ID, "theo", "Hello");

    expect(await listDocuments(server, "notifications")).toEqual([]);
  });
});

describe("handleMessageWrite: read marker", () => {
  const MARKER_ID = "conversation-1_maya";

  it("marks the conversation unread for the recipient only", async () => {
    await createMessage(server, CONVERSATION_ID, "theo", "Hello");

    expect(await listDocuments(server, "readMarkers")).toEqual([
      { userId: "maya", conversationId: CONVERSATION_ID, isUnread: true },
    ]);
  });

  it("does not mark a message unread if the recipient read it before the trigger ran", async () => {
    await server.firestore.doc(`readMarkers/${MARKER_ID}`).set({ readAt: START_TIME_MS, isUnread: false });

    await createMessage(server, CONVERSATION_ID, "theo", "Hello");

    expect(await getDocument(server, "readMarkers", MARKER_ID)).toMatchObject({ isUnread: false });
  });
});
