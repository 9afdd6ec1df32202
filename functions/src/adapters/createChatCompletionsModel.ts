import type { ModelTier } from "../../../domain/limits";
import { MODEL_TIMEOUT_MS } from "../../../domain/modelTimeouts";
import type { LanguageModel } from "./LanguageModel";

interface ChatCompletionsSettings {
  /** The URL to which `/chat/completions` is appended. */
  baseUrl: string;
  apiKey: string;
  modelNames: Record<ModelTier, string>;
  timeoutMs?: number;
}

/** A client for the operator's Chat Completions endpoint. A missing setting fails the model calls and nothing else. */
export function createChatCompletionsModel({
  baseUrl,
  apiKey,
  modelNames,
  timeoutMs = MODEL_TIMEOUT_MS,
}: ChatCompletionsSettings): LanguageModel {
  return {
    async generateText({ task, modelTier, messages }) {
      const model = modelNames[modelTier];
      // With an empty `baseURL` the SDK would send the prompt to its vendor's host.
      if (baseUrl === "" || model === "") {
        throw new Error(`baseUrl and modelNames.${modelTier} must not be empty`);
      }

      const { OpenAI } = await import("openai");
      const client = new OpenAI({ baseURL: baseUrl, apiKey, maxRetries: 0, logLevel: "off" });
      // The signal also covers the response body, whereas the SDK's `timeout` option ends with the headers.
      const signal = AbortSignal.timeout(timeoutMs);
      const { choices } = await client.chat.completions.create({ model, messages }, { signal });

      const text = choices[0]?.message.content?.trim() ?? "";
      if (text === "") {
        throw new Error(`Empty completion for task=${task}`);
      }
      return text;
    },
  };
}
