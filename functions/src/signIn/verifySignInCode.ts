import type { ServerContext } from "../core/context";

export async function verifySignInCode(
  _context: ServerContext,
  _payload: unknown,
  _ipAddress: string,
): Promise<unknown> {
  return null;
}
