import type { ServerContext } from "../core/context";

export async function markNoShow(_context: ServerContext, _dateId: string): Promise<void> {}
