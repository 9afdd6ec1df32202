import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useShowToast } from "@/contexts/ToastContext";
import { RESEND_INTERVAL_MS } from "@/domain/signInCodes";
import { SECOND_MS } from "@/domain/time";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import { useNow } from "@/hooks/useNow";
import { requestSignInCode } from "@/services/backend/signIn";

import { formatSignInError } from "./formatSignInError";

interface ResendCodeButtonProps {
  contact: string;
  onResent: () => void;
}

export function ResendCodeButton({ contact, onResent }: ResendCodeButtonProps): ReactElement {
  const { backend } = useAdapters();
  const showToast = useShowToast();
  const nowMs = useNow(SECOND_MS);
  const [sentAt, setSentAt] = useState(nowMs);
  const { runTask, isPending, error } = useAsyncTask();
  const elapsedMs = Math.max(0, nowMs - sentAt);
  const remainingSeconds = Math.ceil((RESEND_INTERVAL_MS - elapsedMs) / SECOND_MS);

  function handleResent(): void {
    setSentAt(Date.now());
    showToast("We’ve sent you a new code.");
    onResent();
  }

  return (
    <>
      <Button
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : "Send a new code"}
        variant="text"
        isDisabled={remainingSeconds > 0}
        isPending={isPending}
        onPress={() => runTask(() => requestSignInCode(backend, contact), { onSuccess: handleResent })}
      />
      {error !== null && <Notice tone="danger" icon="alert-circle-outline" message={formatSignInError(error, nowMs)} />}
    </>
  );
}
