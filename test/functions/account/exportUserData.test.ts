import type { ActionOutput } from "@/domain/actions";
import { createMember } from "@/test/factories/accounts";
import { storeMessage } from "@/test/factories/messages";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createMemberHistory, OTHER_TEXT, OWN_TEXT } from "./support/createMemberHistory";

const server = setUpTestServer({ isSharedByTests: true });
let userId: string;
let records: ActionOutput<"exportUserData">["records"];

function listExportedData(collectionName: string) {
  return records.filter(({ collection }) => collection === collectionName).map(({ data }) => data);
}

beforeAll(async () => {
  ({ userId } = await createMemberHistory(server));
  ({ records } = await runAction(server, userId, "exportUserData", { cursor: null }));
});

describe("exportUserData", () => {
  it("covers every feature that the member has used", () => {
    const collections = new Set(records.map(({ collection }) => collection));

    expect([...collections].sort()).toEqual([
      "blocks",
      "companionMessages",
      "dateRequests",
      "dates",
      "feedback",
      "matches",
      "messages",
      "notifications",
      "openers",
      "orders",
      "photos",
      "plans",
      "preferenceMemories",
      "profiles",
      "readMarkers",
      "reports",
      "usage",
      "users",
      "visualRefs",
    ]);
  });

  it("holds the member's own message", () => {
    expect(listExportedData("messages")).toMatchObject([{ body: OWN_TEXT, sentAt: expect.any(Number) }]);
  });

  it("holds the member's photo as a JPEG", () => {
    expect(listExportedData("photos")).toMatchObject([{ jpegBase64: expect.stringMatching(/^\/9j\//) }]);
  });

  it("holds no message, feedback or report that another member wrote", () => {
    expect(JSON.stringify(records)).not.toContain(OTHER_TEXT);
  });

  it("holds no block by another member", () => {
    expect(listExportedData("blocks")).toMatchObject([{ blockerId: userId }]);
  });

  it("holds no match that another member received", () => {
    const recipientIds = listExportedData("matches").map((match) => (match as { deliveredTo: string }).deliveredTo);

    expect(new Set(recipientIds)).toEqual(new Set([userId]));
  });

  it("continues a long export on the next page with no gap or repeat", async () => {
    const senderId = await createMember(server);
    const body = "x".repeat(400_000);
    const messageIds = await Promise.all([1, 2, 3, 4].map(() => storeMessage(server, "conversation", senderId, body)));

    const firstPage = await runAction(server, senderId, "exportUserData", { cursor: null });
    const secondPage = await runAction(server, senderId, "exportUserData", { cursor: firstPage.nextCursor });

    const messages = [...firstPage.records, ...secondPage.records].filter(
      ({ collection }) => collection === "messages",
    );
    expect(messages.map(({ data }) => (data as { id: string }).id)).toEqual(messageIds.sort());
    expect(secondPage.nextCursor).toBeNull();
  });
});
