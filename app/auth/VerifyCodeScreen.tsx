import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { AppText } from "@/components/AppText";
import { FooterAction } from "@/components/FooterAction";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useAdapters } from "@/contexts/AdaptersContext";
import type { ActionError } from "@/domain/ActionError";
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from "@/domain/signInCodes";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import { useNow } from "@/hooks/useNow";
import { signInWithCode } from "@/services/backend/signIn";

import { AuthHeading } from "./AuthHeading";
import { CodeField } from "./CodeField";
import { CONTACT_FORMS } from "./contactForms";
import { formatSignInError } from "./formatSignInError";
import { ResendCodeButton } from "./ResendCodeButton";

export function VerifyCodeScreen({ route }: ScreenProps<"VerifyCode">): ReactElement {
  const { contact } = route.params;
  const { Illustration } = CONTACT_FORMS[contact.kind];
  const { backend } = useAdapters();
  const nowMs = useNow();
  const [code, setCode] = useState("");
  const { runTask, isPending, error, clearError } = useAsyncTask();
  const isCodeComplete = code.length === SIGN_IN_CODE_LENGTH;

  function clearIncorrectCode({ reason }: ActionError): void {
    if (reason === "signInCodeIncorrect") {
      setCode("");
    }
  }

  function submitCode(submittedCode: string): void {
    runTask(() => signInWithCode(backend, contact.value, submittedCode), { onError: clearIncorrectCode });
  }

  function changeCode(nextCode: string): void {
    clearError();
    setCode(nextCode);
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  return (
    <Screen
      header={<StackHeader />}
      offlineMessage="You’re offline."
      footer={
        <FooterAction
          label={error !== null && isCodeComplete ? "Try again" : "Sign in"}
          onPress={() => submitCode(code)}
          isDisabled={!isCodeComplete}
          isPending={isPending}
        />
      }
    >
      <AuthHeading
        illustration={<Illustration />}
        title="Enter your code"
        message={
          <>
            We sent it to <AppText variant="bodyStrong">{contact.value}</AppText>.{"\n"}It works for{" "}
            {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </>
        }
      />
      <CodeField
        code={code}
        onChange={changeCode}
        errorMessage={error === null ? undefined : formatSignInError(error, nowMs)}
      />
      <ResendCodeButton contact={contact.value} onResent={() => changeCode("")} />
    </Screen>
  );
}
