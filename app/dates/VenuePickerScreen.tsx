import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useSession } from "@/contexts/SessionContext";
import { isHoldExpired } from "@/domain/dateRules";
import type { DateRequest } from "@/domain/models/dateRequest";
import { getRequestPhase } from "@/domain/requestPhase";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";
import { useNow } from "@/hooks/useNow";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import type { ScreenProps } from "../navigation/routes";
import { ResolvedRequest } from "./requestDetail/ResolvedRequest";
import { useSlotHold } from "./venuePicker/useSlotHold";
import { VenuePicker } from "./venuePicker/VenuePicker";

export function VenuePickerScreen({ route }: ScreenProps<"VenuePicker">): ReactElement {
  const { requestId } = route.params;
  const { userId } = useSession();
  const nowMs = useNow();
  const hold = useSlotHold(requestId);
  const query = useRequiredDocument("dateRequests", requestId);
  const heldDate = getQueryData(useDocument("dates", getQueryData(query)?.dateId ?? null));
  // The request keeps an expired hold until `processDeadlines` or the next `holdSlot` releases it.
  const hasExpiredHold = heldDate !== null && isHoldExpired(heldDate, nowMs);

  function renderRequest(request: DateRequest): ReactElement {
    const needsTable = getRequestPhase(request, userId, nowMs) === "needsTable" || (request.isLive && hasExpiredHold);
    if (request.acceptedWindow === null || !(needsTable || hold.isPending)) {
      return <ResolvedRequest request={request} nowMs={nowMs} />;
    }
    const releaseReason = hasExpiredHold ? "holdExpired" : request.releaseReason;
    return <VenuePicker request={request} window={request.acceptedWindow} releaseReason={releaseReason} hold={hold} />;
  }

  return (
    <QueryScreen title="Pick a table" query={query}>
      {renderRequest}
    </QueryScreen>
  );
}
