import type { ReactElement } from "react";

import { Section } from "@/components/Section";
import { getQueryData } from "@/hooks/getQueryData";

import { DateCard } from "./DateCard";
import { useUpcomingDates } from "./useUpcomingDates";

const MAX_DISPLAYED_COUNT = 3;

/** The member's next dates. Renders nothing if there are none. */
export function UpcomingDatesSection(): ReactElement | null {
  const plannedDates = getQueryData(useUpcomingDates()) ?? [];
  if (plannedDates.length === 0) {
    return null;
  }
  return (
    <Section title="Coming up">
      {plannedDates.slice(0, MAX_DISPLAYED_COUNT).map((plannedDate) => (
        <DateCard key={plannedDate.id} plannedDate={plannedDate} />
      ))}
    </Section>
  );
}
