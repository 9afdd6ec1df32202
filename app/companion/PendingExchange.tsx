import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Flicker } from "@/components/Flicker";
import { CompanionIllustration } from "@/components/illustrations/CompanionIllustration";
import { MessageBubble } from "@/components/MessageBubble";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";

const CHARACTER_SIZE = 64;

interface PendingExchangeProps {
  body: string;
}

/** The member's message while the reply is being generated. */
export function PendingExchange({ body }: PendingExchangeProps): ReactElement {
  return (
    <Column gap="xs" style={styles.container}>
      <MessageBubble variant="outgoing" text={body} accessibilityLabel={`You: ${body}`} />
      <Row gap="xs" accessible role="progressbar" aria-label="The companion is thinking" aria-live="polite">
        <Flicker>
          <CompanionIllustration size={CHARACTER_SIZE} hasGlow />
        </Flicker>
        <AppText variant="companion" color="textMuted">
          Thinking…
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: spacing.md },
});
