import type { PropsWithChildren, ReactElement, ReactNode } from "react";

import { Screen } from "@/components/Screen";
import { useSession } from "@/contexts/SessionContext";
import type { DateRequest } from "@/domain/models/dateRequest";
import type { EpochMs } from "@/domain/time";

import { OtherMemberHeader } from "../OtherMemberHeader";
import { describeRequestPhase } from "./describeRequestPhase";
import { RequestHero } from "./RequestHero";

export interface RequestViewProps {
  request: DateRequest;
  nowMs: EpochMs;
}

interface RequestLayoutProps extends RequestViewProps, PropsWithChildren {
  footer: ReactNode;
}

export function RequestLayout({ request, nowMs, footer, children }: RequestLayoutProps): ReactElement {
  const { userId } = useSession();

  return (
    <Screen header={<OtherMemberHeader title="Date request" participants={request} />} footer={footer}>
      <RequestHero request={request} {...describeRequestPhase(request, userId, nowMs)} />
      {children}
    </Screen>
  );
}
