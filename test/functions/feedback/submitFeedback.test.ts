import { getFeedbackId } from "@/domain/models/feedback";
import { createMember } from "@/test/factories/accounts";
import { createCheckedInDate, createCompletedDate, createConfirmedDate } from "@/test/factories/dates";
import { submitFeedback } from "@/test/factories/feedback";
import { getDocument, listDocuments } from "@/test/support/documents";
import { dumpDatabase } from "@/test/support/dumpDatabase";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

describe("submitFeedback", () => {
  it("stores the answers", async () => {
    const { senderId, dateId } = await createCompletedDate(server);
    const answers = { met: true, rating: 4, again: false, notes: "Good company" };

    await submitFeedback(server, senderId, dateId, answers);

    expect(await getDocument(server, "feedback", getFeedbackId(dateId, senderId))).toMatchObject(answers);
  });

  it("completes a checked-in date", async () => {
    const { senderId, dateId } = await createCheckedInDate(server);

    await submitFeedback(server, senderId, dateId);

    expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "completed" });
  });

  it("opens the conversation even if again is false", async () => {
    const { senderId, dateId } = await createCheckedInDate(server);

    await submitFeedback(server, senderId, dateId, { rating: 1, again: false });

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: true }]);
  });

  it("closes the conversation when the second member answers met=false", async () => {
    const { senderId, recipientId, dateId } = await createCheckedInDate(server);
    await submitFeedback(server, senderId, dateId);

    await submitFeedback(server, recipientId, dateId, { met: false });

    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: false }]);
  });

  it("opens no conversation after the first member has answered met=false", async () => {
    const { senderId, recipientId, dateId } = await createCheckedInDate(server);
    await submitFeedback(server, senderId, dateId, { met: false });

    await submitFeedback(server, recipientId, dateId);

    expect(await listDocuments(server, "conversations")).toEqual([]);
  });

  it("stores no rating for met=false", async () => {
    const { senderId, dateId } = await createCheckedInDate(server);

    await submitFeedback(server, senderId, dateId, { met: false, rating: 5, again: true });

    expect(await listDocuments(server, "feedback")).toMatchObject([{ rating: null, again: null }]);
  });

  it("ignores a second submission", async () => {
    const { senderId, dateId } = await createCheckedInDate(server);
    await submitFeedback(server, senderId, dateId);

    await submitFeedback(server, senderId, dateId, { met: false });

    expect(await listDocuments(server, "feedback")).toMatchObject([{ met: true }]);
    expect(await listDocuments(server, "conversations")).toMatchObject([{ open: true }]);
  });

  it("succeeds when the other member has no summary", async () => {
    const { senderId, recipientId, dateId } = await createCompletedDate(server);
    await server.getCollection("profileSummaries").doc(recipientId).delete();

    await submitFeedback(server, senderId, dateId);

    expect(await listDocuments(server, "feedback")).toHaveLength(1);
  });

  it("writes the answers to the author's feedback document only", async () => {
    const { senderId, dateId } = await createCheckedInDate(server);

    await submitFeedback(server, senderId, dateId, { rating: 1, again: false, notes: "A private note" });

    const pathsWithAnswers = Object.entries(await dumpDatabase(server.firestore))
      .filter(([, json]) => /A private note|"rating"|"again"/.test(json))
      .map(([path]) => path);
    expect(pathsWithAnswers).toEqual([`feedback/${getFeedbackId(dateId, senderId)}`]);
  });

  it("rejects a date that is not checked in", async () => {
    const { senderId, dateId } = await createConfirmedDate(server);

    await expect(submitFeedback(server, senderId, dateId)).rejects.toMatchObject({ reason: "feedbackNotOpen" });
  });

  it("rejects the date of two other members", async () => {
    const { dateId } = await createCheckedInDate(server);

    const result = submitFeedback(server, await createMember(server), dateId);

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it.each([
    ["rating=0", { rating: 0 }],
    ["rating=6", { rating: 6 }],
    ["rating=2.5", { rating: 2.5 }],
    ["met=true with no rating", { rating: null }],
    ["met=true with no again", { again: null }],
    ["notes over 1000 characters", { notes: "a".repeat(1001) }],
  ])("rejects %s", async (_, overrides) => {
    const result = submitFeedback(server, await createMember(server), "date-1", overrides);

    await expect(result).rejects.toMatchObject({ reason: "invalidInput" });
  });
});
