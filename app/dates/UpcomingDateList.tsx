import type { ReactElement } from "react";

import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { QueryList } from "@/components/QueryList";

import { DateCard } from "./DateCard";
import { DatesEmptyState } from "./DatesEmptyState";
import { useUpcomingDates } from "./useUpcomingDates";

export function UpcomingDateList(): ReactElement {
  return (
    <QueryList
      query={useUpcomingDates()}
      getItemKey={({ id }) => id}
      renderItem={(plannedDate) => <DateCard plannedDate={plannedDate} hasCover />}
      emptyState={
        <DatesEmptyState
          illustration={<EmptyTableIllustration />}
          title="No table booked yet"
          message="Once a request is accepted and a table is picked, your ticket appears here."
        />
      }
    />
  );
}
