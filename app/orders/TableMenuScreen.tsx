import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { MenuCardIllustration } from "@/components/illustrations/MenuCardIllustration";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import { isDateUpcoming } from "@/domain/dateRules";
import { isOrderingOpen } from "@/domain/orders";
import { combineQueries } from "@/hooks/combineQueries";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildMemberOrdersQuery } from "@/services/queries/orderQueries";

import type { ScreenProps } from "../navigation/routes";
import { MemberOrderList } from "./MemberOrderList";
import { OpenTableMenu } from "./OpenTableMenu";
import { PaperSkeleton } from "./PaperSkeleton";
import { useMenu } from "./useMenu";

const NOT_OPEN_TEXT = { title: "Ordering isn’t open yet", message: "The menu opens once you’ve both checked in." };
const CLOSED_TEXT = {
  title: "Ordering has closed",
  message: "Still at the table? Just ask the staff.",
};

export function TableMenuScreen({ route }: ScreenProps<"TableMenu">): ReactElement {
  const { dateId } = route.params;
  const nowMs = useNow();
  const table = combineQueries({
    plannedDate: useRequiredDocument("dates", dateId),
    orders: useQuery(buildMemberOrdersQuery(useSession().userId, dateId)),
  });
  const isOpen = table.status === "ready" && isOrderingOpen(table.data.plannedDate, nowMs);
  const menu = useMenu(isOpen ? table.data.plannedDate.venueId : null);

  if (isOpen && menu.status === "ready") {
    return <OpenTableMenu {...table.data} menu={menu.data} />;
  }
  return (
    <Screen title="Order at your table" onRefresh={table.retryQuery}>
      <QueryView query={table} skeleton={<PaperSkeleton />}>
        {({ plannedDate, orders }) => (
          <>
            {isOpen && menu.status === "loading" && <PaperSkeleton />}
            {menu.status === "error" && <ErrorState error={menu.error} onRetry={menu.retryQuery} />}
            {!isOpen && (
              <EmptyState
                illustration={<MenuCardIllustration />}
                {...(isDateUpcoming(plannedDate, nowMs) ? NOT_OPEN_TEXT : CLOSED_TEXT)}
              />
            )}
            <MemberOrderList
              title={`Your orders at ${plannedDate.venue.name}`}
              orders={orders}
              timeZone={plannedDate.venue.timeZone}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
