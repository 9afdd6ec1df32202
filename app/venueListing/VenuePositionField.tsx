import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";
import { useAdapters } from "@/contexts/AdaptersContext";
import type { Coordinates } from "@/domain/geo";

import type { VenueFormValues } from "./venueForm";

export function VenuePositionField(): ReactElement {
  const { PositionPickerMap } = useAdapters();
  const { control, setValue } = useFormContext<VenueFormValues>();
  const [cityId, lat, lng] = useWatch({ control, name: ["cityId", "lat", "lng"] });

  function movePin(position: Coordinates): void {
    setValue("lat", position.lat, { shouldDirty: true });
    setValue("lng", position.lng, { shouldDirty: true });
  }

  return (
    <View style={styles.frame}>
      {/* The key recentres the map on a newly chosen city. */}
      <PositionPickerMap key={cityId} position={{ lat, lng }} onChange={movePin} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 240, overflow: "hidden", borderRadius: radii.card, backgroundColor: colors.surface },
});
