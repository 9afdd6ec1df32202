import { addDays, type CalendarDate } from "./time";

export const MINIMUM_AGE = 18;

const MAXIMUM_AGE = 120;

/** Compares month and day as text, so a 29 February birthday counts from 1 March in a common year. */
export function calculateAge(birthDate: CalendarDate, currentDate: CalendarDate): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasBirthdayPassed = currentDate.slice(5) >= birthDate.slice(5);
  return hasBirthdayPassed ? yearDifference : yearDifference - 1;
}

/** True for a day that exists in the calendar, is not after `currentDate` and gives an age of at most 120. */
export function isValidBirthDate(birthDate: string, currentDate: CalendarDate): boolean {
  // dayjs rolls 31 February over into March, so only a real date survives the round trip.
  const isCalendarDate = /^\d{4}-\d{2}-\d{2}$/.test(birthDate) && addDays(birthDate, 0) === birthDate;
  return isCalendarDate && birthDate <= currentDate && calculateAge(birthDate, currentDate) <= MAXIMUM_AGE;
}
