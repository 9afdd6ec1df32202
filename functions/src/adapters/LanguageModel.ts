import type { ModelTier } from "../../../domain/limits";

export interface ModelMessage {
  role: "system" | "user" | "assistant";
  content: string;
}

export interface Prompt {
  task: "matchReason" | "openers" | "chat" | "feedbackTraits";
  messages: ModelMessage[];
}

export interface ModelRequest extends Prompt {
  modelTier: ModelTier;
}

export interface LanguageModel {
  /** Resolves with the model's unvalidated text. Rejects on a timeout, an HTTP error or an empty response. */
  generateText: (request: ModelRequest) => Promise<string>;
}
