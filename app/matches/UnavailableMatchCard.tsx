import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { useAction } from "@/hooks/useAction";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

import { MatchCardFrame } from "./MatchCardFrame";

interface UnavailableMatchCardProps {
  matchId: string;
}

export function UnavailableMatchCard({ matchId }: UnavailableMatchCardProps): ReactElement {
  const { runAction, isPending } = useAction("passMatch");
  const showErrorToast = useShowErrorToast();

  return (
    <MatchCardFrame isPadded>
      <EmptyState
        illustration={<UnlitCandleIllustration />}
        title="No longer available"
        message="This introduction has ended. There’s nothing you need to do."
      >
        <Button
          label="Dismiss"
          variant="secondary"
          isPending={isPending}
          onPress={() => runAction({ matchId }, { onError: showErrorToast })}
        />
      </EmptyState>
    </MatchCardFrame>
  );
}
