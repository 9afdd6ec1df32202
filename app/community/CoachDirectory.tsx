import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { QuillIllustration } from "@/components/illustrations/QuillIllustration";
import { QueryList } from "@/components/QueryList";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildListedCoachesQuery } from "@/services/queries/communityQueries";

import { CoachCard } from "./CoachCard";

export function CoachDirectory(): ReactElement {
  const coaches = usePagedQuery(buildListedCoachesQuery());

  return (
    <QueryList
      query={coaches}
      renderItem={(coach) => <CoachCard coach={coach} />}
      getItemKey={({ id }) => id}
      emptyState={
        <EmptyState
          illustration={<QuillIllustration />}
          title="No coaches yet"
          message="We review every coach before they appear here. Look again soon."
        />
      }
    />
  );
}
