import { createHmac } from "node:crypto";

import type { ServerContext } from "./context";

/** Returns the HMAC-SHA-256 of `value` in hex. Without `hashSecret`, a stored hash cannot be matched to a value. */
export function createKeyedHash(context: ServerContext, value: string): string {
  return createHmac("sha256", context.hashSecret).update(value).digest("hex");
}
