import { FieldValue } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import type { RateLimit } from "../../../domain/actions/actionDefinition";
import type { ServerContext } from "./context";
import { createKeyedHash } from "./createKeyedHash";
import { requireData } from "./documents";

/**
 * Counts one call for `key` in the current fixed window, and throws `rateLimited` above `maxCount`.
 * The increment precedes the read, so parallel calls cannot pass the limit and need no transaction.
 * The counter holds no personal data, and a TTL policy on `deleteAt` removes it.
 */
export async function enforceRateLimit(context: ServerContext, key: string, rateLimit: RateLimit): Promise<void> {
  const { maxCount, windowMs } = rateLimit;
  const windowEndMs = (Math.floor(context.clock.getCurrentTimeMs() / windowMs) + 1) * windowMs;
  const counterId = createKeyedHash(context, `${key}:${windowMs}:${windowEndMs}`);
  const counterRef = context.getCollection("rateLimits").doc(counterId);

  await counterRef.set({ count: FieldValue.increment(1), deleteAt: new Date(windowEndMs) }, { merge: true });
  const { count } = requireData(await counterRef.get());
  if (count > maxCount) {
    const message = `Rate limit exceeded: count=${count}, maxCount=${maxCount}, windowMs=${windowMs}`;
    throw new ActionError("rateLimited", message, { retryAt: windowEndMs });
  }
}
