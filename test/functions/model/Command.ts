import type { ActionInput, ActionName } from "@/domain/actions";
import { runAction } from "@/test/support/runAction";

import type { Model, Simulation } from "./Simulation";
import type { State } from "./State";

export interface Call {
  description: string;
  callerId?: string;
  /** True if a repeat of the call may have a further effect. */
  isCumulative?: boolean;
  executeCall: (simulation: Simulation) => unknown;
  /** Runs once, if the call succeeds. */
  updateModel?: (model: Model) => void;
}

/** Keeps the `items` that suit a command. In a step that imitates a stale screen, it keeps them all. */
export type SelectTargets = <Item>(items: Item[], isSuitable: (item: Item) => boolean) => Item[];

export interface Command {
  /** The relative frequency among the commands that have a call to make. */
  weight: number;
  listCalls: (state: State, selectTargets: SelectTargets) => Call[];
}

export function defineCommand(weight: number, listCalls: Command["listCalls"]): Command {
  return { weight, listCalls };
}

export function buildCall<Name extends ActionName>(callerId: string, action: Name, input: ActionInput<Name>): Call {
  return {
    description: `${callerId} ${JSON.stringify(input)}`,
    callerId,
    executeCall: ({ server }) => runAction(server, callerId, action, input),
  };
}

/** Returns the same call for each member of a request or a date. */
export function buildMemberCalls<Name extends ActionName>(
  { memberIds }: { memberIds: string[] },
  action: Name,
  input: ActionInput<Name>,
): Call[] {
  return memberIds.map((userId) => buildCall(userId, action, input));
}
