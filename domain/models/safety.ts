import type { ReportReason } from "../options";
import type { EpochMs } from "../time";
import type { LateCancellation, ProfileSummary } from "./profile";

/** `blocks/{blockerId}_{blockedId}` */
export interface Block {
  blockerId: string;
  blockedId: string;
  /** Null once the blocked member has requested deletion. */
  blockedFirstName: string | null;
  createdAt: EpochMs;
}

export function getBlockId(blockerId: string, blockedId: string): string {
  return `${blockerId}_${blockedId}`;
}

export interface ReportedMessage {
  author: "reporter" | "target" | "companion";
  body: string;
  sentAt: EpochMs;
}

/** A copy of the reported content at the time of the report. */
interface ReportEvidence {
  profile: Omit<ProfileSummary, "userId" | "photos"> | null;
  /** Each photo is copied to `reports/{reportId}/{photoId}.jpg`. */
  photoIds: string[];
  lateCancellations: LateCancellation[];
  messages: ReportedMessage[];
}

/** `reports/{reportId}` */
export interface Report {
  id: string;
  reporterId: string;
  /** Null for a report about a reply of the companion. */
  targetUserId: string | null;
  reason: ReportReason;
  details: string;
  evidence: ReportEvidence;
  status: "open" | "actioned" | "dismissed";
  createdAt: EpochMs;
}
