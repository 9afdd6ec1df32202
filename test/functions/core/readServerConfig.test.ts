import { inspect } from "node:util";

import { readServerConfig } from "@/functions/src/readServerConfig";

const VALID_ENVIRONMENT = {
  HASH_SECRET: "0123456789abcdef0123456789abcdef",
  SMTP_HOST: "smtp.example.com",
  SMTP_PORT: "465",
  SMTP_USER: "candlelit",
  SMTP_PASSWORD: "smtp-password",
  MAIL_FROM: "Candlelit <hello@example.com>",
  MODEL_BASE_URL: "https://model.example.com/v1",
  MODEL_API_KEY: "model-key",
  MODEL_STANDARD_NAME: "standard",
  MODEL_ADVANCED_NAME: "advanced",
  PHOTO_BUCKET: "photos",
};

describe("readServerConfig", () => {
  it("reads a complete environment", () => {
    expect(readServerConfig(VALID_ENVIRONMENT)).toMatchObject({ SMTP_PORT: 465, SMS_ADDRESS_TEMPLATE: "" });
  });

  it.each(Object.keys(VALID_ENVIRONMENT))("names %s when it is missing", (settingName) => {
    expect(() => readServerConfig({ ...VALID_ENVIRONMENT, [settingName]: undefined })).toThrow(settingName);
  });

  it.each([
    ["MODEL_BASE_URL", "http://model.example.com"],
    ["HASH_SECRET", "short"],
    ["SMS_ADDRESS_TEMPLATE", "sms.example.com"],
  ])("rejects %s=%s", (settingName, value) => {
    expect(() => readServerConfig({ ...VALID_ENVIRONMENT, [settingName]: value })).toThrow(settingName);
  });

  it("keeps secrets out of the error", async () => {
    const error: unknown = await Promise.resolve({ ...VALID_ENVIRONMENT, SMTP_HOST: "" })
      .then(readServerConfig)
      .catch((cause: unknown) => cause);

    expect(inspect(error, { depth: null })).not.toContain("smtp-password");
  });
});
