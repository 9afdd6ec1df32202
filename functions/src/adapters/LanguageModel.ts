import type { ModelTier } from "../../../domain/limits";

export interface ModelMessage {
  role: "system" | "user" | "assistant";
  content: string;
}

export interface ModelRequest {
  task: "matchReason" | "openers" | "chat" | "feedbackTraits";
  modelTier: ModelTier;
  messages: ModelMessage[];
}

export interface LanguageModel {
  /** Resolves with the model's unvalidated text. Rejects on a timeout, an HTTP error or an empty response. */
  generateText: (request: ModelRequest) => Promise<string>;
}
