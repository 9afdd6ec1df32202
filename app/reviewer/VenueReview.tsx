import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Section } from "@/components/Section";
import { radii } from "@/constants/layout";
import { useAdapters } from "@/contexts/AdaptersContext";
import type { VenueSubmission } from "@/domain/models/review";

import { VENUE_BANNER_HEIGHT, VenueOverview } from "../community/VenueOverview";
import { SubmittedCover } from "./SubmittedCover";

interface VenueReviewProps {
  submission: VenueSubmission;
}

export function VenueReview({ submission }: VenueReviewProps): ReactElement {
  const { VenueMap } = useAdapters();
  const venue = { ...submission.content, id: submission.id };

  return (
    <>
      <SubmittedCover venueId={venue.id} coverPhotoId={venue.coverPhotoId} />
      <VenueOverview venue={venue} />
      <Section title="Their pin">
        <View style={styles.map}>
          <VenueMap venues={[venue]} selectedVenueId={venue.id} onSelectVenue={() => undefined} />
        </View>
        <AppText variant="caption" color="textMuted">
          Slots in {venue.city} time · Menu in {venue.currency}
        </AppText>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: VENUE_BANNER_HEIGHT, overflow: "hidden", borderRadius: radii.card },
});
