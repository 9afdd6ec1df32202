import { ActionError } from "@/domain/ActionError";
import { type ActionName, ACTIONS } from "@/domain/actions";
import { routeAction } from "@/functions/src/routeAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { ACTION_CALLERS, ACTION_MATRIX, type ActionCaller } from "./actionMatrix";
import { type ActionInputs, buildActionInputs } from "./buildActionInputs";
import { createAccessFixture, INACTIVE_STATUSES, PRIVATE_TEXT, VENUE_ID } from "./createAccessFixture";
import { type Checkpoint, createCheckpoint } from "./createCheckpoint";

/** Any other refusal would mean that the input, and not the caller, was at fault. */
const ACCESS_REFUSAL_PATTERN = /^(permissionDenied|notFound|accountInactive|alreadyOnboarded|receiptAlreadyUsed)$/;
const ACTION_NAMES = Object.keys(ACTION_MATRIX) as ActionName[];

const server = setUpTestServer({ isSharedByTests: true });
let inputs: ActionInputs;
let checkpoint: Checkpoint;
let privateValuesByCaller: Partial<Record<ActionCaller, string[]>>;

beforeAll(async () => {
  const fixture = await createAccessFixture(server);
  inputs = await buildActionInputs(fixture);
  checkpoint = await createCheckpoint(server);
  privateValuesByCaller = {
    owner: [PRIVATE_TEXT, "owner@example.com", fixture.pending.requestId, fixture.orderId, fixture.blockedId],
    venue: [fixture.tableCode, fixture.held.dateId],
  };
});

/** The role claim is that of the checkpoint, like an ID token that was issued before any change of status. */
async function callAction(userId: ActionCaller | null, action: ActionName) {
  const caller = userId && { userId, roleClaim: checkpoint.documentsByPath.get(`users/${userId}`)?.role };
  try {
    const output = await routeAction(server, ACTIONS[action].audience, caller, { action, input: inputs[action] });
    return { outcome: "fulfilled", outputJson: JSON.stringify(output ?? null) };
  } catch (error) {
    return { outcome: error instanceof ActionError ? error.reason : String(error), outputJson: "" };
  }
}

function mentionsCaller(path: string, caller: ActionCaller): boolean {
  const words = JSON.stringify([path, checkpoint.documentsByPath.get(path)]).split(/[^A-Za-z]+/);
  return words.includes(caller) || (caller === "venue" && words.includes(VENUE_ID));
}

it("has a row and an input for every action", () => {
  const actionNames = Object.keys(ACTIONS).sort();

  expect(Object.keys(ACTION_MATRIX).sort()).toEqual(actionNames);
  expect(Object.keys(inputs).sort()).toEqual(actionNames);
});

it("detects the documents and files that an action changes", async () => {
  expect(await checkpoint.runAndRevert(() => callAction("owner", "removeProfilePhoto"))).toMatchObject({
    writtenPaths: [`photos/${inputs.removeProfilePhoto.photoId}`, "profileSummaries/owner"],
    changedFilePaths: [`users/owner/photos/${inputs.removeProfilePhoto.photoId}.jpg`],
  });
});

describe.each(ACTION_NAMES)("%s", (action) => {
  const { allowed, ownDataOnly = [], statuses = [] } = ACTION_MATRIX[action];

  it(`succeeds for ${allowed}`, async () => {
    const { outcome } = await checkpoint.runAndRevert(() => callAction(allowed, action));

    expect(outcome).toBe("fulfilled");
  });

  for (const caller of ownDataOnly) {
    it(`affects and returns only the data of ${caller}`, async () => {
      const result = await checkpoint.runAndRevert(() => callAction(caller, action));
      // A venue's deletion returns its guests to the picker, which changes their requests.
      const isRelease = (path: string) =>
        caller === "venue" && action === "requestDeletion" && /^dateRequests/.test(path);
      const isForeign = (path: string) => mentionsCaller(path, allowed) && !mentionsCaller(path, caller);

      expect(result).toMatchObject({ outcome: "fulfilled", changedFilePaths: [] });
      expect(result.writtenPaths.filter((path) => isForeign(path) && !isRelease(path))).toEqual([]);
      expect(privateValuesByCaller[allowed]?.find((value) => result.outputJson.includes(value))).toBeUndefined();
    });
  }

  it("refuses every other caller, and changes nothing", async () => {
    for (const caller of ACTION_CALLERS.filter((caller) => caller !== allowed && !ownDataOnly.includes(caller))) {
      const result = await checkpoint.runAndRevert(() => callAction(caller, action));

      expect({ [caller]: result }).toMatchObject({
        [caller]: { outcome: expect.stringMatching(ACCESS_REFUSAL_PATTERN), writtenPaths: [], changedFilePaths: [] },
      });
    }
  });

  it("refuses a signed-out caller", async () => {
    expect(await callAction(null, action)).toMatchObject({ outcome: "unauthenticated" });
  });

  it.each(INACTIVE_STATUSES.map((status) => [statuses.includes(status) ? "fulfilled" : "accountInactive", status]))(
    `is %s for ${allowed} with status=%s`,
    async (expectedOutcome, status) => {
      const { outcome } = await checkpoint.runAndRevert(async () => {
        await server.firestore.doc(`users/${allowed}`).update({ status });
        return callAction(allowed, action);
      });

      expect(outcome).toBe(expectedOutcome);
    },
  );
});

it("refuses every action to a token that was issued before a deletion request", async () => {
  const { results } = await checkpoint.runAndRevert(async () => {
    await callAction("owner", "requestDeletion");
    return { results: await Promise.all(ACTION_NAMES.map((action) => callAction("owner", action))) };
  });

  expect(new Set(results.map(({ outcome }) => outcome))).toEqual(new Set(["accountInactive"]));
});
