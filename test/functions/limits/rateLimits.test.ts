import { type ActionName, ACTIONS } from "@/domain/actions";
import { type ActionDefinition, DEFAULT_RATE_LIMIT } from "@/domain/actions/actionDefinition";
import { routeAction } from "@/functions/src/routeAction";
import { createUser } from "@/test/factories/accounts";
import { listOutcomes } from "@/test/support/listOutcomes";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();

/** Returns a function that calls `action` with an invalid input. Within the limit, it rejects with `invalidInput`. */
async function createCaller(action: ActionName) {
  const { audience, allowedStatuses }: ActionDefinition = ACTIONS[action];
  const role = audience === "account" ? "member" : audience;
  const userId = await createUser(server, { role, status: allowedStatuses?.[0] ?? "active" });
  return (calledAction = action) =>
    routeAction(server, audience, { userId, roleClaim: role }, { action: calledAction, input: [] });
}

/** Stands in for the calls between the first and the last of a window. */
async function setCallCount(count: number): Promise<void> {
  const counterRefs = await server.getCollection("rateLimits").listDocuments();
  await Promise.all(counterRefs.map((counterRef) => counterRef.update({ count })));
}

describe("the rate limit", () => {
  it.each(Object.keys(ACTIONS) as ActionName[])("of %s admits its last call and refuses the next", async (action) => {
    const { rateLimit = DEFAULT_RATE_LIMIT }: ActionDefinition = ACTIONS[action];
    const callAction = await createCaller(action);
    await listOutcomes([callAction()]);
    await setCallCount(rateLimit.maxCount - 1);

    await expect(callAction()).rejects.toMatchObject({ reason: "invalidInput" });
    await expect(callAction()).rejects.toMatchObject({
      reason: "rateLimited",
      details: { retryAt: START_TIME_MS + rateLimit.windowMs },
    });
  });

  it("admits no more parallel calls than it allows", async () => {
    const callAction = await createCaller("checkIn");

    const outcomes = await listOutcomes(Array.from({ length: 12 }, () => callAction()));

    expect(outcomes.filter((outcome) => outcome === "rateLimited").length).toBeGreaterThanOrEqual(7);
  });
});

describe("an exhausted rate limit", () => {
  async function createLimitedCaller() {
    const callAction = await createCaller("checkIn");
    for (let callIndex = 0; callIndex < 5; callIndex++) {
      await listOutcomes([callAction()]);
    }
    return callAction;
  }

  it("holds until 1 ms before its window ends", async () => {
    const callAction = await createLimitedCaller();
    server.clock.advanceTime({ minutes: 1, milliseconds: -1 });

    await expect(callAction()).rejects.toMatchObject({ reason: "rateLimited" });
  });

  it("ends with its window", async () => {
    const callAction = await createLimitedCaller();
    server.clock.advanceTime({ minutes: 1 });

    await expect(callAction()).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("does not affect the caller's other actions", async () => {
    const callAction = await createLimitedCaller();
    await setCallCount(1000);

    await expect(callAction("blockUser")).rejects.toMatchObject({ reason: "invalidInput" });
  });

  it("does not affect another caller", async () => {
    await createLimitedCaller();
    const callAction = await createCaller("checkIn");

    await expect(callAction()).rejects.toMatchObject({ reason: "invalidInput" });
  });
});
