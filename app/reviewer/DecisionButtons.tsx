import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Row } from "@/components/Row";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { ActionError } from "@/domain/ActionError";

interface DecisionButtonsProps {
  secondaryButton: ComponentProps<typeof Button>;
  mainButton: ComponentProps<typeof Button>;
  error?: ActionError | null;
}

/** The footer of a review page: its two outcomes, side by side. */
export function DecisionButtons({ secondaryButton, mainButton, error = null }: DecisionButtonsProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <>
      <ErrorNotice error={error} />
      {!isOnline && (
        <AppText variant="caption" color="textMuted" align="center">
          You need a connection to decide.
        </AppText>
      )}
      <Row gap="md">
        <Button
          variant="secondary"
          {...secondaryButton}
          isDisabled={!isOnline || mainButton.isPending}
          style={styles.secondary}
        />
        <Button {...mainButton} isDisabled={!isOnline} style={styles.main} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  secondary: { flexGrow: 1 },
  main: { flexGrow: 2 },
});
