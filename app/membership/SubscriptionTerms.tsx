import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";

export function SubscriptionTerms(): ReactElement {
  const navigation = useNavigation();

  return (
    <Column>
      <AppText variant="caption" color="textMuted" align="center">
        Your store account is charged when you confirm, and again at each renewal. Cancel in the store’s subscription
        settings at least 24 hours before a renewal, and keep your plan until the period ends.
      </AppText>
      <Row isWrapping style={styles.links}>
        <Button label="Terms" variant="text" onPress={() => navigation.navigate("Legal", { document: "terms" })} />
        <Button label="Privacy" variant="text" onPress={() => navigation.navigate("Legal", { document: "privacy" })} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center" },
});
