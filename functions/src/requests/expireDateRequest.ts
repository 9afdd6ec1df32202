import type { ServerContext } from "../core/context";

export async function expireDateRequest(_context: ServerContext, _requestId: string): Promise<void> {}
