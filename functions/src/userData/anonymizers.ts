import type { Conversation } from "../../../domain/models/conversation";
import type { Order } from "../../../domain/models/order";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import type { ReviewLogEntry } from "../../../domain/models/review";
import type { Report } from "../../../domain/models/safety";
import type { ContactRecord } from "../../../domain/models/signIn";
import { ERASED_USER_ID, type User } from "../../../domain/models/user";

export const ERASED_VENUE_NAME = "Former venue";
const ERASED_TABLE_NAME = "Table";
const ERASED_MENU_ITEM_NAME = "Menu item";

/** Replaces every value that equals the user's id, at any depth, and drops every map entry that has it as its key. */
export function replaceUserId<Data>(document: Data, user: User): Data {
  const json = JSON.stringify(document, (key, value: unknown) => {
    if (key === user.id) {
      return undefined;
    }
    return value === user.id ? ERASED_USER_ID : value;
  });
  return JSON.parse(json) as Data;
}

export function anonymizeConversation(conversation: Conversation, user: User): Conversation {
  const lastMessage = conversation.lastMessage?.senderId === user.id ? null : conversation.lastMessage;
  return replaceUserId({ ...conversation, lastMessage }, user);
}

export function anonymizeReporter(report: Report, user: User): Report {
  const messages = report.evidence.messages.filter(({ author }) => author === "target");
  return replaceUserId({ ...report, details: "", evidence: { ...report.evidence, messages } }, user);
}

export function anonymizeReportTarget(report: Report, user: User): Report {
  const messages = report.evidence.messages.filter(({ author }) => author === "reporter");
  return replaceUserId({ ...report, evidence: { profile: null, photoIds: [], lateCancellations: [], messages } }, user);
}

/** The reason is the reviewer's text about the subject, so the erasure of either one removes it. */
export function anonymizeReviewLogEntry(entry: ReviewLogEntry, user: User): ReviewLogEntry {
  return replaceUserId({ ...entry, reason: null }, user);
}

export function anonymizeDateVenue(date: PlannedDate): PlannedDate {
  return { ...date, tableName: ERASED_TABLE_NAME, venue: { ...date.venue, name: ERASED_VENUE_NAME, address: "" } };
}

/** The member keeps the quantities and prices of their receipt. */
export function anonymizeOrderVenue(order: Order): Order {
  const items = order.items.map((item) => ({ ...item, name: ERASED_MENU_ITEM_NAME }));
  return { ...order, tableName: ERASED_TABLE_NAME, items };
}

/** Keeps the keyed hash of a suspended account's contact, so that the suspension holds for a new account. */
export function anonymizeContact(_contact: ContactRecord, user: User): ContactRecord | null {
  return user.suspendedAt === null ? null : { userId: null, isSuspended: true };
}
