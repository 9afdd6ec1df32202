import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii, sizes, spacing } from "@/constants/layout";

import type { FieldChange } from "./listRevisionChanges";

const REMOVED = { verb: "Removed", icon: "remove", color: "danger", backgroundColor: colors.dangerTint } as const;
const ADDED = { verb: "Added", icon: "add", color: "success", backgroundColor: colors.successTint } as const;

interface FieldChangeViewProps {
  change: FieldChange;
}

export function FieldChangeView({ change }: FieldChangeViewProps): ReactElement {
  const lines = [
    ...change.removedLines.map((text) => ({ ...REMOVED, text })),
    ...change.addedLines.map((text) => ({ ...ADDED, text })),
  ];

  return (
    <Column gap="xs">
      <AppText variant="captionStrong" color="textMuted">
        {change.label}
      </AppText>
      {lines.length === 0 && <AppText variant="caption">The same lines, rearranged.</AppText>}
      {lines.map(({ verb, icon, color, backgroundColor, text }, index) => (
        <Row
          key={index}
          accessible
          role="group"
          aria-label={`${verb}: ${text}`}
          style={[styles.line, { backgroundColor }]}
        >
          <Icon name={icon} color={color} size={sizes.iconSmall} />
          <AppText variant="caption" style={styles.text}>
            {text}
          </AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { padding: spacing.sm, borderRadius: radii.small },
  text: { flex: 1 },
});
