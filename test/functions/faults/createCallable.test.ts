import { logger } from "firebase-functions";
import type { CallableRequest, HttpsError } from "firebase-functions/https";

import { ActionError } from "@/domain/ActionError";
import { createCallable } from "@/functions/src/core/createCallable";

const MESSAGE = "550 mailbox maya@example.com is unavailable";

/** Returns the error body that the client receives when the handler throws `error`. */
function getErrorBody(error: Error): Promise<unknown> {
  const callable = createCallable(() => Promise.reject(error));
  return callable.run({} as CallableRequest).catch((httpsError: HttpsError) => httpsError.toJSON());
}

beforeEach(() => {
  jest.spyOn(logger, "error").mockImplementation();
});

describe("createCallable", () => {
  it("sends only the reason and details of an ActionError", async () => {
    expect(await getErrorBody(new ActionError("rateLimited", MESSAGE, { retryAt: 1000 }))).toEqual({
      status: "FAILED_PRECONDITION",
      message: "rateLimited",
      details: { reason: "rateLimited", details: { retryAt: 1000 } },
    });
  });

  it("sends nothing about an unexpected error", async () => {
    expect(await getErrorBody(new Error(MESSAGE))).toEqual({ status: "INTERNAL", message: "internal" });
  });

  it("logs an unexpected error without its message", async () => {
    await getErrorBody(new Error(MESSAGE));

    expect(logger.error).toHaveBeenCalledTimes(1);
    expect(JSON.stringify(jest.mocked(logger.error).mock.calls)).not.toContain("maya@example.com");
  });
});
