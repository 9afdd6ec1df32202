import type { ActionInput } from "@/domain/actions";
import { DAY_MS } from "@/domain/time";
import { buildWindows } from "@/test/builders/dates";
import { createMember } from "@/test/factories/accounts";
import { createMatch } from "@/test/factories/matches";
import { runAction } from "@/test/support/runAction";
import type { TestServer } from "@/test/support/TestServer";

type Input = ActionInput<"sendDateRequest">;

/** Creates a member, and a match that delivers them to `senderId`. */
export async function createMatchedCandidate(server: TestServer, senderId: string) {
  const otherUserId = await createMember(server, { firstName: "Theo" });
  return { otherUserId, matchId: await createMatch(server, senderId, otherUserId) };
}

/** Unless `input` says otherwise, asks again with two valid windows in 3 and 4 days. */
export function sendRequest(server: TestServer, senderId: string, input: Pick<Input, "otherUserId"> & Partial<Input>) {
  const windows = buildWindows(server.clock.getCurrentTimeMs() + 3 * DAY_MS);
  return runAction(server, senderId, "sendDateRequest", { matchId: null, windows, venueType: "wineBar", ...input });
}
