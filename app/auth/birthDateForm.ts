import { type InferType, object, string } from "yup";

import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { isValidBirthDate } from "@/domain/age";
import { getDeviceTimeZone } from "@/domain/formatTime";
import { type CalendarDate, getLocalDate } from "@/domain/time";

const datePartsSchema = object({ day: string().defined(), month: string().defined(), year: string().defined() });

export type DateParts = InferType<typeof datePartsSchema>;

export function joinDateParts({ day, month, year }: DateParts): CalendarDate {
  return `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`;
}

export const birthDateFormSchema = object({
  dateParts: datePartsSchema.test("birthDate", ERROR_MESSAGES.birthDateInvalid, (dateParts) =>
    isValidBirthDate(joinDateParts(dateParts), getLocalDate(Date.now(), getDeviceTimeZone())),
  ),
});
