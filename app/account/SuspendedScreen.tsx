import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ClosedDoorIllustration } from "@/components/illustrations/ClosedDoorIllustration";
import { Screen } from "@/components/Screen";
import { SUPPORT_EMAIL } from "@/constants/supportEmail";
import { useUser } from "@/contexts/UserContext";
import type { User } from "@/domain/models/user";
import { useOpenUrl } from "@/hooks/useOpenUrl";

import type { ScreenProps } from "../navigation/routes";

function describeEffects({ role, onboardedAt }: User): string {
  if (onboardedAt === null) {
    return "This email or number belonged to an account that was suspended, and that still applies.";
  }
  if (role === "venue") {
    return "Your listing is hidden, and your upcoming bookings have been cancelled.";
  }
  if (role === "coach") {
    return "Your profile and your articles are hidden from members.";
  }
  return "Your profile is hidden, your chats are closed and your upcoming dates have been cancelled.";
}

export function SuspendedScreen({ navigation }: ScreenProps<"Suspended">): ReactElement {
  const user = useUser();
  const openUrl = useOpenUrl();

  return (
    <Screen
      footer={
        <>
          <Button label="Contact support" icon="mail-outline" onPress={() => openUrl(`mailto:${SUPPORT_EMAIL}`)} />
          <Button label="Sign out or delete account" variant="text" onPress={() => navigation.navigate("Settings")} />
        </>
      }
    >
      <EmptyState
        illustration={<ClosedDoorIllustration />}
        title="Your account is suspended"
        message={describeEffects(user)}
      >
        <AppText variant="caption" color="textMuted" align="center">
          Think we’ve got it wrong? Write to{"\n"}
          <AppText variant="captionStrong">{SUPPORT_EMAIL}</AppText>
        </AppText>
      </EmptyState>
    </Screen>
  );
}
