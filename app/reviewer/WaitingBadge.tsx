import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { DAY_MS, type EpochMs } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

import { formatElapsedTime } from "./formatElapsedTime";

interface WaitingBadgeProps {
  queuedAt: EpochMs;
}

/** How long an item has been in its queue. It is highlighted after a day. */
export function WaitingBadge({ queuedAt }: WaitingBadgeProps): ReactElement {
  const nowMs = useNow();
  const tone = nowMs - queuedAt >= DAY_MS ? "primary" : "neutral";

  return <Badge icon="time-outline" tone={tone} label={`Waiting ${formatElapsedTime(queuedAt, nowMs)}`} />;
}
