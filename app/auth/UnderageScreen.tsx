import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { MINIMUM_AGE } from "@/domain/age";
import { useSignOut } from "@/hooks/useSignOut";

import { SettingsButton } from "./SettingsButton";

export function UnderageScreen({ navigation }: ScreenProps<"Underage">): ReactElement {
  const signOut = useSignOut();

  return (
    <Screen
      header={<StackHeader actions={<SettingsButton />} />}
      footer={
        <>
          <Button label="Sign out" onPress={signOut} />
          <Button label="Delete my details" variant="secondary" onPress={() => navigation.navigate("DeleteAccount")} />
        </>
      }
    >
      <EmptyState
        illustration={<UnlitCandleIllustration />}
        title="Candlelit is for adults"
        message={`You need to be ${MINIMUM_AGE} or over to join, so this account can’t be used. Nothing about you has been shown to anyone.`}
      />
    </Screen>
  );
}
