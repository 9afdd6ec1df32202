import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import { useCopyText } from "@/hooks/useCopyText";

const STAGGER_DELAY_MS = 110;

interface OpenerCardProps {
  text: string;
  index: number;
}

export function OpenerCard({ text, index }: OpenerCardProps): ReactElement {
  const copyText = useCopyText();

  return (
    <Animated.View entering={FadeInDown.delay(index * STAGGER_DELAY_MS)}>
      <Card variant="inverse" style={styles.card}>
        <Row style={styles.header}>
          <AppText variant="overline" color="accentInverse">
            Opener {index + 1}
          </AppText>
          <IconButton
            icon="copy-outline"
            label={`Copy opener ${index + 1}`}
            color="textInverseMuted"
            onPress={() => copyText(text)}
          />
        </Row>
        <AppText variant="subheading" color="textInverse">
          {text}
        </AppText>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs },
  header: { justifyContent: "space-between", marginRight: -spacing.md },
});
