import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import type { FeedbackAnswers } from "@/domain/actions/feedbackActions";

import { FeedbackQuestion } from "./FeedbackQuestion";

interface YesNoFieldProps {
  control: Control<FeedbackAnswers>;
  name: "met" | "again";
  question: string;
  yesLabel: string;
  noLabel: string;
}

export function YesNoField({ control, name, question, yesLabel, noLabel }: YesNoFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });

  return (
    <FeedbackQuestion question={question} errorMessage={fieldState.error?.message}>
      <Row isWrapping>
        <Chip role="radio" label={yesLabel} isSelected={field.value === true} onPress={() => field.onChange(true)} />
        <Chip role="radio" label={noLabel} isSelected={field.value === false} onPress={() => field.onChange(false)} />
      </Row>
    </FeedbackQuestion>
  );
}
