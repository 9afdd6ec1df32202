import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import type { ScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { WelcomeIllustration } from "@/components/illustrations/WelcomeIllustration";
import { Row } from "@/components/Row";
import { colors, illustrationColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { LegalLink } from "./LegalLink";

/** Has no `Screen` frame, because its background continues under the status bar. */
export function WelcomeScreen({ navigation }: ScreenProps<"Welcome">): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[illustrationColors.wall, colors.background]}
      locations={[0, 0.62]}
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.scrollContent}>
        <View style={styles.illustration}>
          <WelcomeIllustration />
        </View>
        <Column gap="xl" style={styles.content}>
          <Column gap="xs">
            <AppText variant="display" align="center" role="heading">
              Candlelit
            </AppText>
            <AppText variant="companion" color="primary" align="center">
              Meet first. Message after.
            </AppText>
            <AppText color="textMuted" align="center">
              We introduce you and book&nbsp;the&nbsp;table.
            </AppText>
          </Column>
          <Column>
            <Column gap="md">
              <Button label="Continue with email" onPress={() => navigation.navigate("SignIn", { kind: "email" })} />
              <Button
                label="Continue with phone"
                variant="secondary"
                onPress={() => navigation.navigate("SignIn", { kind: "phone" })}
              />
            </Column>
            <Row isWrapping style={styles.legalLinks}>
              <AppText variant="caption" color="textMuted">
                For adults 18 and over
              </AppText>
              <LegalLink label="Terms" document="terms" />
              <LegalLink label="Privacy" document="privacy" />
            </Row>
          </Column>
        </Column>
      </ScrollView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1, paddingVertical: spacing.sm },
  illustration: { flexGrow: 1, minHeight: 180 },
  content: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs },
  legalLinks: { justifyContent: "center", columnGap: spacing.md },
});
