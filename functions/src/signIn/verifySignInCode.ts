import { FirebaseAuthError } from "firebase-admin/auth";
import { object, string } from "yup";

import { ActionError } from "../../../domain/ActionError";
import type { VerifySignInCodeOutput } from "../../../domain/actions/signInActions";
import type { Contact } from "../../../domain/contact";
import type { User } from "../../../domain/models/user";
import { MAX_SIGN_IN_ATTEMPT_COUNT, normalizeSignInCode } from "../../../domain/signInCodes";
import { HOUR_MS } from "../../../domain/time";
import type { ServerContext } from "../core/context";
import { createKeyedHash } from "../core/createKeyedHash";
import { enforceRateLimit } from "../core/enforceRateLimit";
import { parseInput } from "../core/parseInput";
import { contactInputSchema, hashSignInCode, parseContact } from "./contacts";
import { findOrCreateUser } from "./findOrCreateUser";

const IP_ADDRESS_RATE_LIMIT = { maxCount: 200, windowMs: HOUR_MS };

const payloadSchema = object({ contact: contactInputSchema, code: string().required().max(32) });

type AttemptResult = { isCorrect: true; user: User } | { isCorrect: false; remainingAttemptCount: number };

/** A wrong code is a result, because throwing would roll back the incremented `attemptCount`. */
function attemptCode(context: ServerContext, contact: Contact, code: string): Promise<AttemptResult> {
  const codeRef = context.getCollection("signInCodes").doc(createKeyedHash(context, contact.value));

  return context.firestore.runTransaction(async (transaction): Promise<AttemptResult> => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (storedCode?.codeHash == null || storedCode.expiresAt <= context.clock.getCurrentTimeMs()) {
      throw new ActionError("signInCodeExpired", "The contact has no unused, unexpired code");
    }
    if (storedCode.attemptCount >= MAX_SIGN_IN_ATTEMPT_COUNT) {
      return { isCorrect: false, remainingAttemptCount: 0 };
    }
    if (storedCode.codeHash !== hashSignInCode(context, contact, code)) {
      const attemptCount = storedCode.attemptCount + 1;
      transaction.update(codeRef, { attemptCount });
      return { isCorrect: false, remainingAttemptCount: MAX_SIGN_IN_ATTEMPT_COUNT - attemptCount };
    }

    const user = await findOrCreateUser(context, transaction, contact);
    transaction.update(codeRef, { codeHash: null });
    return { isCorrect: true, user };
  });
}

/** The claim goes on the Auth record: one in the custom token would outlive a change of role for the whole session. */
async function saveAuthRecord({ auth }: ServerContext, { id, role }: User): Promise<void> {
  try {
    await auth.createUser({ uid: id });
  } catch (error) {
    const isReturningUser = error instanceof FirebaseAuthError && error.code === "auth/uid-already-exists";
    if (!isReturningUser) {
      throw error;
    }
  }
  await auth.setCustomUserClaims(id, { role });
}

/** Exchanges a one-time code for a Firebase custom token, and creates the account on the first sign-in. */
export async function verifySignInCode(
  context: ServerContext,
  payload: unknown,
  ipAddress: string,
): Promise<VerifySignInCodeOutput> {
  const input = parseInput(payloadSchema, payload);
  const contact = parseContact(input.contact);
  await enforceRateLimit(context, `verifySignInCode:${ipAddress}`, IP_ADDRESS_RATE_LIMIT);

  const result = await attemptCode(context, contact, normalizeSignInCode(input.code));
  if (!result.isCorrect) {
    const { remainingAttemptCount } = result;
    const reason = remainingAttemptCount === 0 ? "signInAttemptsExhausted" : "signInCodeIncorrect";
    const message = `Code refused: remainingAttemptCount=${remainingAttemptCount}`;
    throw new ActionError(reason, message, { remainingAttemptCount });
  }

  await saveAuthRecord(context, result.user);
  return { customToken: await context.auth.createCustomToken(result.user.id) };
}
