import { ActionError } from "../../../domain/ActionError";
import { SECOND_MS } from "../../../domain/time";
import type { Payments } from "../adapters/Payments";
import type { ServerContext } from "../core/context";

const PAYMENTS_TIMEOUT_MS = 10 * SECOND_MS;

export function requirePayments({ payments }: ServerContext): Payments {
  if (payments === null) {
    throw new ActionError("paymentsUnavailable", "context.payments is null");
  }
  return payments;
}

/** Calls the payment vendor. Rejects with `timeout` after `PAYMENTS_TIMEOUT_MS`; the call can still take effect later. */
export function callPayments<Result>(
  context: ServerContext,
  sendRequest: (payments: Payments) => Promise<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    AbortSignal.timeout(PAYMENTS_TIMEOUT_MS).addEventListener("abort", () => {
      reject(new ActionError("timeout", `No response from Payments within timeoutMs=${PAYMENTS_TIMEOUT_MS}`));
    });
    sendRequest(requirePayments(context)).then(resolve, reject);
  });
}
