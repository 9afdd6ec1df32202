import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/Row";
import type { Slot } from "@/domain/models/slot";

import { SLOT_STATES } from "./slotStates";

interface SlotTotalsProps {
  slots: Slot[];
}

export function SlotTotals({ slots }: SlotTotalsProps): ReactElement {
  return (
    <Row isWrapping>
      {Object.entries(SLOT_STATES).map(([state, { label, tone }]) => {
        const slotCount = slots.filter((slot) => slot.state === state).length;
        return slotCount > 0 && <Badge key={state} label={`${slotCount} ${label.toLowerCase()}`} tone={tone} />;
      })}
    </Row>
  );
}
