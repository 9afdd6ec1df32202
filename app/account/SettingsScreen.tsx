import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { useUser } from "@/contexts/UserContext";
import { getAccountStage } from "@/domain/accountStage";

import type { ScreenProps } from "../navigation/routes";
import { DownloadDataRow } from "./DownloadDataRow";
import { HelpSection } from "./HelpSection";
import { MemberSettings } from "./MemberSettings";
import { NotificationsSection } from "./NotificationsSection";
import { SignOutSheet } from "./SignOutSheet";

export function SettingsScreen({ navigation }: ScreenProps<"Settings">): ReactElement {
  const user = useUser();
  const stage = getAccountStage(user);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  return (
    <Screen title="Settings">
      {stage === "member" && <MemberSettings />}
      {stage === "venue" && (
        <Section title="Your venue">
          <ListGroup>
            <ListRow
              icon="storefront-outline"
              title="Listing"
              subtitle="What members see"
              onPress={() => navigation.navigate("VenueListing")}
            />
            <ListRow
              icon="grid-outline"
              title="Tables"
              subtitle="The tables you offer for dates"
              onPress={() => navigation.navigate("Tables")}
            />
          </ListGroup>
        </Section>
      )}
      {(stage === "member" || stage === "venue" || stage === "coach") && <NotificationsSection />}
      <HelpSection />
      <Section title="Account">
        <ListGroup>
          <DownloadDataRow />
          <ListRow icon="log-out-outline" title="Sign out" onPress={() => setIsSignOutOpen(true)} />
          <ListRow
            icon="trash-outline"
            title="Delete my account"
            isDestructive
            onPress={() => navigation.navigate("DeleteAccount")}
          />
        </ListGroup>
      </Section>
      <AppText variant="caption" color="textMuted" align="center">
        Signed in as {user.email ?? user.phone}
      </AppText>
      <SignOutSheet isOpen={isSignOutOpen} onClose={() => setIsSignOutOpen(false)} />
    </Screen>
  );
}
