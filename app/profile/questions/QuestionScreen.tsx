import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useKeyboardState } from "react-native-keyboard-controller";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Screen } from "@/components/Screen";

import type { ProfileFormValues } from "./profileForm";
import { PROFILE_QUESTIONS, type QuestionName } from "./profileQuestions";
import { QuestionHeading } from "./QuestionHeading";

interface QuestionScreenProps {
  questionName: QuestionName;
  header: ReactNode;
  /** Shown once the question's selection is complete. */
  footer: ReactNode;
}

/** One question of the profile form, which a `FormProvider` above must supply. */
export function QuestionScreen({ questionName, header, footer }: QuestionScreenProps): ReactElement {
  const { title, companionText, Field, hasSearchResults, getHint, getSelectionPrompt } =
    PROFILE_QUESTIONS[questionName];
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);
  const values = useWatch<ProfileFormValues>();
  const selectionPrompt = getSelectionPrompt?.(values) ?? null;

  return (
    <Screen
      header={header}
      offlineMessage="You’re offline."
      footer={
        <>
          {getHint && (
            <AppText variant="caption" color="textMuted" align="center" aria-live="polite">
              {getHint(values)}
            </AppText>
          )}
          {selectionPrompt === null ? footer : <Button label={selectionPrompt} isDisabled onPress={() => undefined} />}
        </>
      }
    >
      {!(hasSearchResults && isKeyboardVisible) && <QuestionHeading title={title} companionText={companionText} />}
      <Field />
    </Screen>
  );
}
