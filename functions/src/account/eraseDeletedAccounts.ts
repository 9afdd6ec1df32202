import type { ServerContext } from "../core/context";

export async function eraseDeletedAccounts(_context: ServerContext): Promise<void> {}
