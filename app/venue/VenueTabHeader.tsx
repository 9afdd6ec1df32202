import type { ReactElement } from "react";

import { TabHeader } from "@/components/TabHeader";
import { formatShortDate } from "@/domain/formatTime";
import { getQueryData } from "@/hooks/getQueryData";
import { useNow } from "@/hooks/useNow";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import { HeaderActions } from "../navigation/HeaderActions";

interface VenueTabHeaderProps {
  title: string;
}

export function VenueTabHeader({ title }: VenueTabHeaderProps): ReactElement {
  const venue = getQueryData(useOwnVenue());
  const todayLabel = formatShortDate(useNow(), venue?.timeZone);
  const overline = venue === null ? todayLabel : `${venue.name} · ${todayLabel}`;

  return <TabHeader title={title} overline={overline} actions={<HeaderActions />} />;
}
