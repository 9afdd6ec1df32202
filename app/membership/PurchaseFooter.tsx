import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { FooterAction } from "@/components/FooterAction";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { sizes, spacing } from "@/constants/layout";
import { TIER_LABELS } from "@/constants/planLabels";
import type { BillingPeriod, PaidTier, Plan } from "@/domain/models/plan";
import type { StorePlan } from "@/services/adapters/Billing";

import { formatPlanPrice } from "./formatPlanPrice";
import { PurchaseSuccessSheet } from "./PurchaseSuccessSheet";
import { usePurchase } from "./usePurchase";

const PERIOD_ADVERBS: Record<BillingPeriod, string> = { month: "monthly", year: "yearly" };

interface PurchaseFooterProps {
  selectedPlan: StorePlan;
  /** Null on the free tier. */
  livePlan: Plan | null;
}

export function PurchaseFooter({ selectedPlan, livePlan }: PurchaseFooterProps): ReactElement {
  const [activatedTier, setActivatedTier] = useState<PaidTier | null>(null);
  const { purchasePlan, restorePurchase, isPending, error } = usePurchase(setActivatedTier);
  const { tier, period } = selectedPlan;
  const isCurrentPlan = livePlan?.tier === tier && livePlan.period === period;

  return (
    <>
      <FooterAction
        label={isCurrentPlan ? "Your current plan" : `Get ${TIER_LABELS[tier]}`}
        detail={isCurrentPlan ? undefined : formatPlanPrice(selectedPlan)}
        isDisabled={isCurrentPlan}
        isPending={isPending}
        error={error}
        onPress={() => purchasePlan(selectedPlan)}
      />
      <Row gap="xs" style={styles.terms}>
        <AppText variant="caption" color="textMuted" style={styles.renewalText}>
          Renews {PERIOD_ADVERBS[period]} until cancelled ·
        </AppText>
        <Touchable onPress={restorePurchase} disabled={isPending} style={styles.restoreButton}>
          <AppText variant="captionStrong" color="accent">
            Restore
          </AppText>
        </Touchable>
      </Row>
      {activatedTier !== null && <PurchaseSuccessSheet tier={activatedTier} onClose={() => setActivatedTier(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin absorbs the empty part of the Restore touch target.
  terms: { justifyContent: "center", marginVertical: -spacing.sm },
  renewalText: { flexShrink: 1 },
  restoreButton: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: "center" },
});
