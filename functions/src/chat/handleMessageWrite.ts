import type { ServerContext } from "../core/context";

export async function handleMessageWrite(_context: ServerContext, _messageId: string): Promise<void> {}
