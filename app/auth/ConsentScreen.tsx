import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import type { ScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { FooterAction } from "@/components/FooterAction";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useUser } from "@/contexts/UserContext";
import { useAction } from "@/hooks/useAction";

import { LegalLink } from "./LegalLink";
import { ROLE_DISCLOSURES } from "./roleDisclosures";
import { RolePicker } from "./RolePicker";
import { SettingsButton } from "./SettingsButton";

/** Follows the age gate. Onboarding and the applications also push it, so that the user can choose another role. */
export function ConsentScreen({ navigation }: ScreenProps<"Consent">): ReactElement {
  const user = useUser();
  const [requestedRole, setRequestedRole] = useState(user.requestedRole ?? "member");
  const acceptTerms = useAction("acceptTerms");
  const { points, agreement } = ROLE_DISCLOSURES[requestedRole];

  function submitConsent(): void {
    if (requestedRole === user.requestedRole) {
      navigation.goBack();
    } else {
      acceptTerms.runAction({ requestedRole });
    }
  }

  return (
    <Screen
      header={<StackHeader actions={<SettingsButton />} />}
      offlineMessage="You’re offline."
      footer={
        <FooterAction
          label="Agree and continue"
          hint={agreement}
          onPress={submitConsent}
          isPending={acceptTerms.isPending}
          error={acceptTerms.error}
        />
      }
    >
      <AppText variant="title" role="heading">
        What brings you to Candlelit?
      </AppText>
      <RolePicker selectedRole={requestedRole} onChange={setRequestedRole} />
      <ListGroup>
        {points.map((point) => (
          <ListRow key={point.title} {...point} />
        ))}
      </ListGroup>
      <Row gap="lg" isWrapping style={styles.legalLinks}>
        <LegalLink label="Terms" document="terms" />
        <LegalLink label="Privacy notice" document="privacy" />
        <LegalLink label="Safety" document="safety" />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  legalLinks: { justifyContent: "center" },
});
