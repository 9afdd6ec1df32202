import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import type { ActionOutput } from "@/domain/actions";
import { formatCount } from "@/domain/formatCount";
import type { DateRange } from "@/domain/slotSchedule";
import { useAction } from "@/hooks/useAction";

import { formatBookingSlot, formatGuestNames } from "./bookingText";
import { formatDateRange } from "./venueCalendar";

export interface Closure extends ActionOutput<"previewClosure"> {
  range: DateRange;
}

interface ClosureSheetProps {
  closure: Closure;
  onClosed: (result: ActionOutput<"closeDateRange">) => void;
  onDismiss: () => void;
}

function describeClosure({ openSlotCount, bookings }: Closure): string {
  const effects = [];
  if (openSlotCount > 0) {
    effects.push(`removes ${formatCount(openSlotCount, "open slot")}`);
  }
  if (bookings.length > 0) {
    effects.push(`cancels ${formatCount(bookings.length, "booking")}`);
  }
  return `This ${effects.join(" and ")}. To reopen, publish slots again.`;
}

export function ClosureSheet({ closure, onClosed, onDismiss }: ClosureSheetProps): ReactElement {
  const { range, bookings } = closure;
  const closing = useAction("closeDateRange");
  const bookingCountLabel = formatCount(bookings.length, "booking");

  return (
    <ConfirmationSheet
      isOpen
      onClose={onDismiss}
      title={`Close ${formatDateRange(range)}?`}
      message={describeClosure(closure)}
      confirmLabel={bookings.length === 0 ? "Close these dates" : `Close and cancel ${bookingCountLabel}`}
      onConfirm={() => closing.runAction({ ...range, dateIds: bookings.map(({ id }) => id) }, { onSuccess: onClosed })}
      task={closing}
    >
      {bookings.length > 0 && (
        <Section title="Will be cancelled" titleColor="danger">
          <ListGroup>
            {bookings.map((booking) => (
              <ListRow
                key={booking.id}
                icon="people-outline"
                title={formatGuestNames(booking)}
                subtitle={formatBookingSlot(booking)}
              />
            ))}
          </ListGroup>
          <AppText variant="caption" color="textMuted">
            We’ll tell each guest and ask them to pick another table.
          </AppText>
        </Section>
      )}
    </ConfirmationSheet>
  );
}
