import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { PrivatePhoto } from "@/components/PrivatePhoto";
import { Row } from "@/components/Row";
import { Section } from "@/components/Section";
import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";
import type { Report } from "@/domain/models/safety";
import { TRAIT_LABELS } from "@/domain/optionLabels";

interface ReportedProfileProps {
  report: Report;
}

export function ReportedProfile({ report }: ReportedProfileProps): ReactElement | null {
  const { profile, photoIds } = report.evidence;
  if (profile === null) {
    return null;
  }
  const traitLabels = [...profile.values, ...profile.tastes].map((trait) => TRAIT_LABELS[trait]);

  return (
    <Section title="Their profile when reported">
      <Card>
        {photoIds.length > 0 && (
          <Row>
            {photoIds.map((photoId, index) => (
              <PrivatePhoto
                key={photoId}
                locator={{ kind: "reported", parentId: report.id, photoId }}
                accessibilityLabel={`Photo ${index + 1} of ${profile.firstName}`}
                style={styles.photo}
              />
            ))}
          </Row>
        )}
        <Column gap="xs">
          <AppText variant="subheading">
            {profile.firstName}, {profile.age}
          </AppText>
          <AppText variant="captionStrong">
            {profile.city} · {TRAIT_LABELS[profile.pace]}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {traitLabels.join(", ")}
          </AppText>
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, maxWidth: "50%", aspectRatio: 5 / 6, borderRadius: radii.tile, backgroundColor: colors.divider },
});
