import * as Sentry from "@sentry/react-native";

import { createSentryCrashReporter } from "@/services/adapters/createSentryCrashReporter";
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

    expect(Sentry.init).toHaveBeenCalledWith({ dsn: "dsn", sendDefaultPii: false, maxBreadcrumbs: 0 });
  });

  it("sends a reported error to Sentry", () => {
    createSentryCrashReporter("dsn").reportError(new Error("Injected error"));

    expect(Sentry.captureException).toHaveBeenCalledWith(new Error("Injected error"));
  });
});
