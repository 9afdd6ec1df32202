import type { ScreenTable } from "../navigation/routes";
import { CheckInScreen } from "./CheckInScreen";

export const checkInScreens: ScreenTable = {
  CheckIn: CheckInScreen,
};
