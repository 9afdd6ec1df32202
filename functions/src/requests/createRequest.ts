import type { Transaction } from "firebase-admin/firestore";

import type { DateRequest } from "../../../domain/models/dateRequest";
import type { Pair } from "../../../domain/models/pair";
import type { Profile } from "../../../domain/models/profile";
import { calculateRequestExpiry } from "../../../domain/requestRules";
import type { ServerContext } from "../core/context";
import { createNotifications } from "../notifications/createNotifications";
import { excludeFromMatching } from "../pairs/excludeFromMatching";
import { savePair } from "../pairs/pairs";

interface NewRequest extends Pick<DateRequest, "matchId" | "windows" | "venueType"> {
  pair: Pair;
  sender: Profile;
  recipient: Profile;
}

/** Writes a pending request as the pair's live request, tells the recipient and returns the request id. */
export function createRequest(
  context: ServerContext,
  transaction: Transaction,
  { pair, sender, recipient, matchId, windows, venueType }: NewRequest,
): string {
  const requestRef = context.getCollection("dateRequests").doc();
  const createdAt = context.clock.getCurrentTimeMs();
  const expiresAt = calculateRequestExpiry(windows, createdAt);
  const sentCount = (pair.sentRequestCounts[sender.userId] ?? 0) + 1;

  transaction.create(requestRef, {
    id: requestRef.id,
    matchId,
    fromUser: sender.userId,
    toUser: recipient.userId,
    memberIds: [sender.userId, recipient.userId],
    firstNames: { [sender.userId]: sender.firstName, [recipient.userId]: recipient.firstName },
    windows: [...windows].sort((left, right) => left.start - right.start),
    venueType,
    searchCenter: { lat: sender.lat, lng: sender.lng },
    timeZone: sender.timeZone,
    status: "pending",
    isLive: true,
    acceptedWindow: null,
    acceptedAt: null,
    dateId: null,
    releaseReason: null,
    createdAt,
    expiresAt,
    deadlineAt: expiresAt,
  });
  savePair(context, transaction, {
    ...pair,
    liveRequestId: requestRef.id,
    sentRequestCounts: { ...pair.sentRequestCounts, [sender.userId]: sentCount },
  });
  excludeFromMatching(context, transaction, pair);
  if (matchId !== null) {
    transaction.update(context.getCollection("matches").doc(matchId), { status: "requested" });
  }
  createNotifications(context, transaction, [recipient.userId], { type: "requestReceived", targetId: requestRef.id });
  return requestRef.id;
}
