import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { SUPPORT_EMAIL } from "@/constants/supportEmail";
import { useOpenUrl } from "@/hooks/useOpenUrl";

export function HelpSection(): ReactElement {
  const navigation = useNavigation();
  const openUrl = useOpenUrl();

  return (
    <Section title="Help and legal">
      <ListGroup>
        <ListRow
          icon="help-buoy-outline"
          title="Contact support"
          subtitle={SUPPORT_EMAIL}
          onPress={() => openUrl(`mailto:${SUPPORT_EMAIL}`)}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Safety standards"
          onPress={() => navigation.navigate("Legal", { document: "safety" })}
        />
        <ListRow
          icon="document-text-outline"
          title="Terms"
          onPress={() => navigation.navigate("Legal", { document: "terms" })}
        />
        <ListRow
          icon="lock-closed-outline"
          title="Privacy notice"
          onPress={() => navigation.navigate("Legal", { document: "privacy" })}
        />
      </ListGroup>
    </Section>
  );
}
