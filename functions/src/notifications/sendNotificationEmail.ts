import type { ServerContext } from "../core/context";

export async function sendNotificationEmail(_context: ServerContext, _notificationId: string): Promise<void> {}
