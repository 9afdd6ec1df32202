import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { sizes } from "@/constants/layout";
import { useAnnouncement } from "@/hooks/useAnnouncement";

import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { Row } from "./Row";

interface FieldErrorProps {
  message: string | undefined;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message);

  if (message === undefined) {
    return null;
  }
  return (
    <Row role="alert" accessible>
      <Icon name="alert-circle" color="danger" size={sizes.iconSmall} />
      <AppText variant="caption" color="danger" style={styles.message}>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1 },
});
