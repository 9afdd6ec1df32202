import type { LanguageModel } from "@/functions/src/adapters/LanguageModel";

export function createFakeLanguageModel(): LanguageModel {
  return { generateText: ({ task }) => Promise.reject(new Error(`No reply for task=${task}`)) };
}
