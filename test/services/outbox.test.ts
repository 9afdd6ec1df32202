import AsyncStorage from "@react-native-async-storage/async-storage";

import { ActionError } from "@/domain/ActionError";
import { createOutbox, type Outbox } from "@/services/outbox/createOutbox";
import { createUserStorage } from "@/services/storage/userStorage";

import { createFakeBackend } from "../fakes/createFakeBackend";

const DENIED_ERROR = new ActionError("permissionDenied", "Injected denial");
const OFFLINE_ERROR = new ActionError("offline", "Injected network failure");

/** Each call reads the same storage, as a restart of the app does. */
async function loadOutbox() {
  const backend = createFakeBackend();
  const storage = createUserStorage("maya");
  const createMessage = jest.spyOn(backend, "createMessage");
  const outbox = createOutbox({ backend, storage, crashReporter: { reportError: jest.fn() }, senderId: "maya" });
  await jest.advanceTimersByTimeAsync(0);
  return {
    outbox,
    backend,
    storage,
    createMessage,
    listSentBodies: () => createMessage.mock.calls.map(([{ body }]) => body),
  };
}

async function sendMessages(outbox: Outbox, ...bodies: string[]) {
  await Promise.all(bodies.map((body) => outbox.queueMessage("conversation-1", body)));
  const stopSending = outbox.startSending();
  await jest.advanceTimersByTimeAsync(0);
  return stopSending;
}

describe("createOutbox", () => {
  it("sends in order and removes each delivered entry", async () => {
    const { outbox, listSentBodies } = await loadOutbox();

    await sendMessages(outbox, "First", "Second", "Third");

    expect(listSentBodies()).toEqual(["First", "Second", "Third"]);
    expect(outbox.getEntries()).toEqual([]);
  });

  it("keeps one message in flight", async () => {
    const { outbox, createMessage, listSentBodies } = await loadOutbox();
    createMessage.mockReturnValue(new Promise(() => undefined));
    await sendMessages(outbox, "First");

    await sendMessages(outbox, "Second");

    expect(listSentBodies()).toEqual(["First"]);
  });

  it("does not send a message that it could not store", async () => {
    const { outbox, storage, listSentBodies } = await loadOutbox();
    jest.spyOn(storage, "writeValue").mockRejectedValueOnce(new Error("Injected disk failure"));
    await expect(outbox.queueMessage("conversation-1", "Not stored")).rejects.toThrow("Injected disk failure");

    await sendMessages(outbox, "Stored");

    expect(listSentBodies()).toEqual(["Stored"]);
  });

  it("sends stored entries before new ones after a restart", async () => {
    await (await loadOutbox()).outbox.queueMessage("conversation-1", "Before");
    const { outbox, listSentBodies } = await loadOutbox();

    await sendMessages(outbox, "After");

    expect(listSentBodies()).toEqual(["Before", "After"]);
  });

  it("retries a network failure before it sends the next message", async () => {
    const { outbox, createMessage, listSentBodies } = await loadOutbox();
    createMessage.mockRejectedValueOnce(OFFLINE_ERROR);
    await sendMessages(outbox, "First", "Second");

    await jest.advanceTimersByTimeAsync(2000);

    expect(listSentBodies()).toEqual(["First", "First", "Second"]);
  });

  it("does not retry after it is stopped", async () => {
    const { outbox, createMessage } = await loadOutbox();
    createMessage.mockRejectedValue(OFFLINE_ERROR);
    const stopSending = await sendMessages(outbox, "First");

    stopSending();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(createMessage).toHaveBeenCalledTimes(1);
  });

  it("keeps a refused message as failed and sends the next", async () => {
    const { outbox, createMessage } = await loadOutbox();
    createMessage.mockRejectedValueOnce(DENIED_ERROR);

    await sendMessages(outbox, "Refused", "Accepted");

    expect(outbox.getEntries()).toMatchObject([{ body: "Refused", status: "failed" }]);
  });

  it("keeps a denied message queued if it cannot check whether the message is stored", async () => {
    const { outbox, backend, createMessage } = await loadOutbox();
    createMessage.mockRejectedValue(DENIED_ERROR);
    jest.spyOn(backend, "fetchQuery").mockRejectedValue(OFFLINE_ERROR);

    await sendMessages(outbox, "First");

    expect(outbox.getEntries()).toMatchObject([{ status: "queued" }]);
  });

  it("drops only the malformed stored entries", async () => {
    const { outbox, storage } = await loadOutbox();
    await outbox.queueMessage("conversation-1", "Valid");
    const [validEntry] = outbox.getEntries();
    await storage.writeValue("outbox", [
      null,
      { ...validEntry, id: "../users" },
      { ...validEntry, body: 7 },
      validEntry,
    ]);

    expect((await loadOutbox()).outbox.getEntries()).toEqual([validEntry]);
  });

  it("still sends if the stored value is not JSON", async () => {
    await AsyncStorage.setItem("user/maya/outbox", "{");
    const { outbox, listSentBodies } = await loadOutbox();

    await sendMessages(outbox, "First");

    expect(listSentBodies()).toEqual(["First"]);
  });
});
