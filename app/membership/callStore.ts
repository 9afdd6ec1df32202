import { ActionError } from "@/domain/ActionError";
import type { Billing } from "@/services/adapters/Billing";

/** Runs `operation`, and converts a missing or failing store to an error that the app can explain. */
export async function callStore<Output>(
  billing: Billing | null,
  operation: (billing: Billing) => Promise<Output>,
  failureReason: "purchaseFailed" | "storeUnreachable" = "storeUnreachable",
): Promise<Output> {
  if (billing === null) {
    throw new ActionError("billingUnavailable", "No Billing adapter is configured");
  }
  return operation(billing).catch((error: unknown) => {
    throw new ActionError(failureReason, `Billing rejected: ${String(error)}`);
  });
}
