import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { VenueCover } from "@/components/VenueCover";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import type { ScreenProps } from "../navigation/routes";
import { VenueMenuPreview } from "../orders/VenueMenuPreview";
import { UnlistedScreen } from "./UnlistedScreen";
import { VENUE_BANNER_HEIGHT, VenueOverview } from "./VenueOverview";

export function VenueDetailScreen({ route }: ScreenProps<"VenueDetail">): ReactElement {
  const venueQuery = useRequiredDocument("venues", route.params.venueId);

  if (isDocumentUnavailable(venueQuery)) {
    return <UnlistedScreen title="Venue" />;
  }
  return (
    <Screen title="Venue" onRefresh={venueQuery.retryQuery}>
      <QueryView query={venueQuery} skeleton={<PageSkeleton />}>
        {(venue) => (
          <>
            <VenueCover venue={venue} height={VENUE_BANNER_HEIGHT} width="100%" />
            <VenueOverview venue={venue} isReviewed />
            <VenueMenuPreview venueId={venue.id} />
            <AppText variant="caption" color="textMuted" align="center">
              Once you’ve agreed a time with someone, you can pick a table here.
            </AppText>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
