import { initializeApp } from "firebase-admin/app";
import { getStorage } from "firebase-admin/storage";
import { onInit, setGlobalOptions } from "firebase-functions";
import { defineSecret } from "firebase-functions/params";

import { systemClock } from "./adapters/Clock";
import { createChatCompletionsModel } from "./adapters/createChatCompletionsModel";
import { createCloudStorageBlobStore } from "./adapters/createCloudStorageBlobStore";
import { createSmtpMailSender } from "./adapters/createSmtpMailSender";
import { createServerContext, type ServerContext } from "./core/context";
import { createFunctions } from "./createFunctions";
import { readServerConfig, SECRET_NAMES } from "./readServerConfig";

function createProductionContext(): ServerContext {
  const config = readServerConfig(process.env);
  const app = initializeApp();

  return createServerContext(app, {
    clock: systemClock,
    mailSender: createSmtpMailSender({
      host: config.SMTP_HOST,
      port: config.SMTP_PORT,
      user: config.SMTP_USER,
      password: config.SMTP_PASSWORD,
      from: config.MAIL_FROM,
    }),
    languageModel: createChatCompletionsModel({
      baseUrl: config.MODEL_BASE_URL,
      apiKey: config.MODEL_API_KEY,
      modelNames: { standard: config.MODEL_STANDARD_NAME, advanced: config.MODEL_ADVANCED_NAME },
    }),
    blobStore: createCloudStorageBlobStore(getStorage(app).bucket(config.PHOTO_BUCKET)),
    payments: null,
    receiptVerifier: null,
    hashSecret: config.HASH_SECRET,
    smsAddressTemplate: config.SMS_ADDRESS_TEMPLATE === "" ? null : config.SMS_ADDRESS_TEMPLATE,
  });
}

// The city list, image decoding and the candidate index need more than the default 256 MiB.
setGlobalOptions({ memory: "1GiB", concurrency: 20, secrets: SECRET_NAMES.map((name) => defineSecret(name)) });

// Secrets are readable only once an instance starts. An invalid setting fails here, where its name is logged.
let context: ServerContext;
onInit(() => {
  context = createProductionContext();
});

module.exports = createFunctions(() => context);
