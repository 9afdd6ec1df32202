import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { PictureFramesIllustration } from "@/components/illustrations/PictureFramesIllustration";
import { LoadingRegion } from "@/components/LoadingRegion";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Skeleton } from "@/components/Skeleton";
import { formatQuotaLimit, TIER_LABELS } from "@/constants/planLabels";
import { useSession } from "@/contexts/SessionContext";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useQuota } from "@/hooks/useQuota";
import { buildVisualRefsQuery } from "@/services/queries/matchQueries";

import { AddVisualRefAction } from "./AddVisualRefAction";
import { VisualRefExplanation } from "./VisualRefExplanation";
import { VisualRefGrid } from "./VisualRefGrid";

const SKELETON = (
  <LoadingRegion>
    <Skeleton height={170} width="49%" radius="card" />
  </LoadingRegion>
);

export function VisualPreferencesScreen(): ReactElement {
  const query = usePagedQuery(buildVisualRefsQuery(useSession().userId));
  const quota = useQuota("visualRefs");
  const isOverLimit = quota?.limit != null && quota.usedCount > quota.limit;

  return (
    <Screen
      title="Visual preferences"
      onRefresh={query.retryQuery}
      footer={quota !== null && <AddVisualRefAction quota={quota} />}
    >
      {isOverLimit && (
        <Notice
          tone="primary"
          title={`${TIER_LABELS[quota.tier]} includes ${formatQuotaLimit("visualRefs", quota.limit)}`}
          message="The rest are kept for you, and count again if you upgrade or make room."
        />
      )}
      <QueryView query={query} skeleton={SKELETON}>
        {(visualRefs) =>
          visualRefs.length === 0 ? (
            <EmptyState
              illustration={<PictureFramesIllustration />}
              title="A style you’re drawn to"
              message="Add a photo whose feel you like. It’s optional, and only ever a gentle nudge."
            />
          ) : (
            <VisualRefGrid visualRefs={visualRefs} limit={quota?.limit ?? null} />
          )
        }
      </QueryView>
      {query.hasNextPage && <Button label="Show more" variant="text" onPress={query.loadNextPage} />}
      <VisualRefExplanation />
    </Screen>
  );
}
