import { ARTICLE_CONTENT, COACH_DETAILS } from "@/test/builders/partners";
import { createMember } from "@/test/factories/accounts";
import {
  approveSubmission,
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createPendingCoach,
} from "@/test/factories/partners";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

describe("submitCoachProfile", () => {
  it("keeps the approved version live while an edit is pending", async () => {
    const coachId = await createApprovedCoach(server);

    await runAction(server, coachId, "submitCoachProfile", { ...COACH_DETAILS, name: "Nadia Bell" });

    expect(await getDocument(server, "coaches", coachId)).toMatchObject({ name: "Nadia Rahman", isListed: true });
  });

  it("renames the author of the articles once the edit is approved", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createApprovedArticle(server, coachId);
    await runAction(server, coachId, "submitCoachProfile", { ...COACH_DETAILS, name: "Nadia Bell" });

    await approveSubmission(server, coachId);

    expect(await getDocument(server, "articles", articleId)).toMatchObject({ coachName: "Nadia Bell" });
  });
});

describe("submitArticle", () => {
  it("keeps the approved version live while an edit is pending", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createApprovedArticle(server, coachId, { body: "Reviewed." });

    await runAction(server, coachId, "submitArticle", { ...ARTICLE_CONTENT, articleId, body: "Unreviewed." });

    expect(await getDocument(server, "articles", articleId)).toMatchObject({ body: "Reviewed.", isListed: true });
  });

  it("changes nothing when it is repeated", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createPendingArticle(server, coachId);
    const submission = await getDocument(server, "submissions", articleId);

    await runAction(server, coachId, "submitArticle", { ...ARTICLE_CONTENT, articleId });

    expect(await getDocument(server, "submissions", articleId)).toEqual(submission);
  });

  it("rejects the id of another coach's article", async () => {
    const articleId = await createPendingArticle(server, await createPendingCoach(server));
    const otherCoachId = await createPendingCoach(server);

    const result = runAction(server, otherCoachId, "submitArticle", { ...ARTICLE_CONTENT, articleId });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });

  it("rejects a user id as the article id", async () => {
    const input = { ...ARTICLE_CONTENT, articleId: await createMember(server) };

    const result = runAction(server, await createPendingCoach(server), "submitArticle", input);

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });
});

describe("deleteArticle", () => {
  it("deletes the article and its submission", async () => {
    const coachId = await createApprovedCoach(server);
    const articleId = await createApprovedArticle(server, coachId);

    await runAction(server, coachId, "deleteArticle", { articleId });

    expect(await listDocuments(server, "articles")).toEqual([]);
    expect(await listDocuments(server, "submissions")).toMatchObject([{ kind: "coach" }]);
  });

  it("rejects another coach", async () => {
    const articleId = await createPendingArticle(server, await createPendingCoach(server));

    const result = runAction(server, await createPendingCoach(server), "deleteArticle", { articleId });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});
