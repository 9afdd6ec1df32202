import type { ReactElement } from "react";

import { useSession } from "@/contexts/SessionContext";
import { formatShortDate } from "@/domain/formatTime";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getOtherUserId } from "@/domain/participants";

import { AppText } from "./AppText";
import { Column } from "./Column";
import { MemberAvatar } from "./MemberAvatar";
import { Row } from "./Row";

const AVATAR_SIZE = 60;

interface DateHeadingProps {
  title: string;
  plannedDate: PlannedDate;
}

/** Heads a screen about one date with the other member's blurred photo, the venue and the day. */
export function DateHeading({ title, plannedDate }: DateHeadingProps): ReactElement {
  const { userId } = useSession();
  const { venue, startAt } = plannedDate;

  return (
    <Row gap="lg">
      <MemberAvatar userId={getOtherUserId(plannedDate, userId)} size={AVATAR_SIZE} />
      <Column gap="xs" isFlexible>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {venue.name} · {formatShortDate(startAt, venue.timeZone)}
        </AppText>
      </Column>
    </Row>
  );
}
