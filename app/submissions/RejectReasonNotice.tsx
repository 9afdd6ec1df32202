import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";

interface RejectReasonNoticeProps {
  rejectReason: string | null;
}

export function RejectReasonNotice({ rejectReason }: RejectReasonNoticeProps): ReactElement | null {
  if (rejectReason === null) {
    return null;
  }
  return <Notice tone="danger" icon="chatbox-outline" title="From our reviewer" message={rejectReason} />;
}
