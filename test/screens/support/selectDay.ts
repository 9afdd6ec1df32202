import { fireEventAsync, screen, within } from "@testing-library/react-native";
import { Dimensions, ScrollView } from "react-native";

import { advanceTime } from "./renderApp";

// `WeekCalendar` scrolls to this page after a short timeout.
const INITIAL_PAGE_INDEX = 50;
const SCROLL_DELAY_MS = 100;

/** `WeekCalendar` renders no days until its scroll view reports a size and an offset, as only a native one does. */
async function layOutWeekPicker() {
  const { width, height } = Dimensions.get("window");
  const scrollView = within(screen.getByLabelText("Day")).UNSAFE_getByType(ScrollView);
  await fireEventAsync(scrollView, "layout", { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
  await advanceTime(SCROLL_DELAY_MS);
  await fireEventAsync.scroll(scrollView, { nativeEvent: { contentOffset: { x: INITIAL_PAGE_INDEX * width, y: 0 } } });
}

/** Selects a day of the week on which `WeekPicker` opens. */
export async function selectDay(name: string | RegExp) {
  await layOutWeekPicker();
  await fireEventAsync.press(screen.getByRole("radio", { name }));
}
