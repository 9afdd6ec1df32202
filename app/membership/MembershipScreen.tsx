import { type ReactElement, useState } from "react";

import { LoadingRegion } from "@/components/LoadingRegion";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { sizes } from "@/constants/layout";
import { useSession } from "@/contexts/SessionContext";
import { getEffectiveTier, getTierLimits, NEXT_TIER, WEEKLY_LIMITS_DOCUMENT_ID } from "@/domain/limits";
import type { Plan } from "@/domain/models/plan";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useNow } from "@/hooks/useNow";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import type { StorePlan } from "@/services/adapters/Billing";

import { CurrentPlanCard } from "./CurrentPlanCard";
import { PurchaseFooter } from "./PurchaseFooter";
import { StoreSection } from "./StoreSection";
import { useStorePlans } from "./useStorePlans";

const SKELETON = (
  <LoadingRegion>
    <Skeleton height={246} radius="card" />
    <Skeleton height={sizes.button} radius="full" />
    <Skeleton height={160} radius="card" />
  </LoadingRegion>
);

/** The next tier up, or the top tier, in the period that the member already pays by. */
function getDefaultPlan(storePlans: StorePlan[], livePlan: Plan | null): StorePlan | null {
  const defaultTier = NEXT_TIER[livePlan?.tier ?? "free"] ?? "pro";
  const defaultPeriod = livePlan?.period ?? "month";
  const defaultPlan = storePlans.find(({ tier, period }) => tier === defaultTier && period === defaultPeriod);
  return defaultPlan ?? storePlans[0] ?? null;
}

export function MembershipScreen(): ReactElement {
  const { userId } = useSession();
  const nowMs = useNow();
  const storeQuery = useStorePlans();
  const [chosenPlan, setChosenPlan] = useState<StorePlan | null>(null);
  const planQuery = useDocument("plans", userId);
  const membershipQuery = combineQueries({
    plan: planQuery,
    usage: useRequiredDocument("usage", userId),
    config: useDocument("config", WEEKLY_LIMITS_DOCUMENT_ID),
  });

  const tier = getEffectiveTier(getQueryData(planQuery), nowMs);
  const livePlan = tier === "free" ? null : getQueryData(planQuery);
  const selectedPlan = chosenPlan ?? getDefaultPlan(getQueryData(storeQuery) ?? [], livePlan);
  const canPurchase = membershipQuery.status === "ready" && selectedPlan !== null;

  return (
    <Screen
      title="Membership"
      footer={canPurchase && <PurchaseFooter selectedPlan={selectedPlan} livePlan={livePlan} />}
    >
      <QueryView query={membershipQuery} skeleton={SKELETON}>
        {({ plan, usage, config }) => (
          <>
            <CurrentPlanCard plan={plan} usage={usage} limits={getTierLimits(tier, config)} nowMs={nowMs} />
            <StoreSection query={storeQuery} selectedPlan={selectedPlan} onSelect={setChosenPlan} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
