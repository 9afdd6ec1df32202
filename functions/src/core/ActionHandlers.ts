import type { ActionInput, ActionName, ActionOutput } from "../../../domain/actions";
import type { ActionContext } from "./context";

export type ActionHandlers<Names extends ActionName> = {
  [Name in Names]: (context: ActionContext, input: ActionInput<Name>) => Promise<ActionOutput<Name>>;
};
