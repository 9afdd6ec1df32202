import type { ServerContext } from "../core/context";

export async function completeDueDate(_context: ServerContext, _dateId: string): Promise<void> {}
