import { type ActionInput, type ActionName, type ActionOutput, ACTIONS } from "@/domain/actions";
import { type ActionDefinition, CALLABLE_NAMES, DEFAULT_TIMEOUT_MS } from "@/domain/actions/actionDefinition";

import type { Backend } from "./Backend";

export function callAction<Name extends ActionName>(
  backend: Backend,
  action: Name,
  input: ActionInput<Name>,
): Promise<ActionOutput<Name>> {
  const { audience, timeoutMs = DEFAULT_TIMEOUT_MS }: ActionDefinition = ACTIONS[action];
  return backend.callFunction(CALLABLE_NAMES[audience], { action, input }, timeoutMs) as Promise<ActionOutput<Name>>;
}
