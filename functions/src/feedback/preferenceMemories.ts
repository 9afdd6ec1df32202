import type { Transaction } from "firebase-admin/firestore";

import type { TraitPreferences } from "../../../domain/models/feedback";
import { EMPTY_PREFERENCES } from "../../../domain/preferenceMemory";
import type { ActionContext } from "../core/context";

export async function getCallerPreferences(
  context: ActionContext,
  transaction: Transaction,
): Promise<TraitPreferences> {
  const snapshot = await transaction.get(context.getCollection("preferenceMemories").doc(context.userId));
  return snapshot.data() ?? EMPTY_PREFERENCES;
}

export function saveCallerPreferences(
  context: ActionContext,
  transaction: Transaction,
  { liked, disliked }: TraitPreferences,
): void {
  const { userId } = context;
  const updatedAt = context.clock.getCurrentTimeMs();
  transaction.set(context.getCollection("preferenceMemories").doc(userId), { userId, liked, disliked, updatedAt });
}
