import { logger } from "firebase-functions";

import { DAY_MS, HOUR_MS } from "@/domain/time";
import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { createCheckedInDate, createConfirmedDate, createHeldDate, createPendingRequest } from "@/test/factories/dates";
import { createMenuItem, placeOrder } from "@/test/factories/orders";
import { deleteNotifications } from "@/test/support/bookingState";
import { listDocuments } from "@/test/support/documents";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

import { failTransactionsAfter } from "./failTransactionsAfter";

const server = setUpTestServer();
const DUE_AT = START_TIME_MS + 3 * DAY_MS;

/** What one successful run makes of the items of `createDueItems`. */
const EXPECTED_OUTCOME = {
  dates: ["cancelled", "cancelled", "completed", "confirmed", "noShow"],
  requests: ["accepted", "accepted", "accepted", "accepted", "cancelled", "expired"],
  charges: ["refunded"],
  conversationCount: 1,
  notifications: [
    ...["bookingCancelled", "bookingExpired", "dateCancelled", "dateCompleted", "dateCompleted", "dateNoShow"],
    ...["dateNoShow", "dateReminder", "dateReminder", "holdExpired", "holdExpired", "orderRefunded", "requestExpired"],
  ],
  mailCount: 7,
};

/** The vendor charges the card, and its response is lost. */
async function createCheckedInDateWithUnconfirmedOrder(): Promise<void> {
  const { senderId, dateId, venue } = await createCheckedInDate(server, { startAt: DUE_AT - 2 * HOUR_MS });
  const { createCharge } = server.payments;
  jest.spyOn(server.payments, "createCharge").mockImplementationOnce(async (request) => {
    await createCharge(request);
    throw new Error("ECONNRESET");
  });
  const payment = placeOrder(server, senderId, dateId, [[await createMenuItem(server, venue), 1]]);
  await expect(payment).rejects.toMatchObject({ reason: "paymentUnconfirmed" });
}

/** Creates one due item of each kind: a request, a hold, a no-show, a reminder, a suspension, a completion and an order. */
async function createDueItems(): Promise<void> {
  const [{ senderId: suspendedId }] = await Promise.all([
    createConfirmedDate(server, { startAt: DUE_AT + DAY_MS }),
    createPendingRequest(server),
    createHeldDate(server, { startAt: DUE_AT + DAY_MS }),
    createConfirmedDate(server, { startAt: DUE_AT - HOUR_MS }),
    createConfirmedDate(server, { startAt: DUE_AT + HOUR_MS }),
  ]);
  await createCheckedInDateWithUnconfirmedOrder();
  await server.getCollection("users").doc(suspendedId).update({ status: "suspended", statusEffectsDueAt: DUE_AT });
  await deleteNotifications(server);
  server.clock.setTime(DUE_AT);
}

async function readOutcome() {
  return {
    dates: (await listDocuments(server, "dates")).map(({ status }) => status).sort(),
    requests: (await listDocuments(server, "dateRequests")).map(({ status }) => status).sort(),
    charges: (await listDocuments(server, "orders")).map(({ id }) => server.payments.getCharge(id)?.status),
    conversationCount: (await listDocuments(server, "conversations")).length,
    notifications: (await listDocuments(server, "notifications")).map(({ type }) => type).sort(),
    mailCount: server.mailSender.sentMails.length,
  };
}

beforeEach(async () => {
  jest.spyOn(logger, "error").mockImplementation();
  await createDueItems();
});

describe("processDeadlines with one due item of each kind", () => {
  it("processes each item once when two runs overlap", async () => {
    await Promise.all([processDeadlines(server), processDeadlines(server)]);

    expect(await readOutcome()).toEqual(EXPECTED_OUTCOME);
    expect(await processDeadlines(server)).toEqual({ processedCount: 0, failedCount: 0 });
  });

  it("processes each item once over runs that are interrupted one transaction later each time", async () => {
    let runCount = 0;
    for (let isFinished = false; !isFinished; runCount++) {
      const spy = failTransactionsAfter(server.firestore, runCount);
      isFinished = (await processDeadlines(server)).failedCount === 0;
      spy.mockRestore();
    }

    expect(runCount).toBeGreaterThan(5);
    expect(await readOutcome()).toEqual(EXPECTED_OUTCOME);
  });

  it("processes the other items when one always fails", async () => {
    const corruptDateRef = server.firestore.doc("dates/corrupt");
    await corruptDateRef.set({ status: "held", holdExpiresAt: 0, deadlineAt: 0 });

    const { failedCount } = await processDeadlines(server);

    await corruptDateRef.delete();
    expect(failedCount).toBe(1);
    expect(await readOutcome()).toEqual(EXPECTED_OUTCOME);
  });

  it.each([
    ["the mail server", () => jest.spyOn(server.mailSender, "sendMail"), { mailCount: 0 }],
    ["the payment vendor", () => jest.spyOn(server.payments, "refundCharge"), { charges: ["succeeded"] }],
    ["Auth", () => jest.spyOn(server.auth, "revokeRefreshTokens"), {}],
  ])("defers only the work that needs %s during its outage", async (_vendor, createSpy, deferredOutcome) => {
    const spy = createSpy().mockRejectedValue(new Error("Injected outage"));
    await processDeadlines(server);
    expect(await readOutcome()).toEqual({ ...EXPECTED_OUTCOME, ...deferredOutcome });

    spy.mockRestore();
    server.clock.advanceTime({ minutes: 2 });
    const { processedCount } = await processDeadlines(server);

    expect(processedCount).toBeGreaterThan(0);
    expect(await readOutcome()).toEqual(EXPECTED_OUTCOME);
  });

  it("sends the emails after the payment vendor has timed out", async () => {
    const timeout = new AbortController();
    jest.spyOn(AbortSignal, "timeout").mockReturnValue(timeout.signal);
    jest.spyOn(server.payments, "getChargeStatus").mockImplementation(() => new Promise(() => timeout.abort()));

    const { failedCount } = await processDeadlines(server);

    expect(failedCount).toBe(1);
    expect(await readOutcome()).toMatchObject({ charges: ["succeeded"], mailCount: 7 });
  });

  it("does not resend an email while the previous run still awaits the mail server", async () => {
    const { sendMail } = server.mailSender;
    jest.spyOn(server.mailSender, "sendMail").mockImplementationOnce(async (mail) => {
      server.clock.advanceTime({ minutes: 1 });
      await processDeadlines(server);
      await sendMail(mail);
    });

    await processDeadlines(server);

    expect(await readOutcome()).toEqual(EXPECTED_OUTCOME);
  });
});
