import { ActionError } from "@/domain/ActionError";

async function getOutcome(call: Promise<unknown>): Promise<string> {
  try {
    await call;
    return "fulfilled";
  } catch (error) {
    if (error instanceof ActionError) {
      return error.reason;
    }
    throw error;
  }
}

/** Awaits parallel calls, and returns "fulfilled" or the error reason of each, in alphabetical order. */
export async function listOutcomes(calls: Promise<unknown>[]): Promise<string[]> {
  return (await Promise.all(calls.map(getOutcome))).sort();
}
