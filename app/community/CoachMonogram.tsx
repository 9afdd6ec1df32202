import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";

const LIST_SIZE = 64;
const PROFILE_SIZE = 80;

interface CoachMonogramProps {
  name: string;
  isLarge?: boolean;
}

function getInitials(name: string): string {
  const lastWords = name.trim().split(/\s+/).slice(-2);
  return lastWords.map((word) => Array.from(word)[0]?.toUpperCase()).join("");
}

export function CoachMonogram({ name, isLarge = false }: CoachMonogramProps): ReactElement {
  const size = isLarge ? PROFILE_SIZE : LIST_SIZE;

  return (
    <LinearGradient
      aria-hidden
      colors={[colors.accent, colors.primary]}
      style={[styles.circle, { width: size, height: size }]}
    >
      <AppText variant={isLarge ? "heading" : "subheading"} color="textInverse" allowFontScaling={false}>
        {getInitials(name)}
      </AppText>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: "center", justifyContent: "center", borderRadius: radii.full },
});
