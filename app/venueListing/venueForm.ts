import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, type UseFormReturn } from "react-hook-form";
import { type InferType, string } from "yup";

import { venueInputSchema } from "@/domain/partnerSchemas";

/** The input of the venue actions, with the fields that only the form needs. */
export const venueFormSchema = venueInputSchema.shape({
  city: string().required("Choose a city from the list."),
  countryCode: string().defined(),
  /** The stored cover, unless it has been removed. */
  coverPhotoId: string().defined().nullable(),
  /** A cover that has been picked but not uploaded. It replaces the stored one. */
  coverPhotoBase64: string().defined().nullable(),
});

export type VenueFormValues = InferType<typeof venueFormSchema>;

const EMPTY_VALUES: Partial<VenueFormValues> = {
  name: "",
  description: "",
  address: "",
  phone: "",
  city: "",
  countryCode: "",
  coverPhotoId: null,
  coverPhotoBase64: null,
};

export function useVenueForm(initialValues: Partial<VenueFormValues> | undefined): UseFormReturn<VenueFormValues> {
  return useForm<VenueFormValues>({
    resolver: yupResolver(venueFormSchema),
    defaultValues: { ...EMPTY_VALUES, ...initialValues },
    mode: "onChange",
  });
}
