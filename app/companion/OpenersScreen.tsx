import type { ReactElement } from "react";

import { DateHeading } from "@/components/DateHeading";
import { FooterAction } from "@/components/FooterAction";
import { LimitSheet } from "@/components/LimitSheet";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import { getOpenerSetId } from "@/domain/models/companion";
import { getOtherFirstName } from "@/domain/participants";
import type { Quota } from "@/domain/quota";
import { combineQueries } from "@/hooks/combineQueries";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { OpenerList } from "./OpenerList";
import { OpenersSkeleton } from "./OpenersSkeleton";
import { useDraftOpeners } from "./useDraftOpeners";

function formatRemainingUses({ limit, remainingCount }: Quota): string {
  return limit === null || remainingCount === null
    ? "Unlimited opener assists"
    : `${remainingCount} of ${limit} assists left today`;
}

export function OpenersScreen({ route }: ScreenProps<"Openers">): ReactElement {
  const { dateId } = route.params;
  const { userId } = useSession();
  const query = combineQueries({
    plannedDate: usePlannedDate(dateId),
    openerSet: useDocument("openers", getOpenerSetId(dateId, userId)),
  });
  const { draftOpeners, draftedOpeners, isPending, error, quota, exhaustedQuota, dismissLimit } =
    useDraftOpeners(dateId);
  const openers = draftedOpeners ?? getQueryData(query)?.openerSet?.openers ?? [];

  const footer = query.status === "ready" && (
    <FooterAction
      label={openers.length === 0 ? "Draft openers" : "Draft three new ones"}
      icon={openers.length === 0 ? "sparkles" : "refresh"}
      hint={quota === null ? undefined : formatRemainingUses(quota)}
      offlineHint="You need a connection to draft openers."
      onPress={draftOpeners}
      isPending={isPending}
      error={error}
    />
  );

  return (
    <Screen title="Openers" footer={footer}>
      <QueryView query={query} skeleton={<OpenersSkeleton />}>
        {({ plannedDate }) => (
          <>
            <DateHeading title={`What to ask ${getOtherFirstName(plannedDate, userId)}`} plannedDate={plannedDate} />
            <OpenerList
              openers={openers}
              otherFirstName={getOtherFirstName(plannedDate, userId)}
              isDrafting={isPending}
            />
          </>
        )}
      </QueryView>
      <LimitSheet quota={exhaustedQuota} onClose={dismissLimit} />
    </Screen>
  );
}
