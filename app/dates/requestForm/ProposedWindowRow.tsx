import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { formatTimeWindow } from "@/domain/formatTime";
import type { TimeWindow } from "@/domain/models/dateRequest";
import { useActionQuery } from "@/hooks/useActionQuery";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

import { describeAvailability } from "../describeAvailability";

interface ProposedWindowRowProps {
  window: TimeWindow;
  timeZone: string;
  onRemove: () => void;
}

export function ProposedWindowRow({ window, timeZone, onRemove }: ProposedWindowRowProps): ReactElement {
  const availability = useActionQuery("countAvailableSlots", { requestId: null, windows: [window] });
  const title = formatTimeWindow(window, timeZone);
  // Beside an icon, the title would wrap on a small phone.
  const hasIcon = !useIsNarrowScreen();

  return (
    <ListRow
      icon={hasIcon ? "time-outline" : undefined}
      title={title}
      {...describeAvailability(availability, 0)}
      trailing={<IconButton icon="close" label={`Remove ${title}`} color="textMuted" onPress={onRemove} />}
    />
  );
}
