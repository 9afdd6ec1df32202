import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Path, Svg } from "react-native-svg";

import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import type { Format } from "./applyFormat";

// Ionicons has no text formatting icons, so these are drawn on a 24 × 24 grid.
const TOOLS: { format: Format; label: string; iconPath: string }[] = [
  { format: "heading", label: "Heading", iconPath: "M6.5 5v14M17.5 5v14M6.5 12h11" },
  { format: "bold", label: "Bold", iconPath: "M7 5v14h7a3.5 3.5 0 0 0 0-7H7h6a3.5 3.5 0 0 0 0-7Z" },
  { format: "italic", label: "Italic", iconPath: "M10 5h8M6 19h8M14 5l-4 14" },
  { format: "list", label: "List", iconPath: "M4.5 6h.1M4.5 12h.1M4.5 18h.1M9 6h11M9 12h11M9 18h11" },
  { format: "quote", label: "Quote", iconPath: "M10 12H4V6h6v6q0 5-5 6M20 12h-6V6h6v6q0 5-5 6" },
  { format: "link", label: "Link", iconPath: "M9 7H7a5 5 0 0 0 0 10h2M15 7h2a5 5 0 0 1 0 10h-2M8 12h8" },
];

interface FormattingToolbarProps {
  onFormat: (format: Format) => void;
}

export function FormattingToolbar({ onFormat }: FormattingToolbarProps): ReactElement {
  return (
    <View role="toolbar" aria-label="Formatting" style={styles.toolbar}>
      {TOOLS.map(({ format, label, iconPath }) => (
        <Touchable key={format} aria-label={label} onPress={() => onFormat(format)} style={styles.tool}>
          <Svg viewBox="0 0 24 24" width={sizes.iconLarge} height={sizes.iconLarge} aria-hidden>
            <Path
              d={iconPath}
              fill="none"
              stroke={colors.text}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: "row",
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceRaised,
  },
  tool: { flex: 1, height: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
