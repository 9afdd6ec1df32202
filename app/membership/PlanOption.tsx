import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { TIER_LABELS } from "@/constants/planLabels";
import type { StorePlan } from "@/services/adapters/Billing";

import { formatPlanPrice } from "./formatPlanPrice";
import { PlanBenefits } from "./PlanBenefits";

interface PlanOptionProps {
  storePlan: StorePlan;
  /** Against paying monthly for the same tier. */
  savingPercent: number;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanOption({ storePlan, savingPercent, isSelected, onSelect }: PlanOptionProps): ReactElement {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onSelect}>
      <Card variant={isSelected ? "highlighted" : "default"} style={styles.card}>
        {isSelected && (
          <LinearGradient
            colors={[colors.surfaceAccent, colors.surface]}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={StyleSheet.absoluteFill}
          />
        )}
        <Row isWrapping style={styles.heading}>
          <Row>
            <AppText variant="heading">{TIER_LABELS[storePlan.tier]}</AppText>
            {savingPercent > 0 && <Badge label={`Save ${savingPercent}%`} tone="success" />}
          </Row>
          <AppText variant="bodyStrong">{formatPlanPrice(storePlan)}</AppText>
        </Row>
        <PlanBenefits tier={storePlan.tier} />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, overflow: "hidden" },
  heading: { justifyContent: "space-between" },
});
