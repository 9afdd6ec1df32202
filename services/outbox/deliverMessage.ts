import type { Backend } from "../backend/Backend";
import { convertToActionError } from "../backend/convertToActionError";
import { buildMessageByIdQuery } from "../queries/chatQueries";
import type { OutboxEntry } from "./outboxStorage";

function rethrowUnlessDenied(error: unknown): void {
  if (convertToActionError(error).reason !== "permissionDenied") {
    throw error;
  }
}

async function isMessageStored(backend: Backend, { id, conversationId }: OutboxEntry): Promise<boolean> {
  try {
    return (await backend.fetchQuery(buildMessageByIdQuery(conversationId, id))).length > 0;
  } catch (error) {
    rethrowUnlessDenied(error);
    return false;
  }
}

/**
 * Resolves with a final outcome, and rejects if the failure is retryable.
 * The rules deny both a message to a closed conversation and the resend of a stored message, so a read tells them apart.
 */
export async function deliverMessage(
  backend: Backend,
  senderId: string,
  entry: OutboxEntry,
): Promise<"delivered" | "refused"> {
  const { id, conversationId, body } = entry;
  try {
    await backend.createMessage({ id, conversationId, senderId, body, unsent: false });
    return "delivered";
  } catch (error) {
    rethrowUnlessDenied(error);
    return (await isMessageStored(backend, entry)) ? "delivered" : "refused";
  }
}
