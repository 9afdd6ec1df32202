import { logger } from "firebase-functions";

/**
 * Logs the name, code and stack frames of `error`. Its message is omitted, because mail servers, the model endpoint
 * and validators quote addresses and user text in theirs.
 */
export function logError(operation: string, error: unknown): void {
  const { name, code, reason, stack } = Object(error) as Partial<Record<"name" | "code" | "reason" | "stack", string>>;
  const stackFrames = stack?.split("\n").filter((line) => /^\s+at /.test(line));
  logger.error(`${operation} failed`, { errorName: name, errorCode: code ?? reason, stackFrames });
}
