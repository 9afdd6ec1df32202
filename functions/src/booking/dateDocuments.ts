import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { PlannedDate } from "../../../domain/models/plannedDate";
import type { ActionContext, ServerContext } from "../core/context";
import { requireData } from "../core/documents";
import { getCallerVenueId } from "../core/getCallerVenueId";
import { getPair } from "../pairs/pairs";
import { getRequest } from "../requests/requestDocuments";
import type { LiveRequest } from "../requests/requestTransitions";

/** An upcoming date, with everything that its cancellation or release must have read. */
export interface Booking extends LiveRequest {
  plannedDate: PlannedDate;
  venueOwnerId: string;
}

export async function getDate(context: ServerContext, transaction: Transaction, dateId: string): Promise<PlannedDate> {
  return requireData(await transaction.get(context.getCollection("dates").doc(dateId)));
}

/** Throws `notFound` unless the caller is one of the date's members. */
export async function getMemberDate(
  context: ActionContext,
  transaction: Transaction,
  dateId: string,
): Promise<PlannedDate> {
  const plannedDate = await getDate(context, transaction, dateId);
  if (!plannedDate.memberIds.includes(context.userId)) {
    throw new ActionError("notFound", `userId=${context.userId} is not a member of dateId=${dateId}`);
  }
  return plannedDate;
}

/** Throws `notFound` unless the date is at the caller's venue. */
export async function getVenueDate(
  context: ActionContext,
  transaction: Transaction,
  dateId: string,
): Promise<PlannedDate> {
  const venueId = getCallerVenueId(context);
  const plannedDate = await getDate(context, transaction, dateId);
  if (plannedDate.venueId !== venueId) {
    throw new ActionError("notFound", `dateId=${dateId} is not at venueId=${venueId}`);
  }
  return plannedDate;
}

export async function getVenueOwnerId(
  context: ServerContext,
  transaction: Transaction,
  venueId: string,
): Promise<string> {
  return requireData(await transaction.get(context.getCollection("venues").doc(venueId))).ownerId;
}

export async function loadDateRequest(
  context: ServerContext,
  transaction: Transaction,
  plannedDate: PlannedDate,
): Promise<LiveRequest> {
  const [request, pair] = await Promise.all([
    getRequest(context, transaction, plannedDate.requestId),
    getPair(context, transaction, plannedDate.memberIds),
  ]);
  return { request, pair };
}

export async function loadBooking(
  context: ServerContext,
  transaction: Transaction,
  plannedDate: PlannedDate,
): Promise<Booking> {
  const [liveRequest, venueOwnerId] = await Promise.all([
    loadDateRequest(context, transaction, plannedDate),
    getVenueOwnerId(context, transaction, plannedDate.venueId),
  ]);
  return { ...liveRequest, plannedDate, venueOwnerId };
}
