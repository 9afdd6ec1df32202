import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { formatLongDate } from "@/domain/formatTime";
import type { DateRequest, TimeWindow } from "@/domain/models/dateRequest";

import { formatTimeRange } from "../formatDateText";
import { CancelRequestButton } from "./CancelRequestButton";

interface NoTablesStateProps {
  request: DateRequest;
  window: TimeWindow;
  onRefresh: () => void;
}

export function NoTablesState({ request, window, onRefresh }: NoTablesStateProps): ReactElement {
  const day = formatLongDate(window.start, request.timeZone);

  return (
    <EmptyState
      illustration={<EmptyTableIllustration />}
      title="No tables are free then"
      message={`Nowhere nearby has a table on ${day}, ${formatTimeRange(window, request.timeZone)}.`}
    >
      <Column gap="sm">
        <CancelRequestButton request={request} variant="primary" />
        <Button label="Check again" variant="text" onPress={onRefresh} />
      </Column>
    </EmptyState>
  );
}
