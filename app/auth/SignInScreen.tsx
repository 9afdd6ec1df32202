import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { FooterAction } from "@/components/FooterAction";
import { FormTextField } from "@/components/FormTextField";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useAdapters } from "@/contexts/AdaptersContext";
import { MAX_CONTACT_LENGTH } from "@/domain/contact";
import { useAsyncTask } from "@/hooks/useAsyncTask";
import { useNow } from "@/hooks/useNow";
import { requestSignInCode } from "@/services/backend/signIn";

import { AuthHeading } from "./AuthHeading";
import { CONTACT_FORMS } from "./contactForms";
import { formatSignInError } from "./formatSignInError";

export function SignInScreen({ navigation, route }: ScreenProps<"SignIn">): ReactElement {
  const { kind } = route.params;
  const { title, message, Illustration, fieldProps, schema } = CONTACT_FORMS[kind];
  const { backend } = useAdapters();
  const nowMs = useNow();
  const { runTask, isPending, error, clearError } = useAsyncTask();
  const { control, handleSubmit } = useForm({ resolver: yupResolver(schema), defaultValues: { contact: "" } });

  function requestCode({ contact }: { contact: string }): void {
    const openCodeEntry = (): void => navigation.navigate("VerifyCode", { contact: { kind, value: contact } });

    runTask(() => requestSignInCode(backend, contact), {
      onSuccess: openCodeEntry,
      onError({ reason }) {
        // The earlier code is still valid, as after a timeout or a step back.
        if (reason === "signInCodeRecentlySent") {
          clearError();
          openCodeEntry();
        }
      },
    });
  }

  const submitForm = (): void => void handleSubmit(requestCode)();

  const footer =
    error?.reason === "phoneSignInUnavailable" ? (
      <Button label="Use email instead" onPress={() => navigation.replace("SignIn", { kind: "email" })} />
    ) : (
      <FooterAction label={error === null ? "Send my code" : "Try again"} onPress={submitForm} isPending={isPending} />
    );

  return (
    <Screen header={<StackHeader />} footer={footer} offlineMessage="You’re offline.">
      <AuthHeading illustration={<Illustration />} title={title} message={message} />
      <FormTextField
        {...fieldProps}
        control={control}
        name="contact"
        errorMessage={error === null ? undefined : formatSignInError(error, nowMs)}
        maxLength={MAX_CONTACT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        returnKeyType="send"
        onChange={clearError}
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
