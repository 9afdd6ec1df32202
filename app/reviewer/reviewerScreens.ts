import type { ScreenTable } from "../navigation/routes";
import { RejectSubmissionScreen } from "./RejectSubmissionScreen";
import { ReviewerTabsScreen } from "./ReviewerTabsScreen";
import { ReviewReportScreen } from "./ReviewReportScreen";
import { ReviewSubmissionScreen } from "./ReviewSubmissionScreen";
import { SuspendedUsersScreen } from "./SuspendedUsersScreen";
import { SuspendUserScreen } from "./SuspendUserScreen";

export const reviewerScreens: ScreenTable = {
  ReviewerTabs: ReviewerTabsScreen,
  ReviewSubmission: ReviewSubmissionScreen,
  RejectSubmission: RejectSubmissionScreen,
  ReviewReport: ReviewReportScreen,
  SuspendUser: SuspendUserScreen,
  SuspendedUsers: SuspendedUsersScreen,
};
