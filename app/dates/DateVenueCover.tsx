import type { ComponentProps, ReactElement } from "react";

import { VenueCover } from "@/components/VenueCover";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { getQueryData } from "@/hooks/getQueryData";
import { useDocument } from "@/hooks/useDocument";

interface DateVenueCoverProps extends Omit<ComponentProps<typeof VenueCover>, "venue"> {
  plannedDate: PlannedDate;
}

/** The cover of a date's venue. Once the venue is unlisted, only the illustration of its type shows. */
export function DateVenueCover({ plannedDate, ...sizeProps }: DateVenueCoverProps): ReactElement {
  const { venueId, venue } = plannedDate;
  const listing = getQueryData(useDocument("venues", venueId));

  return <VenueCover venue={listing ?? { id: venueId, type: venue.type, coverPhotoId: null }} {...sizeProps} />;
}
