import type { Query, Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { DateRequest, TimeWindow } from "../../../domain/models/dateRequest";
import { getEffectiveRequestStatus } from "../../../domain/requestRules";
import type { EpochMs } from "../../../domain/time";
import type { ActionContext, ServerContext } from "../core/context";
import { requireData } from "../core/documents";
import { readDocument } from "../core/readDocument";

export function buildLiveRequestsQuery(context: ServerContext, userId: string): Query<DateRequest, DateRequest> {
  return context.getCollection("dateRequests").where("memberIds", "array-contains", userId).where("isLive", "==", true);
}

export async function getRequest(
  context: ServerContext,
  transaction: Transaction,
  requestId: string,
): Promise<DateRequest> {
  return requireData(await readDocument(transaction, context.getCollection("dateRequests").doc(requestId)));
}

function requireMembership({ userId }: ActionContext, request: DateRequest): DateRequest {
  if (!request.memberIds.includes(userId)) {
    throw new ActionError("notFound", `userId=${userId} is not a member of requestId=${request.id}`);
  }
  return request;
}

/** Throws `notFound` unless the caller sent or received the request. */
export async function getMemberRequest(
  context: ActionContext,
  transaction: Transaction,
  requestId: string,
): Promise<DateRequest> {
  return requireMembership(context, await getRequest(context, transaction, requestId));
}

/** Like `getMemberRequest`, for a caller that needs no lock on the request. */
export async function readMemberRequest(context: ActionContext, requestId: string): Promise<DateRequest> {
  const snapshot = await readDocument(context.firestore, context.getCollection("dateRequests").doc(requestId));
  return requireMembership(context, requireData(snapshot));
}

export function assertRecipient(request: DateRequest, userId: string): void {
  if (request.toUser !== userId) {
    throw new ActionError("permissionDenied", `userId=${userId} is not the recipient of requestId=${request.id}`);
  }
}

export function assertRequestLive(request: DateRequest, nowMs: EpochMs): void {
  if (getEffectiveRequestStatus(request, nowMs) === "expired") {
    throw new ActionError("requestExpired", `requestId=${request.id} has expired`);
  }
  if (!request.isLive) {
    throw new ActionError("requestEnded", `requestId=${request.id} has ended: status=${request.status}`);
  }
}

export function assertRequestPending(request: DateRequest, nowMs: EpochMs): void {
  assertRequestLive(request, nowMs);
  if (request.status !== "pending") {
    throw new ActionError("requestAlreadyAccepted", `requestId=${request.id} is already accepted`);
  }
}

/** Throws unless `request` is accepted and live. */
export function requireAcceptedWindow(request: DateRequest, nowMs: EpochMs): TimeWindow {
  assertRequestLive(request, nowMs);
  if (request.acceptedWindow === null) {
    throw new ActionError("permissionDenied", `requestId=${request.id} is still pending`);
  }
  return request.acceptedWindow;
}
