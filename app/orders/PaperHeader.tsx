import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Path, Rect, Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { FLAME_PATH } from "@/components/illustrations/flamePath";
import { colors, illustrationColors } from "@/constants/colors";

interface PaperHeaderProps {
  title: string;
  caption: string;
}

/** The head of a paper menu or a receipt. */
export function PaperHeader({ title, caption }: PaperHeaderProps): ReactElement {
  return (
    <Column gap="xs">
      <Svg width={140} height={34} viewBox="0 0 140 34" style={styles.ornament} aria-hidden>
        <Path d="M4 25h46M90 25h46" stroke={colors.dividerInverse} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={FLAME_PATH} transform="translate(61 -1) scale(0.18)" fill={illustrationColors.glowEdge} />
        <Rect x={66.5} y={17} width={7} height={15} rx={1} fill={colors.accentInverse} />
        <Rect x={61} y={31} width={18} height={3} rx={1.5} fill={colors.accentInverse} />
      </Svg>
      <AppText variant="title" color="textInverse" align="center" role="heading">
        {title}
      </AppText>
      <AppText variant="caption" color="textInverseMuted" align="center">
        {caption}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  ornament: { alignSelf: "center" },
});
