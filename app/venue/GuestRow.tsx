import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListRow } from "@/components/ListRow";
import { formatTime } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getFirstName } from "@/domain/participants";
import type { EpochMs } from "@/domain/time";

import { getDelayMinutes } from "./bookingText";

interface GuestRowProps {
  booking: PlannedDate;
  userId: string;
  checkedInAt: EpochMs | null;
}

export function GuestRow({ booking, userId, checkedInAt }: GuestRowProps): ReactElement {
  const firstName = getFirstName(booking, userId);
  const delayMinutes = getDelayMinutes(booking, userId);

  if (checkedInAt !== null) {
    return (
      <ListRow
        leading={<IconTile icon="checkmark" color="success" />}
        title={firstName}
        subtitle={`Checked in at ${formatTime(checkedInAt, booking.venue.timeZone)}`}
        subtitleColor="success"
      />
    );
  }
  if (booking.status === "noShow") {
    return (
      <ListRow
        leading={<IconTile icon="close" color="danger" />}
        title={firstName}
        subtitle="Didn’t check in"
        subtitleColor="danger"
      />
    );
  }
  if (delayMinutes !== null) {
    const subtitle = `Running ${delayMinutes} minutes late`;
    return <ListRow icon="walk-outline" title={firstName} subtitle={subtitle} subtitleColor="primary" />;
  }
  return <ListRow icon="person-outline" title={firstName} subtitle="Expected" />;
}
