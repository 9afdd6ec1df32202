import type { CollectionName } from "@/domain/collections";

import { type Caller, CALLERS, VENUE_ID } from "../functions/access/createAccessFixture";

export const OPERATIONS = ["get", "list", "create", "update", "delete"] as const;

export type Operation = (typeof OPERATIONS)[number];

/** A filter with an array value matches a field that contains its one element. */
export type Filters = Record<string, string | boolean | [string]>;

export type Row = [
  collection: CollectionName,
  /** Selects the fixture's document, and is the query of `list`. */
  filters: Filters,
  /** The fields that `update` writes. */
  change: object,
  /** The callers that each operation allows while they are active. It denies every other caller. */
  allowed: Partial<Record<Operation, Caller[]>>,
];

const OWNER: Caller[] = ["owner"];
const VENUE: Caller[] = ["venue"];
const OF_OWNER = { userId: "owner" };
const OF_VENUE = { venueId: VENUE_ID };
const OF_PAIR: Filters = { memberIds: ["matchedMember"] };
const PAIR: Caller[] = ["owner", "matchedMember"];
const SERVER_ONLY = {};

function allowRead(...callers: Caller[]) {
  return { get: callers, list: callers };
}

/** Stands for the id of the fixture's conversation, which is random. */
export const CONVERSATION_ID = "{conversationId}";

// prettier-ignore
export const ACCESS_MATRIX: Row[] = [
  ["users",              { id: "owner" },            { role: "reviewer" },       { get: OWNER }],
  ["users",              { id: "owner" },            { status: "active" },       { get: OWNER }],
  ["config",             {},                         { free: { requests: 99 } }, { get: CALLERS }],
  ["plans",              OF_OWNER,                   { expiresAt: null },        { get: OWNER }],
  ["usage",              OF_OWNER,                   { plannedDates: [] },       { get: OWNER }],
  ["profiles",           OF_OWNER,                   { lateCancellations: [] },  { get: OWNER }],
  ["profileSummaries",   OF_OWNER,                   { age: 25 },                { get: PAIR }],
  ["photos",             OF_OWNER,                   { order: 2 },               allowRead("owner")],
  ["visualRefs",         OF_OWNER,                   { createdAt: 0 },           allowRead("owner")],
  ["matches",            { deliveredTo: "owner" },   { userB: "stranger" },      allowRead("owner")],
  ["blocks",             { blockerId: "owner" },     { createdAt: 0 },           allowRead("owner")],
  ["companionMessages",  OF_OWNER,                   { body: "Edited" },         allowRead("owner")],
  ["openers",            OF_OWNER,                   { openers: [] },            { get: OWNER }],
  ["feedback",           OF_OWNER,                   { met: false },             allowRead("owner")],
  ["preferenceMemories", OF_OWNER,                   { liked: [] },              { get: OWNER }],
  ["notifications",      OF_OWNER,                   { isRead: true },           { ...allowRead("owner"), update: OWNER }],
  ["notifications",      OF_OWNER,                   { isRead: true, emailDueAt: 0 }, allowRead("owner")],

  ["dateRequests",       OF_PAIR,                    { status: "cancelled" },    { get: PAIR, list: ["matchedMember"] }],
  ["dates",              { ...OF_PAIR, ...OF_VENUE, status: "checkedIn" },
                                                     { status: "completed" },    { get: [...PAIR, "venue"], list: ["matchedMember", "venue"] }],
  ["orders",             { ...OF_OWNER, ...OF_VENUE, status: "paid" },
                                                     { status: "refunded" },     allowRead("owner", "venue")],
  ["conversations",      OF_PAIR,                    { open: true },             { get: PAIR, list: ["matchedMember"] }],
  ["messages",           { conversationId: CONVERSATION_ID },
                                                     { body: "", unsent: true }, { ...allowRead(...PAIR), create: OWNER, update: OWNER }],
  ["readMarkers",        OF_OWNER,                   { readAt: 1 },              { ...allowRead("owner"), create: OWNER, update: OWNER }],

  ["venues",             { id: VENUE_ID, isListed: true }, { name: "Edited" },   allowRead(...CALLERS)],
  ["venues",             { ownerId: "venue", isListed: false }, { isListed: true }, allowRead("venue")],
  ["slots",              { ...OF_VENUE, state: "held" }, { state: "open" },      allowRead("venue")],
  ["menuItems",          OF_VENUE,                   { priceMinor: 1 },          { ...allowRead(...CALLERS), create: VENUE, update: VENUE, delete: VENUE }],
  ["coaches",            { id: "coach", isListed: true }, { name: "Edited" },    allowRead(...CALLERS)],
  ["coaches",            { isListed: false },        { isListed: true },         { get: ["otherCoach"] }],
  ["articles",           { isListed: true },         { title: "Edited" },        allowRead(...CALLERS)],
  ["articles",           { coachId: "coach", isListed: false }, { isListed: true }, allowRead("coach")],

  ["submissions",        { ownerId: "coach", reviewStatus: "pending" },
                                                     { reviewStatus: "approved" }, allowRead("coach", "reviewer")],
  ["reports",            { reporterId: "owner" },    { status: "dismissed" },    allowRead("reviewer")],
  ["reviewLog",          { subjectUserId: "coach" }, { reason: "Edited" },       allowRead("reviewer")],
  ["suspensions",        {},                         { reason: "Edited" },       allowRead("reviewer")],

  ["pairs",              OF_PAIR,                    { hasMet: true },           SERVER_ONLY],
  ["matchStates",        OF_OWNER,                   { excludedUserIds: [] },    SERVER_ONLY],
  ["receipts",           OF_OWNER,                   { userId: "stranger" },     SERVER_ONLY],
  ["contacts",           OF_OWNER,                   { isSuspended: false },     SERVER_ONLY],
  ["tableCodes",         OF_VENUE,                   { code: "AAAAAAAA" },       SERVER_ONLY],
  ["signInCodes",        {},                         { attemptCount: 0 },        SERVER_ONLY],
  ["rateLimits",         {},                         { count: 0 },               SERVER_ONLY],
  ["candidateShards",    {},                         { entries: {} },            SERVER_ONLY],
  ["venueCells",         {},                         { entries: {} },            SERVER_ONLY],
];
