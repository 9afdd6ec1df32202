import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";

import type { PhaseBadge } from "./phaseBadges";

interface MemberCardProps {
  otherUserId: string;
  showsOriginal?: boolean;
  title: string;
  subtitle: string;
  badge: PhaseBadge;
  /** Shown above the text. */
  cover?: ReactNode;
  onPress: () => void;
}

/** The list item of a request or a date. On a narrow screen the badge moves below the text. */
export function MemberCard({
  otherUserId,
  showsOriginal,
  title,
  subtitle,
  badge,
  cover,
  onPress,
}: MemberCardProps): ReactElement {
  return (
    <Touchable aria-label={`${title}, ${subtitle}, ${badge.label}`} onPress={onPress}>
      <Card>
        {cover}
        <Row gap="md">
          <MemberAvatar userId={otherUserId} showsOriginal={showsOriginal} />
          <Row isWrapping style={styles.content}>
            <Column style={styles.text}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="caption" color="textMuted">
                {subtitle}
              </AppText>
            </Column>
            <Badge {...badge} />
          </Row>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  text: { flexGrow: 1, flexBasis: 144 },
});
