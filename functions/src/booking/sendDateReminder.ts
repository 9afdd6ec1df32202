import type { ServerContext } from "../core/context";

export async function sendDateReminder(_context: ServerContext, _dateId: string): Promise<void> {}
