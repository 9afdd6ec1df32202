import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { Row } from "@/components/Row";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useShowToast } from "@/contexts/ToastContext";
import { formatCountdown } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { MINUTE_MS } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";
import { playSuccessHaptic } from "@/services/haptics";

import { formatBookingSlot, formatGuestNames } from "./bookingText";

const URGENT_THRESHOLD_MS = 20 * MINUTE_MS;

interface WaitingBookingCardProps {
  booking: PlannedDate;
}

export function WaitingBookingCard({ booking }: WaitingBookingCardProps): ReactElement {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const confirmation = useAction("confirmBooking");
  const decline = useAction("declineBooking");
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);
  const remainingMs = booking.holdExpiresAt - useNow();
  const guestNames = formatGuestNames(booking);

  function handleConfirmed(): void {
    playSuccessHaptic();
    showToast("Booking confirmed. They’ve been told.");
  }

  function confirmBooking(): void {
    // A refusal removes this card from the queue, so a toast shows the reason.
    confirmation.runAction({ dateId: booking.id }, { onSuccess: handleConfirmed, onError: showErrorToast });
  }

  function declineBooking(): void {
    decline.runAction({ dateId: booking.id }, { onSuccess: () => showToast("Declined. The slot is open again.") });
  }

  return (
    <Card variant="highlighted">
      <Column gap="xs">
        <Row>
          <AppText variant="subheading" style={styles.flexible}>
            {guestNames}
          </AppText>
          <Badge
            label={`${formatCountdown(remainingMs)} left`}
            icon="hourglass-outline"
            tone={remainingMs <= URGENT_THRESHOLD_MS ? "danger" : "primary"}
          />
        </Row>
        <AppText variant="caption" color="textMuted">
          {formatBookingSlot(booking)}
        </AppText>
      </Column>
      <Row gap="md">
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${guestNames}`}
          variant="secondary"
          isDisabled={!isOnline || confirmation.isPending}
          onPress={() => setIsDeclineOpen(true)}
        />
        <Button
          label="Confirm"
          accessibilityLabel={`Confirm ${guestNames}`}
          isDisabled={!isOnline}
          isPending={confirmation.isPending}
          onPress={confirmBooking}
          style={styles.flexible}
        />
      </Row>
      <ConfirmationSheet
        isOpen={isDeclineOpen}
        onClose={() => setIsDeclineOpen(false)}
        title={`Decline ${guestNames}?`}
        message="We’ll ask them to pick another table. The slot opens again, so remove it in Slots if you can’t offer it."
        confirmLabel="Decline booking"
        onConfirm={declineBooking}
        task={decline}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
});
