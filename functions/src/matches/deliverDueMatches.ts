import type { ServerContext } from "../core/context";

export async function deliverDueMatches(_context: ServerContext): Promise<void> {}
