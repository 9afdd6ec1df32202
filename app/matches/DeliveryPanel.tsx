import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ErrorState } from "@/components/ErrorState";
import { Flicker } from "@/components/Flicker";
import { CompanionIllustration } from "@/components/illustrations/CompanionIllustration";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { PausedIllustration } from "@/components/illustrations/PausedIllustration";
import { TelescopeIllustration } from "@/components/illustrations/TelescopeIllustration";
import { sizes } from "@/constants/layout";

import { MatchCountdown } from "./MatchCountdown";
import { ResumeMatchingButton } from "./ResumeMatchingButton";
import type { DeliveryState } from "./useMatchDelivery";

interface DeliveryPanelProps {
  state: DeliveryState;
  onRetry: () => void;
}

/** The centre of Today while it has no match to show. */
export function DeliveryPanel({ state, onRetry }: DeliveryPanelProps): ReactElement {
  const navigation = useNavigation();

  switch (state.kind) {
    case "countdown":
      return <MatchCountdown remainingMs={state.remainingMs} />;
    case "searching":
      return (
        <EmptyState
          illustration={
            <Flicker>
              <CompanionIllustration size={sizes.illustration} hasGlow />
            </Flicker>
          }
          title="Choosing with care"
          message="Your companion is looking for someone you’d like to meet."
        />
      );
    case "noCandidates":
      return (
        <EmptyState
          illustration={<TelescopeIllustration />}
          title="Nobody new just yet"
          message="No one nearby fits right now, so today’s introduction is still yours. We’ll keep looking, and a wider age range may help."
        >
          <Button label="Edit preferences" onPress={() => navigation.navigate("EditProfile")} />
        </EmptyState>
      );
    case "paused":
      return (
        <EmptyState
          illustration={<PausedIllustration />}
          title="Introductions are paused"
          message="You won’t meet anyone new, and nobody new will see you. Your dates and chats carry on."
        >
          <ResumeMatchingButton variant="primary" />
        </EmptyState>
      );
    case "offline":
      return (
        <EmptyState
          illustration={<EmptyTableIllustration />}
          title="An introduction is due"
          message="We’ll look once you’re back online."
        />
      );
    case "failed":
      return <ErrorState error={state.error} onRetry={onRetry} />;
  }
}
