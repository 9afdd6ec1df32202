import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorNotice } from "@/components/ErrorNotice";
import { PausedIllustration } from "@/components/illustrations/PausedIllustration";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Section } from "@/components/Section";
import { Skeleton } from "@/components/Skeleton";
import { sizes } from "@/constants/layout";
import type { QueryState } from "@/hooks/useCachedSource";
import type { StorePlan } from "@/services/adapters/Billing";

import { PlanPicker } from "./PlanPicker";
import { SubscriptionTerms } from "./SubscriptionTerms";

const PLAN_SKELETON_HEIGHT = 160;

interface StoreSectionProps {
  query: QueryState<StorePlan[]>;
  /** Null if nothing is on sale. */
  selectedPlan: StorePlan | null;
  onSelect: (storePlan: StorePlan) => void;
}

export function StoreSection({ query, selectedPlan, onSelect }: StoreSectionProps): ReactElement {
  if (query.status === "loading") {
    return (
      <LoadingRegion>
        <Skeleton height={sizes.button} radius="full" />
        <Skeleton height={PLAN_SKELETON_HEIGHT} radius="card" />
        <Skeleton height={PLAN_SKELETON_HEIGHT} radius="card" />
      </LoadingRegion>
    );
  }
  if (query.status === "error") {
    return (
      <Section title="Plus and Pro">
        <ErrorNotice error={query.error} />
        <Button label="Try again" variant="secondary" icon="refresh" onPress={query.retryQuery} />
      </Section>
    );
  }
  if (selectedPlan === null) {
    return (
      <EmptyState
        illustration={<PausedIllustration />}
        isIllustrationOptional
        title="Not on sale right now"
        message="Plus and Pro can’t be bought at the moment. Everything in your plan works as usual."
      />
    );
  }

  return (
    <>
      <PlanPicker storePlans={query.data} selectedPlan={selectedPlan} onSelect={onSelect} />
      <SubscriptionTerms />
    </>
  );
}
