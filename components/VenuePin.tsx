import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Icon } from "./Icon";

// On a map with more pins the names would overlap, so only the selected pin shows its name.
const MAX_LABELLED_PIN_COUNT = 4;

interface VenuePinProps {
  name: string;
  isSelected: boolean;
  /** The number of pins on the map. */
  pinCount: number;
}

/** The content of a map marker, centred on the venue's position. */
export function VenuePin({ name, isSelected, pinCount }: VenuePinProps): ReactElement {
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.pin, isSelected && styles.selectedPin]}>
        <Icon name="wine" color="textInverse" size={sizes.iconSmall} />
        {(isSelected || pinCount <= MAX_LABELLED_PIN_COUNT) && (
          <AppText variant="badge" color="textInverse" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: { padding: spacing.xs },
  pin: {
    flexDirection: "row",
    alignItems: "center",
    padding: spacing.sm,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.background,
    backgroundColor: colors.surfaceInverse,
  },
  selectedPin: { backgroundColor: colors.primary },
  name: { maxWidth: 120, paddingHorizontal: spacing.xs },
});
