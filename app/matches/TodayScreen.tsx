import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { ListGroup } from "@/components/ListGroup";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { TabHeader } from "@/components/TabHeader";
import { formatLongDate, getDeviceTimeZone } from "@/domain/formatTime";
import { convertLocalTimeToEpochMs, getLocalDate } from "@/domain/time";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";

import { NextStepCard } from "../dates/NextStepCard";
import { UpcomingDatesSection } from "../dates/UpcomingDatesSection";
import { useEntitlementSync } from "../membership/useEntitlementSync";
import { HeaderActions } from "../navigation/HeaderActions";
import { DeliveryFootnote } from "./DeliveryFootnote";
import { DeliveryPanel } from "./DeliveryPanel";
import { EarlierMatchRow } from "./EarlierMatchRow";
import { MatchCardSkeleton } from "./MatchCardSkeleton";
import { MatchCarousel } from "./MatchCarousel";
import { useAvailableMatches } from "./useAvailableMatches";
import { useMatchDelivery } from "./useMatchDelivery";
import { useMatchSchedule } from "./useMatchSchedule";
import { useUnansweredMatches } from "./useUnansweredMatches";

export function TodayScreen(): ReactElement {
  const nowMs = useNow();
  const scheduleQuery = useMatchSchedule(nowMs);
  const matchesQuery = useUnansweredMatches(nowMs);
  const schedule = getQueryData(scheduleQuery);
  const { deliveryState, refreshMatches } = useMatchDelivery(schedule, nowMs);
  // Today is a member's first tab and stays mounted for the whole session.
  useEntitlementSync();

  const timeZone = schedule?.timeZone ?? getDeviceTimeZone();
  const dayStartMs = convertLocalTimeToEpochMs(getLocalDate(nowMs, timeZone), "00:00", timeZone);
  const screenQuery = combineQueries({ schedule: scheduleQuery, matches: matchesQuery });
  const matches = useAvailableMatches(getQueryData(screenQuery)?.matches ?? []);
  const todayMatches = matches.filter(({ deliveredAt }) => deliveredAt >= dayStartMs);
  const earlierMatches = matches.filter(({ deliveredAt }) => deliveredAt < dayStartMs);

  return (
    <Screen
      header={<TabHeader title="Today" overline={formatLongDate(nowMs, timeZone)} actions={<HeaderActions />} />}
      onRefresh={screenQuery.status === "error" ? screenQuery.retryQuery : refreshMatches}
    >
      <NextStepCard />
      <QueryView query={screenQuery} skeleton={<MatchCardSkeleton />}>
        {() =>
          todayMatches.length === 0 ? (
            <DeliveryPanel state={deliveryState} onRetry={refreshMatches} />
          ) : (
            <>
              {/* The key scrolls a newly delivered match into view. */}
              <MatchCarousel key={todayMatches[0]?.id} matches={todayMatches} />
              <DeliveryFootnote state={deliveryState} onRetry={refreshMatches} />
            </>
          )
        }
      </QueryView>
      <UpcomingDatesSection />
      {earlierMatches.length > 0 && (
        <Section title="Earlier">
          <ListGroup>
            {earlierMatches.map((match) => (
              <EarlierMatchRow key={match.id} match={match} nowMs={nowMs} />
            ))}
          </ListGroup>
        </Section>
      )}
      {matchesQuery.hasNextPage && (
        <Button label="Show earlier introductions" variant="text" onPress={matchesQuery.loadNextPage} />
      )}
    </Screen>
  );
}
