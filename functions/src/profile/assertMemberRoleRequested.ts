import { ActionError } from "../../../domain/ActionError";
import type { User } from "../../../domain/models/user";

/** Accepts a member, onboarded or not. Only a user who requested that role has agreed to the AI model's processing. */
export function assertMemberRoleRequested({ role, requestedRole }: User): void {
  if (role !== "member" || requestedRole !== "member") {
    throw new ActionError("permissionDenied", `Not a member: role=${role}, requestedRole=${String(requestedRole)}`);
  }
}
