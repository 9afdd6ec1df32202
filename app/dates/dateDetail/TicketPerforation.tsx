import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Column } from "@/components/Column";
import { DashedLine } from "@/components/DashedLine";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";

const NOTCH_SIZE = 24;

export function TicketPerforation(): ReactElement {
  return (
    <Row style={styles.perforation}>
      <View style={styles.notch} />
      <Column isFlexible>
        <DashedLine />
      </Column>
      <View style={styles.notch} />
    </Row>
  );
}

const styles = StyleSheet.create({
  perforation: { marginHorizontal: -(spacing.screen + NOTCH_SIZE / 2), marginVertical: -spacing.sm },
  notch: { width: NOTCH_SIZE, height: NOTCH_SIZE, borderRadius: radii.full, backgroundColor: colors.background },
});
