import type { ActionInput } from "../../../domain/actions";
import { PENDING_LISTING_STATE } from "../../../domain/models/venue";
import type { ActionContext } from "../core/context";
import { assertCanApply } from "./assertCanApply";
import { changeRole } from "./changeRole";
import { buildRevision } from "./revisions";

/** Gives the caller the coach role, and creates their profile as pending. */
export async function applyAsCoach(context: ActionContext, content: ActionInput<"applyAsCoach">): Promise<void> {
  const id = context.userId;
  const submission = buildRevision(context, null, { id, kind: "coach", content });

  await changeRole(context, context.user, {
    userFields: { role: "coach", onboardedAt: context.clock.getCurrentTimeMs() },
    assertAllowed: (user) => assertCanApply(user, "coach"),
    writeDocuments(transaction) {
      transaction.create(context.getCollection("coaches").doc(id), { ...content, ...PENDING_LISTING_STATE, id });
      transaction.create(context.getCollection("submissions").doc(id), submission);
    },
  });
}
