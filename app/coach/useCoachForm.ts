import { yupResolver } from "@hookform/resolvers/yup";
import { useForm, type UseFormReturn } from "react-hook-form";

import type { CoachDetails } from "@/domain/models/coach";
import { coachDetailsSchema } from "@/domain/partnerSchemas";

const EMPTY_DETAILS: CoachDetails = { name: "", headline: "", topics: [], bio: "", credentials: "" };

export function useCoachForm(initialValues: Partial<CoachDetails> | undefined): UseFormReturn<CoachDetails> {
  return useForm({
    resolver: yupResolver(coachDetailsSchema),
    defaultValues: { ...EMPTY_DETAILS, ...initialValues },
    mode: "onChange",
  });
}
