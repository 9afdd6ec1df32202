import type { ServerContext } from "@/functions/src/core/context";
import { listData } from "@/functions/src/core/documents";

/** Returns the candidates that were delivered to `recipientId`, oldest first. */
export async function listMatchedUserIds(server: ServerContext, recipientId: string): Promise<string[]> {
  const matches = listData(await server.getCollection("matches").where("deliveredTo", "==", recipientId).get());
  return matches.sort((left, right) => left.deliveredAt - right.deliveredAt).map(({ userB }) => userB);
}
