import { fireEventAsync, screen, within } from "@testing-library/react-native";
import { ScrollView } from "react-native";

import { advanceTime } from "./renderApp";

// The list behind `WeekCalendar` renders its pages after a short timeout.
const RENDER_DELAY_MS = 100;

/** `WeekCalendar` renders no days until its scroll view reports a size, which the test renderer never does. */
export async function layOutWeekPicker() {
  const scrollView = within(screen.getByLabelText("Day")).UNSAFE_getByType(ScrollView);
  await fireEventAsync(scrollView, "layout", { nativeEvent: { layout: { x: 0, y: 0, width: 750, height: 116 } } });
  await advanceTime(RENDER_DELAY_MS);
}

/** Selects a day of the visible week in `WeekPicker`. */
export async function selectDay(name: string | RegExp) {
  await layOutWeekPicker();
  await fireEventAsync.press(screen.getByRole("radio", { name }));
}
