import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { ListGroup } from "@/components/ListGroup";
import { Notice } from "@/components/Notice";
import { Sheet } from "@/components/Sheet";
import { useShowToast } from "@/contexts/ToastContext";
import { isCheckInOpen, isDateUpcoming } from "@/domain/dateRules";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";

import { formatBookingSlot, formatGuestNames, hasAnyCheckIn } from "./bookingText";
import { GuestRow } from "./GuestRow";

interface BookingSheetProps {
  booking: PlannedDate;
  onClose: () => void;
}

/** Each guest's arrival, with a second step that cancels the booking. */
export function BookingSheet({ booking, onClose }: BookingSheetProps): ReactElement {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const nowMs = useNow();
  const { runAction, isPending, error } = useAction("cancelBooking");
  const [isCancelling, setIsCancelling] = useState(false);
  const guestNames = formatGuestNames(booking);

  function handleCancelled(): void {
    showToast("Booking cancelled. They’ve been told.");
    onClose();
  }

  function openTableCode(): void {
    onClose();
    navigation.navigate("VenueTabs", { screen: "TableCode" });
  }

  if (isCancelling) {
    return (
      <Sheet
        isOpen
        onClose={onClose}
        title="Cancel this booking?"
        message={formatBookingSlot(booking)}
        isPending={isPending}
      >
        <Notice
          tone="primary"
          icon="warning-outline"
          message={`${guestNames} are counting on this table. We’ll ask them to pick another, and the slot opens again.`}
        />
        <Column gap="sm">
          <FooterAction
            label="Yes, cancel it"
            variant="danger"
            onPress={() => runAction({ dateId: booking.id }, { onSuccess: handleCancelled })}
            isPending={isPending}
            error={error}
          />
          <Button label="Keep the booking" variant="secondary" isDisabled={isPending} onPress={onClose} />
        </Column>
      </Sheet>
    );
  }
  return (
    <Sheet isOpen onClose={onClose} title={guestNames} message={formatBookingSlot(booking)}>
      <ListGroup>
        <GuestRow booking={booking} userId={booking.memberIds[0]} checkedInAt={booking.checkinA} />
        <GuestRow booking={booking} userId={booking.memberIds[1]} checkedInAt={booking.checkinB} />
      </ListGroup>
      <Column gap="sm">
        {isCheckInOpen(booking, nowMs) && (
          <Button label="Show the code" icon="qr-code-outline" onPress={openTableCode} />
        )}
        {isDateUpcoming(booking, nowMs) && !hasAnyCheckIn(booking) && (
          <Button label="Cancel booking" variant="secondary" onPress={() => setIsCancelling(true)} />
        )}
      </Column>
    </Sheet>
  );
}
