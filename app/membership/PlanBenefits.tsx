import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { sizes } from "@/constants/layout";
import { formatQuotaLimit } from "@/constants/planLabels";
import { getTierLimits, type TierLimits, WEEKLY_LIMITS_DOCUMENT_ID } from "@/domain/limits";
import type { PaidTier } from "@/domain/models/plan";
import { HOUR_MS } from "@/domain/time";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

interface PlanBenefitsProps {
  tier: PaidTier;
}

function listBenefits({ quotas, matchSpacingMs, modelTier }: TierLimits): string[] {
  const benefits = [
    `${formatQuotaLimit("matches", quotas.matches)}, ${matchSpacingMs / HOUR_MS} hours apart`,
    formatQuotaLimit("openers", quotas.openers),
    `${quotas.requests ?? "unlimited"} requests and ${formatQuotaLimit("plannedDates", quotas.plannedDates)}`,
    formatQuotaLimit("visualRefs", quotas.visualRefs),
    ...(modelTier === "advanced" ? ["the companion’s most capable model"] : []),
  ];
  return benefits.map((benefit) => benefit.charAt(0).toUpperCase() + benefit.slice(1));
}

export function PlanBenefits({ tier }: PlanBenefitsProps): ReactElement {
  const config = getQueryData(useDocument("config", WEEKLY_LIMITS_DOCUMENT_ID));

  return (
    <Column gap="xs">
      {listBenefits(getTierLimits(tier, config)).map((benefit) => (
        <Row key={benefit}>
          <Icon name="checkmark" color="primary" size={sizes.iconSmall} />
          <AppText variant="caption" style={styles.benefit}>
            {benefit}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  benefit: { flex: 1 },
});
