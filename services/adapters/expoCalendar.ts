import {
  CalendarDialogResultActions,
  createEventInCalendarAsync,
  requestCalendarPermissionsAsync,
} from "expo-calendar/legacy";
import { Platform } from "react-native";

import type { Calendar } from "./Calendar";

// From this version on, as on Android, the event editor runs outside the app and needs no permission.
const PERMISSIONLESS_IOS_VERSION = 17;

function isPermissionRequired(): boolean {
  return Platform.OS === "ios" && parseInt(Platform.Version, 10) < PERMISSIONLESS_IOS_VERSION;
}

export const expoCalendar: Calendar = {
  async addEvent({ startAt, endAt, ...eventFields }) {
    if (isPermissionRequired() && !(await requestCalendarPermissionsAsync()).granted) {
      return "denied";
    }
    const { action } = await createEventInCalendarAsync({
      ...eventFields,
      startDate: new Date(startAt),
      endDate: new Date(endAt),
    });
    return action === CalendarDialogResultActions.saved ? "saved" : "closed";
  },
};
