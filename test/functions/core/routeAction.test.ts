import { routeAction } from "@/functions/src/routeAction";
import { createMember, createUser, createVenue } from "@/test/factories/accounts";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();
const pausePayload = { action: "setMatchingPaused", input: { paused: true } };

describe("routeAction", () => {
  it("calls the handler as the caller", async () => {
    const userId = await createMember(server);

    await routeAction(server, "member", { userId, roleClaim: "member" }, pausePayload);

    expect(await getDocument(server, "profiles", userId)).toMatchObject({ paused: true });
  });

  it("rejects a caller whose role claim differs from the user document", async () => {
    const userId = await createMember(server);

    const result = routeAction(server, "member", { userId, roleClaim: "venue" }, pausePayload);

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects a member action sent to the account callable", async () => {
    const { ownerId } = await createVenue(server);

    const result = routeAction(server, "account", { userId: ownerId, roleClaim: "venue" }, pausePayload);

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects a member who has not completed onboarding", async () => {
    const userId = await createUser(server, { onboardedAt: null });

    const result = runAction(server, userId, "setMatchingPaused", { paused: true });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it.each([
    ["an unknown action", { action: "constructor", input: {} }],
    ["a missing input", { action: "setMatchingPaused" }],
    ["a field of the wrong type", { action: "setMatchingPaused", input: { paused: "perhaps" } }],
    ["a payload that is not an object", null],
  ])("rejects %s with invalidInput", async (_description, payload) => {
    const userId = await createMember(server);

    const result = routeAction(server, "member", { userId, roleClaim: "member" }, payload);

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });
});
