import { env } from "node:process";

import { createChatCompletionsModel } from "@/functions/src/adapters/createChatCompletionsModel";
import type { LanguageModel } from "@/functions/src/adapters/LanguageModel";
import { createFakeLanguageModel } from "@/test/fakes/createFakeLanguageModel";

/** Returns the real client if `MODEL_BASE_URL` is set, and the fake otherwise. */
export function createDevLanguageModel(): LanguageModel {
  const { MODEL_BASE_URL = "", MODEL_API_KEY = "", MODEL_STANDARD_NAME = "", MODEL_ADVANCED_NAME = "" } = env;
  if (MODEL_BASE_URL === "") {
    return createFakeLanguageModel();
  }
  return createChatCompletionsModel({
    baseUrl: MODEL_BASE_URL,
    apiKey: MODEL_API_KEY,
    modelNames: { standard: MODEL_STANDARD_NAME, advanced: MODEL_ADVANCED_NAME },
  });
}
