import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { formatCountdown } from "@/domain/formatTime";

import { ResumeMatchingButton } from "./ResumeMatchingButton";
import type { DeliveryState } from "./useMatchDelivery";

const MESSAGES: Record<Exclude<DeliveryState["kind"], "countdown">, string> = {
  searching: "Looking for your next introduction…",
  noCandidates: "Nobody else nearby fits right now.",
  paused: "New introductions are paused.",
  offline: "Another introduction is due once you’re back online.",
  failed: "We couldn’t look for your next introduction.",
};

interface DeliveryFootnoteProps {
  state: DeliveryState;
  onRetry: () => void;
}

/** The short form of `DeliveryPanel`, shown below today's matches. */
export function DeliveryFootnote({ state, onRetry }: DeliveryFootnoteProps): ReactElement {
  const navigation = useNavigation();

  if (state.kind === "countdown") {
    return (
      <AppText variant="caption" color="textMuted" align="center" role="timer">
        Your next introduction arrives in{" "}
        <AppText variant="captionStrong" color="primary">
          {formatCountdown(state.remainingMs)}
        </AppText>
        .
      </AppText>
    );
  }

  return (
    <Column>
      <AppText variant="caption" color="textMuted" align="center">
        {MESSAGES[state.kind]}
      </AppText>
      {state.kind === "paused" && <ResumeMatchingButton variant="text" />}
      {state.kind === "failed" && <Button label="Try again" variant="text" onPress={onRetry} />}
      {state.kind === "noCandidates" && (
        <Button label="Edit preferences" variant="text" onPress={() => navigation.navigate("EditProfile")} />
      )}
    </Column>
  );
}
