import { type ReactElement, useState } from "react";

import { useShowToast } from "@/contexts/ToastContext";
import type { SubmissionKind } from "@/domain/models/review";
import { useAction } from "@/hooks/useAction";

import type { ScreenProps } from "../navigation/routes";
import { ReasonForm } from "./ReasonForm";

const SUGGESTIONS: Record<SubmissionKind, Record<string, string>> = {
  venue: {
    "Pin or address": "The pin doesn’t match the address.",
    "Phone number": "We couldn’t reach you on this phone number.",
    "Cover photo": "Please use a clear photo of the venue itself.",
    Description: "Please describe the place, without offers or links.",
  },
  coach: {
    Training: "We couldn’t confirm your training or experience.",
    Promises: "Please don’t promise results.",
    Advertising: "Please remove prices, offers and contact details.",
  },
  article: {
    "Unsafe advice": "Some of this advice could put a member at risk.",
    Links: "Please remove links that don’t support the article.",
    Advertising: "Please remove prices, offers and contact details.",
  },
};

export function RejectSubmissionScreen({ route }: ScreenProps<"RejectSubmission">): ReactElement {
  const { kind, ...revision } = route.params;
  const showToast = useShowToast();
  const rejectSubmission = useAction("rejectSubmission");
  const [isSubmitted, setIsSubmitted] = useState(false);

  function handleRejected(): void {
    showToast("Rejected. We’ve sent them your reason.");
    setIsSubmitted(true);
  }

  return (
    <ReasonForm
      title={`Reject ${kind}`}
      heading="What needs to change?"
      hint="They’ll read this word for word, and can send a new version."
      suggestions={SUGGESTIONS[kind]}
      submitLabel="Reject and send reason"
      onSubmit={(reason) => rejectSubmission.runAction({ ...revision, reason }, { onSuccess: handleRejected })}
      task={rejectSubmission}
      isSubmitted={isSubmitted}
    />
  );
}
