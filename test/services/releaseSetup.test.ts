import * as Sentry from "@sentry/react-native";

import { ActionError } from "@/domain/ActionError";
import { createSentryCrashReporter } from "@/services/adapters/createSentryCrashReporter";
import { convertToActionError } from "@/services/backend/convertToActionError";
import { readAppConfig } from "@/services/readAppConfig";

jest.mock("@sentry/react-native", () => ({ init: jest.fn(), captureException: jest.fn() }));

const VALID_ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: "key",
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: "project",
  EXPO_PUBLIC_FIREBASE_APP_ID: "app",
  EXPO_PUBLIC_FUNCTIONS_URL: "https://functions.example.com",
  EXPO_PUBLIC_SENTRY_DSN: "https://key@sentry.example.com/1",
};

describe("readAppConfig", () => {
  it.each(Object.keys(VALID_ENVIRONMENT))("names %s when it is missing", (settingName) => {
    Object.assign(process.env, VALID_ENVIRONMENT, { [settingName]: "" });

    expect(readAppConfig).toThrow(settingName);
  });

  it("rejects a functions URL without TLS", () => {
    Object.assign(process.env, VALID_ENVIRONMENT, { EXPO_PUBLIC_FUNCTIONS_URL: "http://functions.example.com" });

    expect(readAppConfig).toThrow("EXPO_PUBLIC_FUNCTIONS_URL must be an https URL");
  });
});

describe("createSentryCrashReporter", () => {
  it("collects no personal data and no breadcrumbs", () => {
    createSentryCrashReporter("dsn");

    expect(Sentry.init).toHaveBeenCalledWith(expect.objectContaining({ sendDefaultPii: false, maxBreadcrumbs: 0 }));
  });

  it.each([
    ["No account for maya+dates@example.com", "No account for [redacted]"],
    ["No account for +44 20 7946 0958", "No account for [redacted]"],
    ["Cannot write user/0b9e7a52-6c1d-4f3e-9a77-5d2c8e41b6f0/outbox", "Cannot write user/[redacted]/outbox"],
    ["Cannot load https://example.com/getPhoto?parentId=maya", "Cannot load [redacted]"],
    ['firstName was "Maya Rose"', "firstName was [redacted]"],
    ["subscribeToNewNotifications is not a function", "subscribeToNewNotifications is not a function"],
  ])("sends the message %j as %j", (message, expectedMessage) => {
    createSentryCrashReporter("dsn");
    const beforeSend = jest.mocked(Sentry.init).mock.lastCall?.[0].beforeSend;

    const event = beforeSend?.({ type: undefined, exception: { values: [{ value: message }] } }, {});

    expect(event).toEqual({ exception: { values: [{ value: expectedMessage }] } });
  });

  it("does not report a lost connection", () => {
    createSentryCrashReporter("dsn").reportError(new ActionError("offline", "Injected network failure"));

    expect(Sentry.captureException).not.toHaveBeenCalled();
  });

  it("sends a reported error to Sentry", () => {
    createSentryCrashReporter("dsn").reportError(new Error("Injected error"));

    expect(Sentry.captureException).toHaveBeenCalledWith(new Error("Injected error"));
  });
});

describe("convertToActionError", () => {
  it.each([
    ["internal [0]", "offline"],
    ["internal [500]", "internal"],
  ])("maps the callable failure %j to %s", (message, expectedReason) => {
    expect(convertToActionError({ code: "functions/internal", message }).reason).toBe(expectedReason);
  });
});
