import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Screen } from "@/components/Screen";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";

import { PRIVACY_NOTICE } from "./legal/privacyNotice";
import { SAFETY_STANDARDS } from "./legal/safetyStandards";
import { TERMS } from "./legal/terms";

const LEGAL_DOCUMENTS = { terms: TERMS, privacy: PRIVACY_NOTICE, safety: SAFETY_STANDARDS };

export function LegalScreen({ route }: ScreenProps<"Legal">): ReactElement {
  const { title, summary, sections } = LEGAL_DOCUMENTS[route.params.document];

  return (
    <Screen title={title}>
      <Card variant="inverse" style={styles.page}>
        <Column gap="sm">
          <AppText variant="overline" color="accentInverse">
            In short
          </AppText>
          <AppText variant="heading" color="textInverse">
            {summary}
          </AppText>
        </Column>
        {sections.map(({ heading, paragraphs }) => (
          <Column key={heading} gap="md" style={styles.section}>
            <AppText variant="subheading" color="accentInverse" role="heading">
              {heading}
            </AppText>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} color="textInverse" selectable>
                {paragraph}
              </AppText>
            ))}
          </Column>
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { gap: spacing.screen },
  section: { paddingTop: spacing.screen, borderTopWidth: 1, borderTopColor: colors.dividerInverse },
});
