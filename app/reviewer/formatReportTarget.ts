import type { Report } from "@/domain/models/safety";

export function formatReportTarget({ targetUserId, evidence }: Report): string {
  return targetUserId === null ? "The companion" : (evidence.profile?.firstName ?? "Former member");
}
