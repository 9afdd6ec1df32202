import { ActionError } from "../../../domain/ActionError";
import type { ActionContext } from "./context";

export function getCallerVenueId({ user }: ActionContext): string {
  if (user.venueId === null) {
    throw new ActionError("permissionDenied", `userId=${user.id} owns no venue`);
  }
  return user.venueId;
}
