import type { Request } from "firebase-functions/https";

export function getClientIpAddress(request: Request): string {
  return request.ip ?? "unknown";
}
