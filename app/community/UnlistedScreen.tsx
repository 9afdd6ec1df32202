import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { Screen } from "@/components/Screen";

interface UnlistedScreenProps {
  title: "Article" | "Coach" | "Venue";
}

/** Replaces the page of an entry that was deleted or unlisted, for which a retry cannot succeed. */
export function UnlistedScreen({ title }: UnlistedScreenProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen title={title}>
      <EmptyState
        illustration={<UnlitCandleIllustration />}
        title="No longer here"
        message={`This ${title.toLowerCase()} isn’t on Candlelit any more.`}
      >
        <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
