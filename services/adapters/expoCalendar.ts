import type { Calendar } from "./Calendar";

export const expoCalendar: Calendar = {};
