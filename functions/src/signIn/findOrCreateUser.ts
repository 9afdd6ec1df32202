import { randomUUID } from "node:crypto";

import type { Transaction } from "firebase-admin/firestore";

import type { Contact } from "../../../domain/contact";
import { buildSuspension } from "../../../domain/models/review";
import { buildNewUser, type User } from "../../../domain/models/user";
import type { ServerContext } from "../core/context";
import { createKeyedHash } from "../core/createKeyedHash";
import { getContactFields } from "./contacts";

/** Returns the one account of `contact`. Call it after the transaction's other reads and before its writes. */
export async function findOrCreateUser(
  context: ServerContext,
  transaction: Transaction,
  contact: Contact,
): Promise<User> {
  const users = context.getCollection("users");
  const contactRef = context.getCollection("contacts").doc(createKeyedHash(context, contact.value));
  const { userId, isSuspended } = (await transaction.get(contactRef)).data() ?? { userId: null, isSuspended: false };
  const existingUser = userId === null ? undefined : (await transaction.get(users.doc(userId))).data();
  if (existingUser !== undefined) {
    return existingUser;
  }

  const nowMs = context.clock.getCurrentTimeMs();
  const newUser = buildNewUser({ id: randomUUID(), ...getContactFields(contact), createdAt: nowMs });
  const user: User = isSuspended ? { ...newUser, status: "suspended", suspendedAt: nowMs } : newUser;

  transaction.create(users.doc(user.id), user);
  // An inherited suspension moves from the contact to the account, where a reviewer can lift it.
  transaction.set(contactRef, { userId: user.id, isSuspended: false });
  if (isSuspended) {
    const suspension = buildSuspension({ userId: user.id, suspendedAt: nowMs });
    transaction.create(context.getCollection("suspensions").doc(user.id), suspension);
  }
  return user;
}
