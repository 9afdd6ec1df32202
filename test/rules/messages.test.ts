import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from "firebase/firestore";

import { MAX_MESSAGE_LENGTH } from "@/domain/chat";

import { buildMessage } from "../builders/conversations";
import { createConversation } from "../factories/messages";
import { setUpTestServer } from "../support/setUpTestServer";
import { setUpRulesClients } from "./setUpRulesClients";

const server = setUpTestServer();
const connectAsUser = setUpRulesClients(server.projectId);
const UNSENT_FIELDS = { body: "", unsent: true };

const getMessageRef = (userId: string | null) => doc(connectAsUser(userId), "messages/message-1");
const closeConversation = () => server.getCollection("conversations").doc("conversation-1").update({ open: false });

function sendMessage(userId: string | null, overrides: object = {}) {
  return setDoc(getMessageRef(userId), {
    ...buildMessage(),
    senderId: userId,
    sentAt: serverTimestamp(),
    ...overrides,
  });
}

function listMessages(userId: string) {
  return getDocs(query(collection(connectAsUser(userId), "messages"), where("conversationId", "==", "conversation-1")));
}

beforeEach(() => createConversation(server));

describe("sending a message", () => {
  it("allows a member of the conversation and nobody else", async () => {
    await assertFails(sendMessage("outsider"));
    await assertFails(sendMessage(null));
    await assertSucceeds(sendMessage("maya"));
  });

  it("denies a closed conversation", async () => {
    await closeConversation();

    await assertFails(sendMessage("maya"));
  });

  it("denies a suspended member", async () => {
    await server.getCollection("users").doc("maya").update({ status: "suspended" });

    await assertFails(sendMessage("maya"));
  });

  it.each([
    ["another member as the sender", { senderId: "theo" }],
    ["a conversation that does not exist", { conversationId: "missing" }],
    ["a client's timestamp", { sentAt: new Date(0) }],
    ["an empty body", { body: "" }],
    ["an id other than the document's", { id: "message-2" }],
    ["an extra field", { imageUrl: "https://example.com/photo.jpg" }],
  ])("denies %s", async (_description, overrides) => {
    await assertFails(sendMessage("maya", overrides));
  });

  it.each(["a", "李", "😀", "👍🏽"])("has the app's length limit for a body of %s", async (character) => {
    const body = character.repeat(MAX_MESSAGE_LENGTH / character.length);

    await assertFails(sendMessage("maya", { body: `${body}a` }));
    await assertSucceeds(sendMessage("maya", { body }));
  });

  it("denies the resend of a stored message", async () => {
    await assertSucceeds(sendMessage("maya"));
    await assertFails(sendMessage("maya"));
  });
});

describe("changing a message", () => {
  beforeEach(() => sendMessage("maya"));

  it("allows only the sender to unsend", async () => {
    await assertFails(updateDoc(getMessageRef("theo"), UNSENT_FIELDS));
    await assertSucceeds(updateDoc(getMessageRef("maya"), UNSENT_FIELDS));
  });

  it("allows an unsend in a closed conversation", async () => {
    await closeConversation();

    await assertSucceeds(updateDoc(getMessageRef("maya"), UNSENT_FIELDS));
  });

  it("denies an unsend that keeps the body", async () => {
    await assertFails(updateDoc(getMessageRef("maya"), { unsent: true }));
  });

  it("denies an edit", async () => {
    await assertFails(updateDoc(getMessageRef("maya"), { body: "Edited" }));
  });

  it("denies undoing an unsend", async () => {
    await updateDoc(getMessageRef("maya"), UNSENT_FIELDS);

    await assertFails(updateDoc(getMessageRef("maya"), { unsent: false }));
    await assertFails(sendMessage("maya"));
  });

  it("denies a deletion", async () => {
    await assertFails(deleteDoc(getMessageRef("maya")));
  });
});

describe("reading messages", () => {
  it("allows a member of the conversation and nobody else", async () => {
    await assertSucceeds(listMessages("theo"));
    await assertFails(listMessages("outsider"));
  });

  it("allows a member of a closed conversation", async () => {
    await closeConversation();

    await assertSucceeds(listMessages("theo"));
  });
});

describe("conversations", () => {
  it("denies a member reopening one", async () => {
    await closeConversation();

    await assertFails(updateDoc(doc(connectAsUser("maya"), "conversations/conversation-1"), { open: true }));
  });
});
