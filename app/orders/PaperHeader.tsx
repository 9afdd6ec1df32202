import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Path, Svg } from "react-native-svg";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { FLAME_PATH } from "@/components/illustrations/flamePath";
import { colors } from "@/constants/colors";

interface PaperHeaderProps {
  title: string;
  caption: string;
}

/** The head of a paper menu or a receipt. */
export function PaperHeader({ title, caption }: PaperHeaderProps): ReactElement {
  return (
    <Column gap="xs">
      <Svg width={120} height={24} viewBox="0 0 120 24" style={styles.ornament} aria-hidden>
        <Path d="M4 15h38M78 15h38" stroke={colors.dividerInverse} strokeWidth={1.5} strokeLinecap="round" />
        <Path d={FLAME_PATH} transform="translate(47 0) scale(0.26)" fill={colors.accentInverse} />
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
