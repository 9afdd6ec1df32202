import { createPortrait } from "@/dev/seed/createPortrait";
import { saveMatch } from "@/functions/src/matches/saveMatch";
import { getPair } from "@/functions/src/pairs/pairs";

import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";

const DEFAULT_REASON = "You both put honesty first, and you would both cross town for good ramen.";

/** Delivers `candidateId` to `recipientId` without spending quota or notifying, and returns the match id. */
export function createMatch(
  server: TestServer,
  recipientId: string,
  candidateId: string,
  reason = DEFAULT_REASON,
): Promise<string> {
  return server.firestore.runTransaction(async (transaction) => {
    const pair = await getPair(server, transaction, [recipientId, candidateId]);
    return saveMatch(server, transaction, { pair, recipientId, reason });
  });
}

/** Uploads a drawn portrait and returns its id. Each reference of one member needs a different `portraitIndex`. */
export async function createVisualRef(server: TestServer, userId: string, portraitIndex = 0): Promise<string> {
  const photoBase64 = (await createPortrait(portraitIndex)).toString("base64");
  const { visualRefId } = await runAction(server, userId, "uploadVisualRef", { photoBase64 });
  return visualRefId;
}
