import type { ReactElement } from "react";

import { TwoGlassesIllustration } from "@/components/illustrations/TwoGlassesIllustration";
import { QueryList } from "@/components/QueryList";
import { useSession } from "@/contexts/SessionContext";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildPastDatesQuery } from "@/services/queries/dateQueries";

import { DateCard } from "./DateCard";
import { DatesEmptyState } from "./DatesEmptyState";

export function PastDateList(): ReactElement {
  const query = usePagedQuery(buildPastDatesQuery(useSession().userId));

  return (
    <QueryList
      query={query}
      getItemKey={({ id }) => id}
      renderItem={(plannedDate) => <DateCard plannedDate={plannedDate} />}
      emptyState={
        <DatesEmptyState
          illustration={<TwoGlassesIllustration />}
          title="It’s all ahead of you"
          message="After each date, its ticket is kept here."
        />
      }
    />
  );
}
