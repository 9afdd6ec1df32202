import { ActionError } from "../../../domain/ActionError";
import type { User } from "../../../domain/models/user";

export function assertCanApply(user: User, role: "venue" | "coach"): void {
  if (user.status !== "active") {
    throw new ActionError("accountInactive", `userId=${user.id} has status=${user.status}`);
  }
  if (user.onboardedAt !== null) {
    throw new ActionError("alreadyOnboarded", `userId=${user.id} is already onboarded with role=${user.role}`);
  }
  if (user.requestedRole !== role) {
    throw new ActionError("permissionDenied", `requestedRole=${String(user.requestedRole)} is not role=${role}`);
  }
}
