import type { LanguageModel, ModelRequest } from "@/functions/src/adapters/LanguageModel";

import { composeChatReply } from "./languageModel/composeChatReply";
import { composeFeedbackTraits } from "./languageModel/composeFeedbackTraits";
import { composeMatchReason } from "./languageModel/composeMatchReason";
import { composeOpeners } from "./languageModel/composeOpeners";

const COMPOSERS_BY_TASK = {
  matchReason: composeMatchReason,
  openers: composeOpeners,
  chat: composeChatReply,
  feedbackTraits: composeFeedbackTraits,
};

interface FakeLanguageModel extends LanguageModel {
  /** Every request so far, oldest first. */
  requests: ModelRequest[];
}

/** Composes deterministic replies from the JSON data in the last message of each prompt. */
export function createFakeLanguageModel(): FakeLanguageModel {
  const requests: ModelRequest[] = [];

  return {
    requests,
    async generateText(request) {
      requests.push(request);
      return COMPOSERS_BY_TASK[request.task](JSON.parse(request.messages.at(-1)?.content ?? ""));
    },
  };
}
