import type { HttpsFunction, Request } from "firebase-functions/https";

import type { ServerContext } from "../core/context";

export async function servePhoto(
  _context: ServerContext,
  _request: Request,
  response: Parameters<HttpsFunction>[1],
): Promise<void> {
  response.sendStatus(404);
}
