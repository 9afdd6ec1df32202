import { yupResolver } from "@hookform/resolvers/yup";
import { type DefaultValues, useForm, type UseFormReturn } from "react-hook-form";
import { type InferType, string } from "yup";

import { profileSchema } from "@/domain/profileSchema";

/** `city` is the name of `cityId`, and is empty while no city is selected. */
export const profileFormSchema = profileSchema.shape({ city: string().required() });

export type ProfileFormValues = InferType<typeof profileFormSchema>;

export function useProfileForm(defaultValues: DefaultValues<ProfileFormValues>): UseFormReturn<ProfileFormValues> {
  return useForm<ProfileFormValues>({ resolver: yupResolver(profileFormSchema), defaultValues, mode: "onChange" });
}
