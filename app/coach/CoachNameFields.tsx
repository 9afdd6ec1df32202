import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { FormTextField } from "@/components/FormTextField";
import type { CoachDetails } from "@/domain/models/coach";
import { MAX_LENGTHS } from "@/domain/partnerSchemas";

export function CoachNameFields(): ReactElement {
  const { control, setFocus } = useFormContext<CoachDetails>();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Your name"
        placeholder="As it appears on your articles"
        maxLength={MAX_LENGTHS.name}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("headline")}
      />
      <FormTextField
        control={control}
        name="headline"
        label="Headline"
        placeholder="What you do, in one line"
        maxLength={MAX_LENGTHS.headline}
        returnKeyType="done"
      />
    </>
  );
}
