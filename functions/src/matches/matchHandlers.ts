import type { matchActions } from "../../../domain/actions/matchActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { deleteVisualRef } from "../visualRefs/deleteVisualRef";
import { uploadVisualRef } from "../visualRefs/uploadVisualRef";
import { passMatch } from "./passMatch";
import { refreshMatches } from "./refreshMatches";

export const matchHandlers: ActionHandlers<keyof typeof matchActions> = {
  refreshMatches,
  passMatch,
  uploadVisualRef,
  deleteVisualRef,
};
