import type { ScreenTable } from "../navigation/routes";
import { BlockedUsersScreen } from "./BlockedUsersScreen";
import { ReportScreen } from "./ReportScreen";

export const safetyScreens: ScreenTable = {
  Report: ReportScreen,
  BlockedUsers: BlockedUsersScreen,
};
