import { getPairId } from "@/domain/pairs";

import { createMember } from "../../factories/accounts";
import { createMatch } from "../../factories/matches";
import { getDocument, listDocuments } from "../../support/documents";
import { runAction } from "../../support/runAction";
import { setUpTestServer } from "../../support/setUpTestServer";

const server = setUpTestServer();

async function createMatchedMembers() {
  const [userId, candidateId] = await Promise.all([createMember(server), createMember(server)]);
  return { userId, candidateId, matchId: await createMatch(server, userId, candidateId) };
}

describe("passMatch", () => {
  it("marks the match as passed, also when the call is repeated", async () => {
    const { userId, matchId } = await createMatchedMembers();

    await runAction(server, userId, "passMatch", { matchId });
    await runAction(server, userId, "passMatch", { matchId });

    expect(await getDocument(server, "matches", matchId)).toMatchObject({ status: "passed" });
  });

  it("ends the caller's access to the candidate's summary", async () => {
    const { userId, candidateId, matchId } = await createMatchedMembers();

    await runAction(server, userId, "passMatch", { matchId });

    const pair = await getDocument(server, "pairs", getPairId([userId, candidateId]));
    expect(pair.summaryAccessExpiresAt).toEqual({ [userId]: 0 });
  });

  it("excludes the caller from the candidate's matches", async () => {
    const { userId, candidateId, matchId } = await createMatchedMembers();

    await runAction(server, userId, "passMatch", { matchId });

    expect(await runAction(server, candidateId, "refreshMatches", {})).toMatchObject({ status: "noCandidates" });
  });

  it("refunds no quota", async () => {
    const [userId] = await Promise.all([createMember(server), createMember(server), createMember(server)]);
    await runAction(server, userId, "refreshMatches", {});
    const [match] = await listDocuments(server, "matches");

    await runAction(server, userId, "passMatch", { matchId: match?.id ?? "" });

    expect(await runAction(server, userId, "refreshMatches", {})).toMatchObject({ status: "notDue" });
  });

  it("rejects the candidate of the match with notFound", async () => {
    const { candidateId, matchId } = await createMatchedMembers();

    const result = runAction(server, candidateId, "passMatch", { matchId });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects a match that has a request", async () => {
    const { userId, matchId } = await createMatchedMembers();
    await server.getCollection("matches").doc(matchId).update({ status: "requested" });

    const result = runAction(server, userId, "passMatch", { matchId });

    await expect(result).rejects.toMatchObject({ reason: "matchAlreadyRequested" });
  });

  it("does not recreate the pair of a candidate who is being erased", async () => {
    const { userId, candidateId, matchId } = await createMatchedMembers();
    const pairId = getPairId([userId, candidateId]);
    await server.getCollection("users").doc(candidateId).update({ status: "deleting" });
    await server.getCollection("pairs").doc(pairId).delete();

    await runAction(server, userId, "passMatch", { matchId });

    expect(await listDocuments(server, "pairs")).toEqual([]);
  });
});
