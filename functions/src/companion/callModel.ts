import { ActionError } from "../../../domain/ActionError";
import type { ModelRequest } from "../adapters/LanguageModel";
import type { ServerContext } from "../core/context";
import { logError } from "../core/logError";

/** Logs the cause and throws `modelUnavailable` if the call fails or if `parseOutput` throws on the model's text. */
export async function callModel<Output>(
  context: ServerContext,
  request: ModelRequest,
  parseOutput: (text: string) => Output,
): Promise<Output> {
  try {
    return parseOutput(await context.languageModel.generateText(request));
  } catch (error) {
    logError(`Model call for task=${request.task}`, error);
    throw new ActionError("modelUnavailable", `No valid model output for task=${request.task}`);
  }
}
