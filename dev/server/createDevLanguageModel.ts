import type { LanguageModel } from "@/functions/src/adapters/LanguageModel";
import { createFakeLanguageModel } from "@/test/fakes/createFakeLanguageModel";

export function createDevLanguageModel(): LanguageModel {
  return createFakeLanguageModel();
}
