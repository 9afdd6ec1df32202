import type { QuotaName } from "@/domain/limits";
import type { Tier } from "@/domain/models/plan";

export const TIER_LABELS: Record<Tier, string> = { free: "Free", plus: "Plus", pro: "Pro" };

const QUOTA_UNITS: Record<QuotaName, { singular: string; plural: string; period: string }> = {
  matches: { singular: "introduction", plural: "introductions", period: " a day" },
  openers: { singular: "opener assist", plural: "opener assists", period: " a day" },
  requests: { singular: "date request", plural: "date requests", period: " a week" },
  plannedDates: { singular: "planned date", plural: "planned dates", period: " a week" },
  visualRefs: { singular: "reference photo", plural: "reference photos", period: "" },
};

/** "3 date requests a week", or "unlimited opener assists" for a null `limit`. */
export function formatQuotaLimit(name: QuotaName, limit: number | null): string {
  const { singular, plural, period } = QUOTA_UNITS[name];
  return limit === null ? `unlimited ${plural}` : `${limit} ${limit === 1 ? singular : plural}${period}`;
}
