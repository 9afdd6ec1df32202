import type { reviewActions } from "../../../domain/actions/reviewActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { approveSubmission } from "./approveSubmission";
import { dismissReport } from "./dismissReport";
import { liftSuspension } from "./liftSuspension";
import { rejectSubmission } from "./rejectSubmission";
import { suspendUser } from "./suspendUser";

export const reviewHandlers: ActionHandlers<keyof typeof reviewActions> = {
  approveSubmission,
  dismissReport,
  liftSuspension,
  rejectSubmission,
  suspendUser,
};
