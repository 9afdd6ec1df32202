import { randomUUID } from "node:crypto";

import { logger } from "firebase-functions";

import { getOpenerSetId } from "@/domain/models/companion";
import { MINUTE_MS } from "@/domain/time";
import { createMember } from "@/test/factories/accounts";
import { draftOpeners } from "@/test/factories/companion";
import { createConfirmedDate } from "@/test/factories/dates";
import { getDocument, listDocuments } from "@/test/support/documents";
import { listOutcomes } from "@/test/support/listOutcomes";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

async function getOpeners(userId: string, dateId: string) {
  return (await getDocument(server, "openers", getOpenerSetId(dateId, userId))).openers;
}

beforeEach(() => {
  jest.spyOn(logger, "error").mockReturnValue();
});

describe("draftOpeners", () => {
  it("stores three openers about the other member", async () => {
    const { senderId, recipientId, dateId } = await createConfirmedDate(server);

    await draftOpeners(server, senderId, dateId);

    expect(await listDocuments(server, "openers")).toMatchObject([
      { userId: senderId, otherUserId: recipientId, openers: Array(3).fill(expect.any(String)) },
    ]);
  });

  it("converts the reservation to one counted use", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);

    await draftOpeners(server, senderId, dateId);

    expect(await getDocument(server, "usage", senderId)).toMatchObject({
      openers: { count: 1 },
      openerReservations: [],
    });
  });

  it("replaces every opener on regeneration", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    await draftOpeners(server, senderId, dateId);
    const firstOpeners = await getOpeners(senderId, dateId);

    await draftOpeners(server, senderId, dateId);

    expect(new Set([...firstOpeners, ...(await getOpeners(senderId, dateId))]).size).toBe(6);
  });

  it("counts a repeated draftId once", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    const input = { dateId, draftId: randomUUID() };
    await runAction(server, senderId, "draftOpeners", input);

    await runAction(server, senderId, "draftOpeners", input);

    expect(await getDocument(server, "usage", senderId)).toMatchObject({ openers: { count: 1 } });
  });

  it.each([
    ["free", 3],
    ["plus", 5],
  ] as const)("refuses the %s tier after %i uses, with no further model call", async (tier, limit) => {
    const { senderId, dateId } = await createConfirmedDate(server, { senderId: await createMember(server, { tier }) });
    await draftOpeners(server, senderId, dateId, limit);

    const result = draftOpeners(server, senderId, dateId);

    await expect(result).rejects.toMatchObject({ reason: "quotaExceeded", details: { quota: { limit } } });
    expect(server.languageModel.requests).toHaveLength(limit);
  });

  it("gives the pro tier the advanced model beyond the Plus limit", async () => {
    const senderId = await createMember(server, { tier: "pro" });
    const { dateId } = await createConfirmedDate(server, { senderId });

    await draftOpeners(server, senderId, dateId, 6);

    expect(server.languageModel.requests).toMatchObject(Array(6).fill({ modelTier: "advanced" }));
  });

  it("resets the count at local midnight", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    await draftOpeners(server, senderId, dateId, 3);
    server.clock.setTime("2027-01-15T00:00:00Z");

    await draftOpeners(server, senderId, dateId);

    expect(await getDocument(server, "usage", senderId)).toMatchObject({ openers: { count: 1 } });
  });

  it("makes exactly one model call for 10 parallel calls with one use left", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    await draftOpeners(server, senderId, dateId, 2);
    const generateText = jest.spyOn(server.languageModel, "generateText");

    const outcomes = await listOutcomes(Array.from({ length: 10 }, () => draftOpeners(server, senderId, dateId)));

    expect(generateText).toHaveBeenCalledTimes(1);
    expect(outcomes).toEqual(["fulfilled", ...Array(9).fill("quotaExceeded")]);
  });

  it("accepts JSON inside a code fence", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    jest.spyOn(server.languageModel, "generateText").mockResolvedValue('```json\n{"openers": ["A?", "B?", "C?"]}\n```');

    await draftOpeners(server, senderId, dateId);

    expect(await getOpeners(senderId, dateId)).toEqual(["A?", "B?", "C?"]);
  });

  it.each([
    ["no JSON", "Here are some ideas"],
    ["two openers", '{"openers": ["A?", "B?"]}'],
    ["a repeated opener", '{"openers": ["A?", "A?", "B?"]}'],
    ["an opener that is not a string", '{"openers": ["A?", "B?", {"text": "C?"}]}'],
  ])("releases the use when the output has %s", async (_, output) => {
    const { senderId, dateId } = await createConfirmedDate(server);
    jest.spyOn(server.languageModel, "generateText").mockResolvedValue(output);

    await expect(draftOpeners(server, senderId, dateId)).rejects.toMatchObject({ reason: "modelUnavailable" });

    expect(await getDocument(server, "usage", senderId)).toMatchObject({ openers: null, openerReservations: [] });
  });

  it("stores nothing once its reservation has expired after 2 minutes", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);
    jest.spyOn(server.languageModel, "generateText").mockImplementation(async () => {
      server.clock.advanceTime({ minutes: 2 });
      return '{"openers": ["A?", "B?", "C?"]}';
    });

    await expect(draftOpeners(server, senderId, dateId)).rejects.toMatchObject({ reason: "timeout" });

    expect(await listDocuments(server, "openers")).toEqual([]);
  });

  it("rejects the date of two other members", async () => {
    const { dateId } = await createConfirmedDate(server);

    const result = draftOpeners(server, await createMember(server), dateId);

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("draftOpeners while another call holds the last use", () => {
  async function reserveLastUse() {
    const { senderId, dateId } = await createConfirmedDate(server);
    await draftOpeners(server, senderId, dateId, 2);
    const reservation = { id: randomUUID(), expiresAt: server.clock.getCurrentTimeMs() + 2 * MINUTE_MS };
    await server
      .getCollection("usage")
      .doc(senderId)
      .update({ openerReservations: [reservation] });
    return { senderId, dateId, draftId: reservation.id };
  }

  it("rejects a retry of that call", async () => {
    const { senderId, dateId, draftId } = await reserveLastUse();

    const result = runAction(server, senderId, "draftOpeners", { dateId, draftId });

    await expect(result).rejects.toMatchObject({ reason: "draftInProgress" });
  });

  it("frees the use when the reservation expires", async () => {
    const { senderId, dateId } = await reserveLastUse();
    server.clock.advanceTime({ minutes: 2 });

    await draftOpeners(server, senderId, dateId);

    expect(await getDocument(server, "usage", senderId)).toMatchObject({
      openers: { count: 3 },
      openerReservations: [],
    });
  });
});
