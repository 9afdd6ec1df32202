import type { ServerContext } from "../core/context";

export async function requestSignInCode(
  _context: ServerContext,
  _payload: unknown,
  _ipAddress: string,
): Promise<unknown> {
  return null;
}
