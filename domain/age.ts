import type { CalendarDate } from "./time";

export const MINIMUM_AGE = 18;

/** Compares month and day as text, so a 29 February birthday counts from 1 March in a common year. */
export function calculateAge(birthDate: CalendarDate, currentDate: CalendarDate): number {
  const yearDifference = Number(currentDate.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const hasBirthdayPassed = currentDate.slice(5) >= birthDate.slice(5);
  return hasBirthdayPassed ? yearDifference : yearDifference - 1;
}
