import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import { getRequestPhase } from "@/domain/requestPhase";
import { useNow } from "@/hooks/useNow";

import type { ScreenProps } from "../navigation/routes";
import { ReceivedRequest } from "./requestDetail/ReceivedRequest";
import { ResolvedRequest } from "./requestDetail/ResolvedRequest";
import { SentRequest } from "./requestDetail/SentRequest";
import { useDateRequest } from "./useDateRequest";

export function RequestDetailScreen({ route }: ScreenProps<"RequestDetail">): ReactElement {
  const { userId } = useSession();
  const nowMs = useNow();
  const query = useDateRequest(route.params.requestId);

  function renderRequest(request: DateRequest): ReactElement {
    switch (getRequestPhase(request, userId, nowMs)) {
      case "received":
        return <ReceivedRequest request={request} nowMs={nowMs} />;
      case "sent":
        return <SentRequest request={request} nowMs={nowMs} />;
      default:
        return <ResolvedRequest request={request} nowMs={nowMs} />;
    }
  }

  return (
    <QueryScreen title="Date request" query={query}>
      {renderRequest}
    </QueryScreen>
  );
}
