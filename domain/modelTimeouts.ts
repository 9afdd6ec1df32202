import { SECOND_MS } from "./time";

/** How long the server waits for the language model. */
export const MODEL_TIMEOUT_MS = 20 * SECOND_MS;

/** The `timeoutMs` of an action that calls the model. The margin lets the server report a model timeout itself. */
export const MODEL_ACTION_TIMEOUT_MS = MODEL_TIMEOUT_MS + 15 * SECOND_MS;
