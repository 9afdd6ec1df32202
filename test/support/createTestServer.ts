import type { App } from "firebase-admin/app";

import { createFakeReceiptVerifier } from "@/dev/fakes/createFakeReceiptVerifier";
import { createServerContext } from "@/functions/src/core/context";

import { BRISTOL } from "../builders/accounts";
import { createFakeBlobStore } from "../fakes/createFakeBlobStore";
import { createFakeClock } from "../fakes/createFakeClock";
import { createFakeLanguageModel } from "../fakes/createFakeLanguageModel";
import { createFakeMailSender } from "../fakes/createFakeMailSender";
import { createFakePayments } from "../fakes/createFakePayments";
import { START_TIME_MS } from "./startTime";

/** A server context on `app` in which every adapter is an in-memory fake. */
export function createTestServer(app: App) {
  const fakes = {
    clock: createFakeClock(START_TIME_MS),
    mailSender: createFakeMailSender(),
    languageModel: createFakeLanguageModel(),
    blobStore: createFakeBlobStore(),
    payments: createFakePayments(),
    receiptVerifier: createFakeReceiptVerifier(),
  };
  const settings = { hashSecret: "test-hash-secret", smsAddressTemplate: "{phone}@sms.example.com" };
  return { ...createServerContext(app, { ...fakes, ...settings }), ...fakes, city: BRISTOL };
}
