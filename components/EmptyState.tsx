import type { PropsWithChildren, ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { AppText } from "./AppText";
import { Column } from "./Column";

interface EmptyStateProps extends PropsWithChildren {
  illustration: ReactNode;
  /** Set if other content shares the screen. A short screen then omits `illustration`, so the text stays in view. */
  isIllustrationOptional?: boolean;
  title: string;
  message: string;
}

/** `children` hold the next step, usually a button. */
export function EmptyState({
  illustration,
  isIllustrationOptional = false,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const omitsIllustration = useIsShortScreen() && isIllustrationOptional;

  return (
    <Column gap="screen" style={styles.container}>
      {!omitsIllustration && illustration}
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
