import path from "node:path";

import { systemClock } from "@/functions/src/adapters/Clock";
import type { ServerDependencies } from "@/functions/src/core/context";

import { createFakeReceiptVerifier } from "../fakes/createFakeReceiptVerifier";
import { createDevLanguageModel } from "./createDevLanguageModel";
import { createDevPayments } from "./createDevPayments";
import { createFileBlobStore } from "./createFileBlobStore";
import { DATA_DIRECTORY } from "./dataDirectory";
import { inboxMailSender } from "./inbox";

export function createDevDependencies(): ServerDependencies {
  return {
    clock: systemClock,
    mailSender: inboxMailSender,
    languageModel: createDevLanguageModel(),
    blobStore: createFileBlobStore(path.join(DATA_DIRECTORY, "files")),
    payments: createDevPayments(),
    receiptVerifier: createFakeReceiptVerifier(),
    hashSecret: "dev-hash-secret",
    smsAddressTemplate: "{phone}@sms.example.com",
  };
}
