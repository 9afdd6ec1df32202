import { getNoShowTime } from "@/domain/dateRules";
import type { Venue } from "@/domain/models/venue";
import { addDays, convertLocalTimeToEpochMs, type EpochMs, getLocalDate, MINUTE_MS } from "@/domain/time";
import { markNoShow } from "@/functions/src/checkIn/markNoShow";
import { listData } from "@/functions/src/core/documents";
import {
  createAcceptedRequest,
  createCheckedInDate,
  createCompletedDate,
  createConfirmedDate,
  createHeldDate,
  createPendingRequest,
} from "@/test/factories/dates";
import { createMessage } from "@/test/factories/messages";
import { placeOrder } from "@/test/factories/orders";
import { runAction } from "@/test/support/runAction";
import type { TestServer } from "@/test/support/TestServer";

import { TEST_LOGINS } from "../testLogins";

const FRIENDLY_MESSAGES = [
  "I’m still thinking about that camembert.",
  "Only the camembert?",
  "The company was all right too. Ramen on Thursday?",
];
const REPORTED_MESSAGES = [
  "Why haven’t you answered?",
  "I’d rather leave it there, thank you.",
  "You owe me another evening.",
];
const START_TIME_STEP_MS = 15 * MINUTE_MS;

interface DateOptions {
  senderId: string;
  recipientId: string;
  venue: Venue;
  startAt: EpochMs;
}

/** The members write `messages` in turn, the sender first. */
async function seedConversation(server: TestServer, options: DateOptions, messages: string[]): Promise<string> {
  const { conversationId, dateId } = await createCompletedDate(server, options);
  for (const [index, body] of messages.entries()) {
    server.clock.advanceTime({ minutes: 20 });
    await createMessage(server, conversationId, index % 2 === 0 ? options.senderId : options.recipientId, body);
  }
  return dateId;
}

async function seedTableOrder(server: TestServer, options: DateOptions): Promise<void> {
  const { dateId } = await createCheckedInDate(server, options);
  const menuItems = listData(await server.getCollection("menuItems").where("venueId", "==", options.venue.id).get());
  const orderedItems = menuItems.filter(({ available }) => available).slice(0, 2);
  await placeOrder(
    server,
    options.senderId,
    dateId,
    orderedItems.map((menuItem) => [menuItem, 1]),
  );
}

/** Gives the test logins a request or date in each status, in the order in which they happened. */
export async function seedDates(server: TestServer, userIdsByName: Map<string, string>, venue: Venue): Promise<void> {
  const { freeMember, plusMember, proMember } = TEST_LOGINS;
  const nowMs = server.clock.getCurrentTimeMs();

  function buildOptions(senderName: string, { userId }: { userId: string }, dayOffset: number): DateOptions {
    const senderId = userIdsByName.get(senderName);
    if (senderId === undefined) {
      throw new Error(`No seeded member has senderName=${senderName}`);
    }
    const date = addDays(getLocalDate(nowMs, venue.timeZone), dayOffset);
    return { senderId, recipientId: userId, venue, startAt: convertLocalTimeToEpochMs(date, "19:30", venue.timeZone) };
  }

  const dateId = await seedConversation(server, buildOptions("Jonah", freeMember, -10), FRIENDLY_MESSAGES);
  const feedback = { dateId, met: true, rating: 5, again: true, notes: "I loved talking about live music." };
  await runAction(server, freeMember.userId, "submitFeedback", feedback);

  const reportedDate = buildOptions("Callum", proMember, -9);
  await seedConversation(server, reportedDate, REPORTED_MESSAGES);
  const report = {
    userId: reportedDate.senderId,
    reason: "harassment",
    details: "He won’t take no for an answer.",
  } as const;
  await runAction(server, proMember.userId, "reportUser", report);

  const noShowDate = await createConfirmedDate(server, buildOptions("Freya", plusMember, -6));
  server.clock.setTime(getNoShowTime(noShowDate));
  await markNoShow(server, noShowDate.dateId);

  const cancelledDate = await createConfirmedDate(server, buildOptions("Hugo", proMember, -3));
  await runAction(server, cancelledDate.senderId, "cancelDate", { dateId: cancelledDate.dateId });

  await createCompletedDate(server, buildOptions("Lena", plusMember, -2));
  await seedTableOrder(server, { ...buildOptions("Sam", proMember, 0), startAt: nowMs - (nowMs % START_TIME_STEP_MS) });

  server.clock.setTime(nowMs);
  await createConfirmedDate(server, buildOptions("Ana", plusMember, 2));
  await createHeldDate(server, buildOptions("Ravi", proMember, 3));
  await createAcceptedRequest(server, buildOptions("Imogen", plusMember, 4));
  await createPendingRequest(server, buildOptions("Omar", freeMember, 5));
}
