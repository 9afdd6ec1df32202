import { logger } from "firebase-functions";

import { logError } from "@/functions/src/core/logError";

function logAndReadEntry(error: unknown) {
  const errorSpy = jest.spyOn(logger, "error").mockReturnValue();
  logError("Sending mail", error);
  return JSON.stringify(errorSpy.mock.calls);
}

describe("logError", () => {
  it("logs the error's code", () => {
    expect(logAndReadEntry(Object.assign(new Error("Refused"), { code: "EENVELOPE" }))).toContain("EENVELOPE");
  });

  it("omits the error's message", () => {
    expect(logAndReadEntry(new Error("550 <maya@example.com>: unknown recipient"))).not.toContain("maya@example.com");
  });
});
