import { ActionError } from "../../../domain/ActionError";
import type { ActionContext } from "../core/context";

export function assertNotInvolved({ userId }: ActionContext, involvedUserIds: (string | null)[]): void {
  if (involvedUserIds.includes(userId)) {
    throw new ActionError("conflictOfInterest", `reviewerId=${userId} is involved in the decision`);
  }
}
