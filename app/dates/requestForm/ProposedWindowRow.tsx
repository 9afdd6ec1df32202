import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { formatTimeWindow } from "@/domain/formatTime";
import type { TimeWindow } from "@/domain/models/dateRequest";
import { useActionQuery } from "@/hooks/useActionQuery";

import { describeAvailability } from "../describeAvailability";

interface ProposedWindowRowProps {
  window: TimeWindow;
  timeZone: string;
  onRemove: () => void;
}

export function ProposedWindowRow({ window, timeZone, onRemove }: ProposedWindowRowProps): ReactElement {
  const availability = useActionQuery("countAvailableSlots", { requestId: null, windows: [window] });
  const title = formatTimeWindow(window, timeZone);

  return (
    <ListRow
      icon="time-outline"
      title={title}
      {...describeAvailability(availability, 0)}
      trailing={<IconButton icon="close" label={`Remove ${title}`} color="textMuted" onPress={onRemove} />}
    />
  );
}
