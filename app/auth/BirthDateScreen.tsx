import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactElement, useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { Keyboard } from "react-native";

import { FooterAction } from "@/components/FooterAction";
import { BirthdayCakeIllustration } from "@/components/illustrations/BirthdayCakeIllustration";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { CalendarDate } from "@/domain/time";

import { AuthHeading } from "./AuthHeading";
import { BirthDateField } from "./BirthDateField";
import { birthDateFormSchema, joinDateParts } from "./birthDateForm";
import { ConfirmBirthDateSheet } from "./ConfirmBirthDateSheet";
import { SettingsButton } from "./SettingsButton";

export function BirthDateScreen(): ReactElement {
  const [unconfirmedDate, setUnconfirmedDate] = useState<CalendarDate | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(birthDateFormSchema),
    defaultValues: { dateParts: { day: "", month: "", year: "" } },
  });

  const submitForm = handleSubmit(({ dateParts }) => {
    Keyboard.dismiss();
    setUnconfirmedDate(joinDateParts(dateParts));
  });

  return (
    <Screen
      header={<StackHeader actions={<SettingsButton />} />}
      footer={<FooterAction label="Continue" onPress={() => void submitForm()} />}
      offlineMessage="You’re offline."
    >
      <AuthHeading
        illustration={<BirthdayCakeIllustration />}
        title="When were you born?"
        message="Others only ever see your age."
      />
      <Controller
        control={control}
        name="dateParts"
        render={({ field, fieldState }) => (
          <BirthDateField dateParts={field.value} onChange={field.onChange} errorMessage={fieldState.error?.message} />
        )}
      />
      {unconfirmedDate !== null && (
        <ConfirmBirthDateSheet birthDate={unconfirmedDate} onClose={() => setUnconfirmedDate(null)} />
      )}
    </Screen>
  );
}
