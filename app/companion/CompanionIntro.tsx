import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { CompanionIllustration } from "@/components/illustrations/CompanionIllustration";
import { MessageBubble } from "@/components/MessageBubble";

const CHARACTER_SIZE = 176;
const COMPACT_CHARACTER_SIZE = 96;
const COMPACT_WINDOW_HEIGHT = 680;

interface CompanionIntroProps {
  greeting: string;
}

/** The start of a conversation. `greeting` is fixed text that is never stored or sent to the model. */
export function CompanionIntro({ greeting }: CompanionIntroProps): ReactElement {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;

  return (
    <Column gap="md" style={styles.container}>
      <View style={styles.character}>
        <CompanionIllustration size={isCompact ? COMPACT_CHARACTER_SIZE : CHARACTER_SIZE} hasGlow />
        <AppText variant="caption" color="textMuted" align="center" style={styles.disclosure}>
          I’m an AI, so I can get things wrong. No other member sees this chat.
        </AppText>
      </View>
      <MessageBubble variant="companion" text={greeting} accessibilityLabel={`Companion: ${greeting}`} />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  character: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  disclosure: { maxWidth: 250 },
});
