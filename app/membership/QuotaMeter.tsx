import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii } from "@/constants/layout";
import type { Quota } from "@/domain/quota";

// The operator can raise a weekly limit to any number, and more segments than this are too narrow to see.
const MAX_SEGMENT_COUNT = 14;

interface QuotaMeterProps {
  label: string;
  quota: Quota;
}

export function QuotaMeter({ label, quota: { limit, usedCount } }: QuotaMeterProps): ReactElement {
  const usage = limit === null ? "Unlimited" : `${Math.min(usedCount, limit)} of ${limit}`;
  const segmentCount = Math.min(limit ?? 0, MAX_SEGMENT_COUNT);

  return (
    <Column gap="xs" accessible role="group" aria-label={`${label}: ${usage}`}>
      <Row>
        <AppText variant="caption" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {usage}
        </AppText>
      </Row>
      {limit === null ? (
        <LinearGradient
          colors={[colors.surfaceAccent, colors.accent]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.bar}
        />
      ) : (
        <Row gap="xs">
          {Array.from({ length: segmentCount }, (_, index) => (
            <View
              key={index}
              style={[styles.bar, styles.segment, index / segmentCount < usedCount / limit && styles.used]}
            />
          ))}
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  bar: { height: 5, borderRadius: radii.full },
  segment: { flex: 1, backgroundColor: colors.divider },
  used: { backgroundColor: colors.primary },
});
