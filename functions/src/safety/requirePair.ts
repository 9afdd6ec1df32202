import { ActionError } from "../../../domain/ActionError";
import type { Pair } from "../../../domain/models/pair";
import type { ActionContext } from "../core/context";
import { findPair } from "../pairs/pairs";

/** Throws `notFound` unless a match or a request connects the caller and `otherUserId`. */
export async function requirePair(context: ActionContext, otherUserId: string): Promise<Pair> {
  const pair = await findPair(context, [context.userId, otherUserId]);
  if (pair === null) {
    throw new ActionError("notFound", `userId=${context.userId} has no history with otherUserId=${otherUserId}`);
  }
  return pair;
}
