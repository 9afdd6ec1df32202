import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { spacing } from "@/constants/layout";

interface AuthHeadingProps {
  illustration: ReactNode;
  title: string;
  message: ReactNode;
}

export function AuthHeading({ illustration, title, message }: AuthHeadingProps): ReactElement {
  return (
    <Column gap="sm" style={styles.heading}>
      <View style={styles.illustration}>{illustration}</View>
      <AppText variant="title" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: -spacing.sm, marginBottom: spacing.sm },
  illustration: { alignItems: "center" },
});
