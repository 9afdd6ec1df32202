import { FieldPath, Filter } from "firebase-admin/firestore";

import type { CollectionName } from "../../../domain/collections";
import type { User } from "../../../domain/models/user";
import { parseMessage } from "../chat/parseMessage";
import type { ServerContext } from "../core/context";
import { createKeyedHash } from "../core/createKeyedHash";
import {
  anonymizeContact,
  anonymizeConversation,
  anonymizeDateVenue,
  anonymizeOrderVenue,
  anonymizeReporter,
  anonymizeReportTarget,
  anonymizeReviewLogEntry,
  replaceUserId,
} from "./anonymizers";
import { deleteAuthRecord, eraseExclusion, eraseVenueMentions } from "./dependents";
import { exportImage, exportOwnReport, exportWholeDocument as exportDocument } from "./exporters";
import {
  defineEntry,
  matchDocumentId,
  matchMemberIds,
  matchUserIdIn,
  matchVenueId,
  type UserDataEntry,
} from "./UserDataEntry";

const matchUserId = matchUserIdIn("userId");

function matchContactHash({ email, phone }: User, context: ServerContext): Filter | null {
  const contact = email ?? phone;
  return contact === null ? null : Filter.where(FieldPath.documentId(), "==", createKeyedHash(context, contact));
}

/**
 * Every location that can hold a user's data, in the order of erasure. The candidate index, the venue index and the
 * profile summary are not listed, because `applyStatusEffects` clears them at the deletion request and always completes
 * before an erasure.
 */
export const USER_DATA_REGISTRY: UserDataEntry<CollectionName>[] = [
  // A member's own data.
  defineEntry({ collection: "profiles", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "photos", buildFilter: matchUserId, exportDocument: exportImage }),
  defineEntry({ collection: "visualRefs", buildFilter: matchUserId, exportDocument: exportImage }),
  defineEntry({ collection: "plans", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "receipts", buildFilter: matchUserId }),
  defineEntry({ collection: "usage", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "matchStates", buildFilter: matchDocumentId }),
  defineEntry({ collection: "matches", buildFilter: matchUserIdIn("deliveredTo"), exportDocument }),
  defineEntry({ collection: "feedback", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "preferenceMemories", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "companionMessages", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "openers", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "messages", buildFilter: matchUserIdIn("senderId"), exportDocument: parseMessage }),
  defineEntry({ collection: "readMarkers", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "blocks", buildFilter: matchUserIdIn("blockerId"), exportDocument }),

  // Other members' references to the user.
  defineEntry({ collection: "matches", buildFilter: matchUserIdIn("userB") }),
  defineEntry({ collection: "blocks", buildFilter: matchUserIdIn("blockedId") }),
  defineEntry({ collection: "openers", buildFilter: matchUserIdIn("otherUserId") }),
  defineEntry({
    collection: "companionMessages",
    buildFilter: matchUserIdIn("otherUserId"),
    anonymizeDocument: (message, user) => (message.author === "member" ? replaceUserId(message, user) : null),
  }),
  defineEntry({ collection: "pairs", buildFilter: matchMemberIds, eraseDependents: eraseExclusion }),

  // Documents that the other member or the venue keeps.
  defineEntry({
    collection: "dateRequests",
    buildFilter: matchMemberIds,
    exportDocument,
    anonymizeDocument: replaceUserId,
  }),
  defineEntry({ collection: "dates", buildFilter: matchMemberIds, exportDocument, anonymizeDocument: replaceUserId }),
  defineEntry({ collection: "orders", buildFilter: matchUserId, exportDocument, anonymizeDocument: replaceUserId }),
  defineEntry({ collection: "conversations", buildFilter: matchMemberIds, anonymizeDocument: anonymizeConversation }),

  // A venue's and a coach's data.
  defineEntry({
    collection: "dates",
    buildFilter: matchVenueId,
    eraseDependents: eraseVenueMentions,
    anonymizeDocument: anonymizeDateVenue,
  }),
  defineEntry({ collection: "orders", buildFilter: matchVenueId, anonymizeDocument: anonymizeOrderVenue }),
  defineEntry({ collection: "slots", buildFilter: matchVenueId }),
  defineEntry({ collection: "tableCodes", buildFilter: matchVenueId }),
  defineEntry({ collection: "menuItems", buildFilter: matchVenueId, exportDocument }),
  defineEntry({
    collection: "venues",
    buildFilter: matchUserIdIn("ownerId"),
    exportDocument,
    eraseDependents: ({ id }, _userId, { blobStore }) => blobStore.deleteDirectory(`venues/${id}`),
  }),
  defineEntry({ collection: "articles", buildFilter: matchUserIdIn("coachId"), exportDocument }),
  defineEntry({ collection: "coaches", buildFilter: matchUserIdIn("id"), exportDocument }),
  defineEntry({ collection: "submissions", buildFilter: matchUserIdIn("ownerId"), exportDocument }),

  // The reviewers' records.
  defineEntry({
    collection: "reports",
    buildFilter: matchUserIdIn("reporterId"),
    exportDocument: exportOwnReport,
    anonymizeDocument: anonymizeReporter,
  }),
  defineEntry({
    collection: "reports",
    buildFilter: matchUserIdIn("targetUserId"),
    eraseDependents: ({ id }, _userId, { blobStore }) => blobStore.deleteDirectory(`reports/${id}`),
    anonymizeDocument: anonymizeReportTarget,
  }),
  defineEntry({
    collection: "reviewLog",
    buildFilter: matchUserIdIn("subjectUserId"),
    anonymizeDocument: anonymizeReviewLogEntry,
  }),
  defineEntry({
    collection: "reviewLog",
    buildFilter: matchUserIdIn("reviewerId"),
    anonymizeDocument: anonymizeReviewLogEntry,
  }),
  defineEntry({ collection: "suspensions", buildFilter: matchUserId }),

  // The account. The contact precedes the Auth record, so that no sign-in can recreate it. The user document is last,
  // because its `eraseAt` is what resumes an interrupted erasure.
  defineEntry({ collection: "notifications", buildFilter: matchUserId, exportDocument }),
  defineEntry({ collection: "signInCodes", buildFilter: matchContactHash }),
  defineEntry({ collection: "contacts", buildFilter: matchUserId, anonymizeDocument: anonymizeContact }),
  defineEntry({
    collection: "users",
    buildFilter: matchUserIdIn("id"),
    exportDocument,
    async eraseDependents(_user, userId, { blobStore, auth }) {
      await blobStore.deleteDirectory(`users/${userId}`);
      await deleteAuthRecord(auth, userId);
    },
  }),
];
