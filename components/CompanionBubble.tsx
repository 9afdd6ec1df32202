import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Flicker } from "./Flicker";
import { CompanionIllustration } from "./illustrations/CompanionIllustration";

const CHARACTER_SIZE = 52;

interface CompanionBubbleProps {
  text: string;
  hasCharacter?: boolean;
  /** Animates the character while a model call is pending. */
  isFlickering?: boolean;
}

/** A short line spoken by the companion. */
export function CompanionBubble({
  text,
  hasCharacter = true,
  isFlickering = false,
}: CompanionBubbleProps): ReactElement {
  const character = <CompanionIllustration size={CHARACTER_SIZE} />;

  return (
    <View style={styles.row}>
      {hasCharacter && <View>{isFlickering ? <Flicker>{character}</Flicker> : character}</View>}
      <View style={styles.bubble}>
        <AppText variant="companion">{text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderBottomLeftRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.primaryOutline,
    backgroundColor: colors.surfaceRaised,
  },
});
