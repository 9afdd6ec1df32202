import type { Pair } from "@/domain/models/pair";
import { getPairId } from "@/domain/pairs";
import type { ServerContext } from "@/functions/src/core/context";

import type { RequestFixture } from "../factories/dates";
import { getDocument, listNotificationTypes } from "./documents";

type Members = Pick<RequestFixture, "senderId" | "recipientId">;

export function getPairDocument(server: ServerContext, { senderId, recipientId }: Members): Promise<Pair> {
  return getDocument(server, "pairs", getPairId([senderId, recipientId]));
}

/** Returns the number of acceptances in each member's usage document. */
export async function countPlannedDates(server: ServerContext, { senderId, recipientId }: Members) {
  return {
    sender: (await getDocument(server, "usage", senderId)).plannedDates.length,
    recipient: (await getDocument(server, "usage", recipientId)).plannedDates.length,
  };
}

export async function listNotificationsByParty(
  server: ServerContext,
  { senderId, recipientId, venue }: RequestFixture,
) {
  return {
    sender: await listNotificationTypes(server, senderId),
    recipient: await listNotificationTypes(server, recipientId),
    venue: await listNotificationTypes(server, venue.ownerId),
  };
}

/** Deletes the notifications of a test's set-up, so that its assertion sees only those of the call under test. */
export function deleteNotifications(server: ServerContext): Promise<void> {
  return server.firestore.recursiveDelete(server.getCollection("notifications"));
}
