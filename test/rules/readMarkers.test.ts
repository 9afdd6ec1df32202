import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, doc, getDoc, getDocs, query, setDoc, where } from "firebase/firestore";

import { createConversation } from "../factories/messages";
import { setUpTestServer } from "../support/setUpTestServer";
import { setUpRulesClients } from "./setUpRulesClients";

const server = setUpTestServer();
const connectAsUser = setUpRulesClients(server.projectId);

function getMarkerRef(callerId: string, ownerId: string) {
  return doc(connectAsUser(callerId), `readMarkers/conversation-1_${ownerId}`);
}

function saveMarker(callerId: string, ownerId: string, overrides: object = {}) {
  const marker = { userId: ownerId, conversationId: "conversation-1", readAt: 1000.5, ...overrides };
  return setDoc(getMarkerRef(callerId, ownerId), marker);
}

function listMarkers(callerId: string, ownerId: string) {
  return getDocs(query(collection(connectAsUser(callerId), "readMarkers"), where("userId", "==", ownerId)));
}

beforeEach(() => createConversation(server));

describe("readMarkers", () => {
  it("allows only the owner to write a marker", async () => {
    await assertSucceeds(saveMarker("maya", "maya"));
    await assertFails(saveMarker("theo", "maya"));
  });

  it("allows the owner to clear isUnread", async () => {
    await assertSucceeds(saveMarker("maya", "maya", { isUnread: false }));
  });

  it("denies a marker under another member's id", async () => {
    await assertFails(saveMarker("theo", "maya", { userId: "theo" }));
  });

  it("denies a marker for another pair's conversation", async () => {
    await assertFails(saveMarker("outsider", "outsider"));
  });

  it.each([{ readAt: "now" }, { note: "text" }, { isUnread: true }])("denies a marker with %j", async (overrides) => {
    await assertFails(saveMarker("maya", "maya", overrides));
  });

  it("allows only the owner to get a marker, even before it exists", async () => {
    await assertSucceeds(getDoc(getMarkerRef("maya", "maya")));
    await assertFails(getDoc(getMarkerRef("theo", "maya")));
  });

  it("allows only the owner to list markers", async () => {
    await assertSucceeds(listMarkers("maya", "maya"));
    await assertFails(listMarkers("theo", "maya"));
  });
});
