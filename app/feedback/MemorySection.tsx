import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import type { IconName } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import type { Trait } from "@/domain/options";

import { MemoryChip } from "./MemoryChip";

interface MemorySectionProps {
  title: string;
  subtitle: string;
  icon: IconName;
  traits: Trait[];
}

export function MemorySection({ traits, ...headingProps }: MemorySectionProps): ReactElement | null {
  if (traits.length === 0) {
    return null;
  }

  return (
    <Card style={styles.card}>
      <ListRow {...headingProps} />
      <Row isWrapping>
        {traits.map((trait) => (
          <MemoryChip key={trait} trait={trait} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
});
