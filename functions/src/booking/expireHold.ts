import type { ServerContext } from "../core/context";

export async function expireHold(_context: ServerContext, _dateId: string): Promise<void> {}
