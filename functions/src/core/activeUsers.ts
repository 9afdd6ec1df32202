import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { User } from "../../../domain/models/user";
import type { ActionContext, ServerContext } from "./context";
import { readDocument } from "./readDocument";

/** Returns null unless the account is active. The read serializes `transaction` with a suspension or deletion request. */
export async function getActiveUser(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<User | null> {
  const user = (await readDocument(transaction, context.getCollection("users").doc(userId))).data();
  return user?.status === "active" ? user : null;
}

/** Repeats the router's status check, for a transaction that would otherwise restore what a deactivation hides. */
export async function assertCallerActive(context: ActionContext, transaction: Transaction): Promise<void> {
  if ((await getActiveUser(context, transaction, context.userId)) === null) {
    throw new ActionError("accountInactive", `userId=${context.userId} is no longer active`);
  }
}
