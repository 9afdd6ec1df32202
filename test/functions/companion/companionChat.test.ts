import { randomUUID } from "node:crypto";

import { createMember } from "@/test/factories/accounts";
import { sendCompanionMessage } from "@/test/factories/companion";
import { createCompletedDate, createConfirmedDate } from "@/test/factories/dates";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

async function listMessages() {
  return (await listDocuments(server, "companionMessages")).sort((left, right) => left.createdAt - right.createdAt);
}

function getLastPromptContents() {
  return server.languageModel.requests.at(-1)?.messages.map(({ content }) => content) ?? [];
}

describe("sendCompanionMessage", () => {
  const repeatedInput = { clientMessageId: randomUUID(), dateId: null, body: "Hello" };

  it("stores the message and then the reply", async () => {
    const userId = await createMember(server);

    await sendCompanionMessage(server, userId, "Hello");

    expect(await listMessages()).toMatchObject([
      { userId, author: "member", body: "Hello", dateId: null },
      { userId, author: "companion", body: "Hello, Maya. What’s on your mind?", dateId: null },
    ]);
  });

  it("counts no opener use", async () => {
    const userId = await createMember(server);

    await sendCompanionMessage(server, userId, "Hello");

    expect(await getDocument(server, "usage", userId)).toMatchObject({ openers: null });
  });

  it.each([
    ["free", "standard"],
    ["plus", "standard"],
    ["pro", "advanced"],
  ] as const)("gives the %s tier the %s model", async (tier, modelTier) => {
    await sendCompanionMessage(server, await createMember(server, { tier }), "Hello");

    expect(server.languageModel.requests).toMatchObject([{ modelTier }]);
  });

  it("gives an expired Pro plan the standard model", async () => {
    const userId = await createMember(server, { tier: "pro" });
    server.clock.advanceTime({ days: 30 });

    await sendCompanionMessage(server, userId, "Hello");

    expect(server.languageModel.requests).toMatchObject([{ modelTier: "standard" }]);
  });

  it("stores nothing when the model fails", async () => {
    jest.spyOn(server.languageModel, "generateText").mockRejectedValue(new Error("Injected failure"));

    const result = sendCompanionMessage(server, await createMember(server), "Hello");

    await expect(result).rejects.toMatchObject({ reason: "modelUnavailable" });
    expect(await listMessages()).toEqual([]);
  });

  it("makes no model call for a clientMessageId that is already stored", async () => {
    const userId = await createMember(server);
    await runAction(server, userId, "sendCompanionMessage", repeatedInput);

    await runAction(server, userId, "sendCompanionMessage", repeatedInput);

    expect(server.languageModel.requests).toHaveLength(1);
  });

  it("stores one exchange when a retry completes during the first call", async () => {
    const userId = await createMember(server);
    jest.spyOn(server.languageModel, "generateText").mockImplementationOnce(async () => {
      await runAction(server, userId, "sendCompanionMessage", repeatedInput);
      return "A late reply";
    });

    await runAction(server, userId, "sendCompanionMessage", repeatedInput);

    expect(await listMessages()).toHaveLength(2);
  });

  it("sends only the newest 12 messages as history", async () => {
    const userId = await createMember(server);

    for (let messageIndex = 0; messageIndex < 8; messageIndex++) {
      await sendCompanionMessage(server, userId, `Message ${messageIndex}`);
    }

    const history = getLastPromptContents().slice(1, -1);
    expect(history).toHaveLength(12);
    expect(history[0]).toBe("Message 1");
  });

  it("keeps the general conversation out of a date's history", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    await sendCompanionMessage(server, senderId, "A general question");

    await sendCompanionMessage(server, senderId, "I’m nervous", dateId);

    expect(getLastPromptContents()).not.toContain("A general question");
  });

  it("records the other member on a date's messages", async () => {
    const { senderId, recipientId, dateId } = await createConfirmedDate(server);

    await sendCompanionMessage(server, senderId, "I’m nervous", dateId);

    expect(await listMessages()).toMatchObject(Array(2).fill({ dateId, otherUserId: recipientId }));
  });

  it("rejects the date of two other members", async () => {
    const { dateId } = await createConfirmedDate(server);

    const result = sendCompanionMessage(server, await createMember(server), "Who is going?", dateId);

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects a date that has ended", async () => {
    const { senderId, dateId } = await createCompletedDate(server);

    const result = sendCompanionMessage(server, senderId, "I’m nervous", dateId);

    await expect(result).rejects.toMatchObject({ reason: "dateNotLive" });
  });

  it.each([
    ["is blank", "  "],
    ["exceeds 1000 characters", "a".repeat(1001)],
  ])("rejects a body that %s", async (_, body) => {
    const result = sendCompanionMessage(server, await createMember(server), body);

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it.each([
    ["I want to hurt myself", "GB", "call 999"],
    ["Someone is following me", "US", "call 911"],
  ])("answers %j in %s with the emergency number when the model fails", async (body, countryCode, expectedText) => {
    jest.spyOn(server.languageModel, "generateText").mockRejectedValue(new Error("Injected failure"));

    await sendCompanionMessage(server, await createMember(server, { countryCode }), body);

    expect((await listMessages())[1]?.body).toContain(expectedText);
  });
});

describe("clearCompanionChat", () => {
  async function createTwoConversations() {
    const { senderId, dateId } = await createConfirmedDate(server);
    await sendCompanionMessage(server, senderId, "Hello");
    await sendCompanionMessage(server, senderId, "I’m nervous", dateId);
    return { senderId, dateId };
  }

  it("deletes every conversation of the caller for a null dateId", async () => {
    const { senderId } = await createTwoConversations();

    await runAction(server, senderId, "clearCompanionChat", { dateId: null });

    expect(await listMessages()).toEqual([]);
  });

  it("deletes only the conversation about dateId", async () => {
    const { senderId, dateId } = await createTwoConversations();

    await runAction(server, senderId, "clearCompanionChat", { dateId });

    expect(await listMessages()).toMatchObject([{ dateId: null }, { dateId: null }]);
  });

  it("keeps the messages of other members", async () => {
    await sendCompanionMessage(server, await createMember(server), "Hello");

    await runAction(server, await createMember(server), "clearCompanionChat", { dateId: null });

    expect(await listMessages()).toHaveLength(2);
  });
});
