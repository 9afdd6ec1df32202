import type { DateRequest } from "./models/dateRequest";
import { getEffectiveRequestStatus } from "./requestRules";
import type { EpochMs } from "./time";

/** A request's status as one member sees it at one instant. From `hasDate` on, the date's phase describes it. */
export type RequestPhase = "received" | "sent" | "needsTable" | "hasDate" | "declined" | "expired" | "cancelled";

export function getRequestPhase(request: DateRequest, userId: string, nowMs: EpochMs): RequestPhase {
  if (request.dateId !== null) {
    return "hasDate";
  }
  const status = getEffectiveRequestStatus(request, nowMs);
  if (status === "pending") {
    return request.toUser === userId ? "received" : "sent";
  }
  return status === "accepted" ? "needsTable" : status;
}
