import type { PropsWithChildren, ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { FieldError } from "@/components/FieldError";

interface FeedbackQuestionProps extends PropsWithChildren {
  question: string;
  errorMessage: string | undefined;
}

/** A labelled group of radio buttons. */
export function FeedbackQuestion({ question, errorMessage, children }: FeedbackQuestionProps): ReactElement {
  return (
    <Column gap="sm">
      <AppText variant="bodyStrong" role="heading">
        {question}
      </AppText>
      <Column role="radiogroup" aria-label={question}>
        {children}
      </Column>
      <FieldError message={errorMessage} />
    </Column>
  );
}
