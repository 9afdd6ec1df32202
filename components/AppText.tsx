import type { ReactElement } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";

import { type ColorName, colors } from "@/constants/colors";
import { MAX_FONT_SCALE, type TextVariant, typography } from "@/constants/typography";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: TextStyle["textAlign"];
}

export function AppText({ variant = "body", color = "text", align, style, ...props }: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}
