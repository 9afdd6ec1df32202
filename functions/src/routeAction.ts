import { mixed, object, string } from "yup";

import { ActionError } from "../../domain/ActionError";
import { type ActionName, ACTIONS } from "../../domain/actions";
import { type ActionDefinition, type Audience, DEFAULT_RATE_LIMIT } from "../../domain/actions/actionDefinition";
import type { User } from "../../domain/models/user";
import { ACTION_HANDLERS } from "./actionHandlers";
import type { ActionContext, ServerContext } from "./core/context";
import { enforceRateLimit } from "./core/enforceRateLimit";
import { parseInput } from "./core/parseInput";

/** The identity in a verified ID token. */
export interface Caller {
  userId: string;
  roleClaim: unknown;
}

const envelopeSchema = object({
  action: string()
    .required()
    .oneOf(Object.keys(ACTIONS) as ActionName[]),
  input: mixed<object>(),
});

/** Checks the user document as well as the claim, because an ID token outlives a suspension or a revoked role. */
function authorizeCaller(definition: ActionDefinition, caller: Caller, user: User | undefined): User {
  const { audience, allowedStatuses = ["active"] } = definition;
  if (user === undefined || !allowedStatuses.includes(user.status)) {
    throw new ActionError("accountInactive", `Account status=${String(user?.status)} is not allowed`);
  }

  const hasRole = user.role === audience && caller.roleClaim === audience && user.onboardedAt !== null;
  if (audience !== "account" && !hasRole) {
    throw new ActionError("permissionDenied", `Caller with role=${user.role} is not an onboarded ${audience}`);
  }
  return user;
}

/** Checks the caller, the rate limit and the input of an `{ action, input }` payload, then calls its handler. */
export async function routeAction(
  context: ServerContext,
  audience: Audience,
  caller: Caller | null,
  payload: unknown,
): Promise<unknown> {
  if (caller === null) {
    throw new ActionError("unauthenticated", "The request has no ID token");
  }
  const { action, input } = parseInput(envelopeSchema, payload);
  const definition: ActionDefinition = ACTIONS[action];
  if (definition.audience !== audience) {
    throw new ActionError("permissionDenied", `action=${action} does not belong to audience=${audience}`);
  }

  const [userSnapshot] = await Promise.all([
    context.getCollection("users").doc(caller.userId).get(),
    enforceRateLimit(context, `${action}:${caller.userId}`, definition.rateLimit ?? DEFAULT_RATE_LIMIT),
  ]);
  const user = authorizeCaller(definition, caller, userSnapshot.data());

  // The schema and the handler share the key `action`, which TypeScript cannot correlate across two tables.
  const handleAction = ACTION_HANDLERS[action] as (context: ActionContext, input: unknown) => Promise<unknown>;
  return handleAction({ ...context, userId: user.id, user }, parseInput(definition.schema, input));
}
