import type { IncomingMessage } from "node:http";

/**
 * Google's front end appends the peer's address to `X-Forwarded-For`. The client controls every earlier entry,
 * including the first, which Express reports as `request.ip`.
 */
export function getClientIpAddress({ headers, socket }: IncomingMessage): string {
  const forwardedAddress = headers["x-forwarded-for"]?.toString().split(",").at(-1)?.trim();
  return forwardedAddress ?? socket.remoteAddress ?? "unknown";
}
