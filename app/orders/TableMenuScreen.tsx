import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useSession } from "@/contexts/SessionContext";
import { isOrderingOpen } from "@/domain/orders";
import { combineQueries } from "@/hooks/combineQueries";
import { useNow } from "@/hooks/useNow";
import { useQuery } from "@/hooks/useQuery";
import { buildMemberOrdersQuery } from "@/services/queries/orderQueries";

import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { ClosedTableMenu } from "./ClosedTableMenu";
import { OpenTableMenu } from "./OpenTableMenu";
import { PaperSkeleton } from "./PaperSkeleton";
import { useMenu } from "./useMenu";

export function TableMenuScreen({ route }: ScreenProps<"TableMenu">): ReactElement {
  const { dateId } = route.params;
  const nowMs = useNow();
  const table = combineQueries({
    plannedDate: usePlannedDate(dateId),
    orders: useQuery(buildMemberOrdersQuery(useSession().userId, dateId)),
  });
  const isOpen = table.status === "ready" && isOrderingOpen(table.data.plannedDate, nowMs);
  const menu = useMenu(isOpen ? table.data.plannedDate.venueId : null);

  if (table.status === "ready" && !isOpen) {
    return <ClosedTableMenu {...table.data} nowMs={nowMs} />;
  }

  return (
    <QueryScreen title="Order at your table" query={combineQueries({ table, menu })} skeleton={<PaperSkeleton />}>
      {(data) => <OpenTableMenu {...data.table} menu={data.menu} />}
    </QueryScreen>
  );
}
