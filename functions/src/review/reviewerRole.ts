import { normalizeContact } from "../../../domain/contact";
import type { User } from "../../../domain/models/user";
import type { EpochMs } from "../../../domain/time";
import type { DatabaseContext } from "../core/context";
import { listData } from "../core/documents";
import { changeRole } from "../partners/changeRole";

async function getUserByContact(context: DatabaseContext, contactInput: string): Promise<User> {
  const contact = normalizeContact(contactInput);
  if (contact === null) {
    throw new Error(`contact=${contactInput} is neither an email address nor an E.164 phone number`);
  }
  const [user] = listData(await context.getCollection("users").where(contact.kind, "==", contact.value).limit(1).get());
  if (user === undefined) {
    throw new Error(`No account has contact=${contact.value}`);
  }
  return user;
}

/** An onboarded account is refused, because its profile or listing would stay visible with no account to manage it. */
function assertCanBecomeReviewer({ status, role, onboardedAt }: User): void {
  if (status !== "active") {
    throw new Error(`The account has status=${status}, but must be active: past the age gate and the terms`);
  }
  if (onboardedAt !== null && role !== "reviewer") {
    throw new Error(`The account is onboarded with role=${role}; a reviewer needs a separate account`);
  }
}

function assertIsReviewer({ role }: User): void {
  if (role !== "reviewer") {
    throw new Error(`The account has role=${role}, not role=reviewer`);
  }
}

/** For the operator's script only: no action may call this. */
export async function grantReviewerRole(context: DatabaseContext, contact: string, nowMs: EpochMs): Promise<void> {
  await changeRole(context, await getUserByContact(context, contact), {
    userFields: { role: "reviewer", onboardedAt: nowMs },
    assertAllowed: assertCanBecomeReviewer,
  });
}

/** Returns the account to onboarding. Rules and router read the user document, so a signed-in session loses access at once. */
export async function revokeReviewerRole(context: DatabaseContext, contact: string): Promise<void> {
  await changeRole(context, await getUserByContact(context, contact), {
    userFields: { role: "member", onboardedAt: null },
    assertAllowed: assertIsReviewer,
  });
}
