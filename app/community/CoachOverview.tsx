import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Column } from "@/components/Column";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import type { CoachDetails } from "@/domain/models/coach";

import { ArticleCover } from "./ArticleCover";
import { TOPIC_LABELS } from "./articleLabels";
import { CoachMonogram } from "./CoachMonogram";

interface CoachOverviewProps {
  details: CoachDetails;
}

/** A coach's profile, the same for members, its owner and its reviewer. */
export function CoachOverview({ details }: CoachOverviewProps): ReactElement {
  return (
    <Column gap="lg">
      <Column gap="sm">
        <ArticleCover topic={details.topics[0] ?? "firstDates"} variant="backdrop" />
        <View style={styles.monogram}>
          <CoachMonogram name={details.name} isLarge />
        </View>
        <AppText variant="title" role="heading">
          {details.name}
        </AppText>
        <AppText variant="companion" color="textMuted">
          {details.headline}
        </AppText>
      </Column>
      <Row isWrapping>
        {details.topics.map((topic) => (
          <Badge key={topic} label={TOPIC_LABELS[topic]} tone="accent" />
        ))}
      </Row>
      <AppText>{details.bio}</AppText>
      <ListGroup>
        <ListRow icon="ribbon-outline" title="Training and experience" subtitle={details.credentials} />
      </ListGroup>
    </Column>
  );
}

const styles = StyleSheet.create({
  monogram: {
    alignSelf: "flex-start",
    marginTop: -spacing.xxxl,
    marginLeft: spacing.sm,
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
