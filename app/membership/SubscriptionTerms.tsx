import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";

import { LegalLink } from "../auth/LegalLink";

export function SubscriptionTerms(): ReactElement {
  return (
    <Column>
      <AppText variant="caption" color="textMuted" align="center">
        Your store account is charged when you confirm, and again at each renewal. Cancel in the store’s subscription
        settings at least 24 hours before a renewal, and keep your plan until the period ends.
      </AppText>
      <Row gap="lg" isWrapping style={styles.links}>
        <LegalLink label="Terms" document="terms" />
        <LegalLink label="Privacy" document="privacy" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
});
