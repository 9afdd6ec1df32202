import type { ReactElement } from "react";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import type { ActionError } from "@/domain/ActionError";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { UnlitCandleIllustration } from "./illustrations/UnlitCandleIllustration";

interface ErrorStateProps {
  error: ActionError;
  onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      illustration={<UnlitCandleIllustration />}
      isIllustrationOptional
      title="We couldn’t load this"
      message={ERROR_MESSAGES[error.reason]}
    >
      <Button label="Try again" variant="secondary" icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}
