import type { ServerContext } from "../core/context";

export async function reconcileOrder(_context: ServerContext, _orderId: string): Promise<void> {}
