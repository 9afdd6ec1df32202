import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { Column } from "./Column";

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  title: string;
  message: string;
}

/** `children` hold the next step, usually a button. */
export function EmptyState({ illustration, title, message, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="screen" style={styles.container}>
      {illustration}
      <Column gap="sm" style={styles.text}>
        <AppText variant="heading" align="center" role="heading">
          {title}
        </AppText>
        <AppText color="textMuted" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", paddingBottom: spacing.xl },
  text: { width: "100%", maxWidth: 320 },
});
