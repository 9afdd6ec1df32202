import { randomUUID } from "node:crypto";

import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";

/** Advances `server.clock` by 1 second, so that consecutive messages are stored in order. */
export async function sendCompanionMessage(
  server: TestServer,
  userId: string,
  body: string,
  dateId: string | null = null,
): Promise<void> {
  server.clock.advanceTime({ seconds: 1 });
  await runAction(server, userId, "sendCompanionMessage", { clientMessageId: randomUUID(), dateId, body });
}

/** Spends `useCount` opener uses, one after another. */
export async function draftOpeners(server: TestServer, userId: string, dateId: string, useCount = 1): Promise<void> {
  for (let useIndex = 0; useIndex < useCount; useIndex++) {
    await runAction(server, userId, "draftOpeners", { dateId, draftId: randomUUID() });
  }
}
