import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { formatDateWithYear } from "@/domain/formatTime";
import { useOwnProfile } from "@/hooks/useOwnProfile";

const EXPLANATION = "Cancelling less than 3 hours before a date is noted here. Only you and our reviewers can see it.";

export function LateCancellationsScreen(): ReactElement {
  const profile = useOwnProfile();

  return (
    <Screen title="Late cancellations">
      <QueryView query={profile}>
        {({ lateCancellations, timeZone }) =>
          lateCancellations.length === 0 ? (
            <EmptyState illustration={<EmptyTableIllustration />} title="None so far" message={EXPLANATION} />
          ) : (
            <>
              <Notice message={EXPLANATION} />
              <ListGroup>
                {[...lateCancellations].reverse().map(({ cancelledAt, isBlock }, index) => (
                  <ListRow
                    key={index}
                    icon={isBlock ? "shield-checkmark-outline" : "time-outline"}
                    title={formatDateWithYear(cancelledAt, timeZone)}
                    subtitle={
                      isBlock
                        ? "You blocked someone, and reviewers can see that was why"
                        : "Cancelled shortly before the start"
                    }
                  />
                ))}
              </ListGroup>
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
