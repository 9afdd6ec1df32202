import { createMember } from "@/test/factories/accounts";
import { createMatch } from "@/test/factories/matches";
import { suspendUser } from "@/test/factories/partners";
import { countReads } from "@/test/support/countReads";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

async function countSuspensionReads(matchCount: number): Promise<number> {
  const userId = await createMember(server);
  for (let matchIndex = 0; matchIndex < matchCount; matchIndex++) {
    await createMatch(server, userId, `candidate-${matchIndex}`);
  }
  return countReads(() => suspendUser(server, userId));
}

describe("suspendUser", () => {
  it("costs the same reads after 20 matches as after 2", async () => {
    expect(await countSuspensionReads(20)).toBe(await countSuspensionReads(2));
  });
});
