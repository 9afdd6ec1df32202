import { getCompletionTime } from "@/domain/dateRules";
import type { Venue } from "@/domain/models/venue";
import { getPairId } from "@/domain/pairs";
import { MIN_WINDOW_LEAD_TIME_MS } from "@/domain/requestRules";
import { DAY_MS, type EpochMs, HOUR_MS } from "@/domain/time";
import { listData } from "@/functions/src/core/documents";
import { completeDueDate } from "@/functions/src/feedback/completeDueDate";

import { buildWindows } from "../builders/dates";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { createMember, createVenue } from "./accounts";
import { createMatch } from "./matches";
import { createSlot } from "./slots";

export interface RequestFixture {
  senderId: string;
  recipientId: string;
  venue: Venue;
  /** A slot at `startAt`, which lies in the request's first window. */
  slotId: string;
  startAt: EpochMs;
  requestId: string;
}

export interface DateFixture extends RequestFixture {
  dateId: string;
}

/** By default Maya asks Theo, both on the free tier, for a date at Marlowe’s on the hour in about 2 days. */
type DateOptions = Partial<Pick<RequestFixture, "senderId" | "recipientId" | "venue" | "startAt">>;

/** Uses the first table that is not reserved at `startAt`. */
async function createSlotOnFreeTable(server: TestServer, venue: Venue, startAt: EpochMs): Promise<string> {
  const slots = await server
    .getCollection("slots")
    .where("venueId", "==", venue.id)
    .where("startAt", "==", startAt)
    .get();
  const reservedTableIds = listData(slots)
    .filter(({ state }) => state !== "open")
    .map(({ tableId }) => tableId);
  const tableIndex = venue.tables.findIndex(({ id }) => !reservedTableIds.includes(id));
  return createSlot(server, venue, startAt, tableIndex);
}

/** Sets `server.clock` back if `startAt` is too near for a request. */
export async function createPendingRequest(server: TestServer, options: DateOptions = {}): Promise<RequestFixture> {
  const nowMs = server.clock.getCurrentTimeMs();
  const startAt = options.startAt ?? Math.ceil(nowMs / HOUR_MS) * HOUR_MS + 2 * DAY_MS;
  const [senderId, recipientId, venue] = await Promise.all([
    options.senderId ?? createMember(server),
    options.recipientId ?? createMember(server, { firstName: "Theo", gender: "man", birthDate: "1995-03-08" }),
    options.venue ?? createVenue(server),
  ]);
  const slotId = await createSlotOnFreeTable(server, venue, startAt);

  const windows = buildWindows(startAt);
  server.clock.setTime(Math.min(nowMs, windows[0].start - MIN_WINDOW_LEAD_TIME_MS));
  const matchId = await createMatch(server, senderId, recipientId);
  const input = { otherUserId: recipientId, matchId, windows, venueType: venue.type };
  const { requestId } = await runAction(server, senderId, "sendDateRequest", input);
  return { senderId, recipientId, venue, slotId, startAt, requestId };
}

export async function createAcceptedRequest(server: TestServer, options?: DateOptions): Promise<RequestFixture> {
  const fixture = await createPendingRequest(server, options);
  await runAction(server, fixture.recipientId, "acceptDateRequest", { requestId: fixture.requestId, windowIndex: 0 });
  return fixture;
}

/** The recipient holds the table. */
export async function createHeldDate(server: TestServer, options?: DateOptions): Promise<DateFixture> {
  const fixture = await createAcceptedRequest(server, options);
  const { recipientId, requestId, slotId } = fixture;
  const { dateId } = await runAction(server, recipientId, "holdSlot", { requestId, slotId });
  return { ...fixture, dateId };
}

export async function createConfirmedDate(server: TestServer, options?: DateOptions): Promise<DateFixture> {
  const fixture = await createHeldDate(server, options);
  await runAction(server, fixture.venue.ownerId, "confirmBooking", { dateId: fixture.dateId });
  return fixture;
}

/** Checks `userId` in with the venue's current code. `server.clock` must be inside the check-in window. */
export async function checkInMember(server: TestServer, { dateId, venue }: DateFixture, userId: string): Promise<void> {
  const { code } = await runAction(server, venue.ownerId, "getTableCode", {});
  await runAction(server, userId, "checkIn", { dateId, code });
}

/** Leaves `server.clock` at `startAt`. */
export async function createCheckedInDate(server: TestServer, options?: DateOptions): Promise<DateFixture> {
  const fixture = await createConfirmedDate(server, options);
  server.clock.setTime(fixture.startAt);
  await checkInMember(server, fixture, fixture.senderId);
  await checkInMember(server, fixture, fixture.recipientId);
  return fixture;
}

/** Completes the date by its deadline, with no feedback. Leaves `server.clock` 2 hours after `startAt`. */
export async function createCompletedDate(
  server: TestServer,
  options?: DateOptions,
): Promise<DateFixture & { conversationId: string }> {
  const fixture = await createCheckedInDate(server, options);
  server.clock.setTime(getCompletionTime(fixture));
  await completeDueDate(server, fixture.dateId);

  const { conversationId } = await getDocument(server, "pairs", getPairId([fixture.senderId, fixture.recipientId]));
  if (conversationId === null) {
    throw new Error(`The completion of dateId=${fixture.dateId} created no conversation`);
  }
  return { ...fixture, conversationId };
}
