import type { slotActions } from "../../../domain/actions/slotActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { closeDateRange } from "./closeDateRange";
import { previewClosure } from "./previewClosure";
import { previewSlots } from "./previewSlots";
import { publishSlots } from "./publishSlots";
import { removeSlot } from "./removeSlot";
import { removeTable } from "./removeTable";
import { saveTable } from "./saveTable";

export const slotHandlers: ActionHandlers<keyof typeof slotActions> = {
  closeDateRange,
  previewClosure,
  previewSlots,
  publishSlots,
  removeSlot,
  removeTable,
  saveTable,
};
