import type { ReactElement } from "react";
import { type DimensionValue, StyleSheet, View } from "react-native";

import { radii } from "@/constants/layout";
import type { Venue } from "@/domain/models/venue";

import { VenueIllustration } from "./illustrations/VenueIllustration";
import { PrivatePhoto } from "./PrivatePhoto";

interface VenueCoverProps {
  venue: Pick<Venue, "id" | "type" | "coverPhotoId">;
  height: number;
  /** Defaults to `height`. */
  width?: DimensionValue;
}

/** The venue's cover photo, over an illustration of its type. */
export function VenueCover({ venue, height, width = height }: VenueCoverProps): ReactElement {
  return (
    <View aria-hidden style={[styles.cover, { width, height }]}>
      <VenueIllustration type={venue.type} />
      {venue.coverPhotoId !== null && (
        <PrivatePhoto
          locator={{ kind: "venueCover", parentId: venue.id, photoId: venue.coverPhotoId }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { overflow: "hidden", borderRadius: radii.tile },
});
