import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { TIER_LABELS } from "@/constants/planLabels";
import { formatDateWithYear } from "@/domain/formatTime";
import type { QuotaName, TierLimits } from "@/domain/limits";
import type { Plan } from "@/domain/models/plan";
import type { Usage } from "@/domain/models/usage";
import { calculateQuota } from "@/domain/quota";
import type { EpochMs } from "@/domain/time";

import { QuotaMeter } from "./QuotaMeter";

const METERS: { name: QuotaName; label: string }[] = [
  { name: "matches", label: "Introductions today" },
  { name: "openers", label: "Opener assists today" },
  { name: "requests", label: "Date requests this week" },
  { name: "plannedDates", label: "Planned dates this week" },
  { name: "visualRefs", label: "Reference photos" },
];

interface CurrentPlanCardProps {
  plan: Plan | null;
  usage: Usage;
  limits: TierLimits;
  nowMs: EpochMs;
}

export function CurrentPlanCard({ plan, usage, limits, nowMs }: CurrentPlanCardProps): ReactElement {
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <AppText variant="subheading" role="heading">
            {TIER_LABELS[limits.tier]}
          </AppText>
          {plan?.expiresAt != null && (
            <AppText variant="caption" color="textMuted">
              {plan.tier === limits.tier ? "Paid until" : `${TIER_LABELS[plan.tier]} ended on`}{" "}
              {formatDateWithYear(plan.expiresAt)}
            </AppText>
          )}
        </Column>
        <Badge label="Your plan" tone="primary" />
      </Row>
      <Column gap="sm">
        {METERS.map(({ name, label }) => (
          <QuotaMeter key={name} label={label} quota={calculateQuota(name, usage, limits, nowMs)} />
        ))}
      </Column>
    </Card>
  );
}
