import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { VenueCover } from "@/components/VenueCover";
import { radii } from "@/constants/layout";
import { useUser } from "@/contexts/UserContext";

import { VENUE_BANNER_HEIGHT } from "../community/VenueOverview";
import type { VenueFormValues } from "./venueForm";

interface VenueCoverPreviewProps {
  height?: number;
}

/** The cover that the surrounding form would submit. */
export function VenueCoverPreview({ height = VENUE_BANNER_HEIGHT }: VenueCoverPreviewProps): ReactElement {
  const { venueId } = useUser();
  const { type = "wineBar", coverPhotoId = null, coverPhotoBase64 = null } = useWatch<VenueFormValues>();

  return (
    <View>
      {/* An applicant has no venue id, and no stored cover that would need it. */}
      <VenueCover venue={{ id: venueId ?? "", type, coverPhotoId }} height={height} width="100%" />
      {coverPhotoBase64 !== null && (
        <Image
          source={`data:image/jpeg;base64,${coverPhotoBase64}`}
          accessibilityLabel="Your new cover photo"
          cachePolicy="none"
          style={[StyleSheet.absoluteFill, styles.pickedPhoto]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pickedPhoto: { borderRadius: radii.tile },
});
