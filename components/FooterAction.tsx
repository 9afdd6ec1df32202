import type { ComponentProps, ReactElement } from "react";

import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { ActionError } from "@/domain/ActionError";

import { AppText } from "./AppText";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";

interface FooterActionProps extends ComponentProps<typeof Button> {
  /** One line above the button, such as the remaining quota. */
  hint?: string;
  /** Replaces `hint` while offline. */
  offlineHint?: string;
  error?: ActionError | null;
}

/** A screen's main button for work that needs the server: it shows the failure, and says why it is disabled offline. */
export function FooterAction({
  hint,
  offlineHint = "You need a connection for this.",
  error = null,
  isDisabled = false,
  ...buttonProps
}: FooterActionProps): ReactElement {
  const isOnline = useIsOnline();
  const displayedHint = isOnline ? hint : offlineHint;

  return (
    <>
      <ErrorNotice error={error} />
      {displayedHint !== undefined && (
        <AppText variant="caption" color="textMuted" align="center">
          {displayedHint}
        </AppText>
      )}
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
    </>
  );
}
