import { createPortrait } from "@/dev/seed/createPortrait";
import type { ActionInput } from "@/domain/actions";
import type { Venue } from "@/domain/models/venue";
import { DAY_MS } from "@/domain/time";
import { syncPartnerListings } from "@/functions/src/partners/syncPartnerListings";
import { VENUE_INPUT } from "@/test/builders/partners";
import { createMember } from "@/test/factories/accounts";
import { createMenuItem } from "@/test/factories/orders";
import {
  approveSubmission,
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createPendingCoach,
  createPendingVenue,
  rejectSubmission,
} from "@/test/factories/partners";
import { createSlot } from "@/test/factories/slots";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const PARIS = { cityId: 2988507, lat: 48.85, lng: 2.35 };
const LONDON = { cityId: 2643743, lat: 51.51, lng: -0.13 };

function submitListing({ ownerId }: Venue, overrides: Partial<ActionInput<"submitVenueListing">>) {
  const input = { ...VENUE_INPUT, coverPhotoBase64: null, keepsCover: true, ...overrides };
  return runAction(server, ownerId, "submitVenueListing", input);
}

async function createApprovedVenue(overrides: Partial<ActionInput<"applyAsVenue">> = {}) {
  const venue = await createPendingVenue(server, overrides);
  await approveSubmission(server, venue.id);
  return venue;
}

describe("submitVenueListing", () => {
  it("keeps the approved version live while an edit is pending", async () => {
    const venue = await createApprovedVenue();

    await submitListing(venue, { name: "Big Vine" });

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ name: "Little Vine", isListed: true });
  });

  it("publishes an edit once it is approved", async () => {
    const venue = await createApprovedVenue();
    await submitListing(venue, LONDON);

    await approveSubmission(server, venue.id);

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ city: "London", cellId: "r141c89" });
  });

  it("keeps the approved version live after an edit is rejected", async () => {
    const venue = await createApprovedVenue();
    await submitListing(venue, { name: "Big Vine" });

    await rejectSubmission(server, venue.id, "Use the name on your door.");

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({
      name: "Little Vine",
      isListed: true,
      rejectReason: null,
    });
  });

  it("returns a rejected application to the queue", async () => {
    const venue = await createPendingVenue(server);
    await rejectSubmission(server, venue.id, "Check the address.");

    await submitListing(venue, { address: "5 Christmas Steps" });

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({
      reviewStatus: "pending",
      rejectReason: null,
      isListed: false,
    });
  });

  it("keeps the queue position of a pending submission", async () => {
    const venue = await createPendingVenue(server);
    server.clock.advanceTime({ hours: 3 });

    await submitListing(venue, { name: "Big Vine" });

    expect(await getDocument(server, "submissions", venue.id)).toMatchObject({ submittedAt: START_TIME_MS });
  });

  it("needs no review for content that equals the approved version", async () => {
    const venue = await createApprovedVenue();

    await submitListing(venue, {});

    expect(await getDocument(server, "submissions", venue.id)).toMatchObject({ reviewStatus: "approved" });
  });
});

describe("a change of time zone or currency", () => {
  it("is rejected for an approved venue", async () => {
    const venue = await createApprovedVenue();

    await expect(submitListing(venue, PARIS)).rejects.toMatchObject({ reason: "venueRegionLocked" });
  });

  it("is rejected for a pending venue with a menu", async () => {
    const venue = await createPendingVenue(server);
    await createMenuItem(server, venue);

    await expect(submitListing(venue, PARIS)).rejects.toMatchObject({ reason: "venueRegionInUse" });
  });

  it("is rejected for a pending venue with an upcoming slot", async () => {
    const venue = await createPendingVenue(server);
    await createSlot(server, { ...venue, tables: [{ id: "bar", name: "Bar" }] }, START_TIME_MS + DAY_MS);

    await expect(submitListing(venue, PARIS)).rejects.toMatchObject({ reason: "venueRegionInUse" });
  });

  it("is accepted for a pending venue with neither", async () => {
    const venue = await createPendingVenue(server);

    await submitListing(venue, PARIS);

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ timeZone: "Europe/Paris", currency: "EUR" });
  });
});

describe("cover files", () => {
  let coverPhotoBase64: string;
  const listFilePaths = () => [...server.blobStore.files.keys()];
  const getCoverPath = ({ id, coverPhotoId }: Venue) => `venues/${id}/covers/${String(coverPhotoId)}.jpg`;

  beforeAll(async () => {
    coverPhotoBase64 = (await createPortrait(0)).toString("base64");
  });

  it("stores the cover of an application under its venue", async () => {
    const venue = await createPendingVenue(server, { coverPhotoBase64 });

    expect(listFilePaths()).toEqual([getCoverPath(venue)]);
  });

  it("keeps the cover through an edit of the text", async () => {
    const venue = await createPendingVenue(server, { coverPhotoBase64 });

    await submitListing(venue, { name: "Big Vine" });

    expect(listFilePaths()).toEqual([getCoverPath(await getDocument(server, "venues", venue.id))]);
  });

  it("deletes a removed cover that was never approved", async () => {
    const venue = await createPendingVenue(server, { coverPhotoBase64 });

    await submitListing(venue, { keepsCover: false });

    expect(listFilePaths()).toEqual([]);
  });

  it("keeps the live cover while its replacement is pending", async () => {
    const venue = await createApprovedVenue({ coverPhotoBase64 });

    await submitListing(venue, { coverPhotoBase64 });

    expect(listFilePaths()).toEqual([getCoverPath(venue), expect.any(String)]);
  });

  it("deletes the old cover once its replacement is approved", async () => {
    const venue = await createApprovedVenue({ coverPhotoBase64 });
    await submitListing(venue, { coverPhotoBase64 });

    await approveSubmission(server, venue.id);

    expect(listFilePaths()).toEqual([getCoverPath(await getDocument(server, "venues", venue.id))]);
  });

  it("deletes the cover of a discarded edit", async () => {
    const venue = await createApprovedVenue({ coverPhotoBase64 });
    await submitListing(venue, { coverPhotoBase64 });

    await runAction(server, venue.ownerId, "discardRevision", { submissionId: venue.id });

    expect(listFilePaths()).toEqual([getCoverPath(venue)]);
  });

  it("deletes the cover of a refused edit", async () => {
    const venue = await createApprovedVenue();

    await expect(submitListing(venue, { ...PARIS, coverPhotoBase64 })).rejects.toThrow();

    expect(listFilePaths()).toEqual([]);
  });
});

describe("discardRevision", () => {
  it("returns the submission to the approved version", async () => {
    const venue = await createApprovedVenue();
    await submitListing(venue, { name: "Big Vine" });

    await runAction(server, venue.ownerId, "discardRevision", { submissionId: venue.id });

    expect(await getDocument(server, "submissions", venue.id)).toMatchObject({
      reviewStatus: "approved",
      content: { name: "Little Vine" },
    });
  });

  it("rejects a submission that was never approved", async () => {
    const coachId = await createPendingCoach(server);

    const result = runAction(server, coachId, "discardRevision", { submissionId: coachId });

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });

  it("rejects another user", async () => {
    const submissionId = await createApprovedCoach(server);

    const result = runAction(server, await createMember(server), "discardRevision", { submissionId });

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});

describe("syncPartnerListings", () => {
  it("unlists more articles than fit on one page", async () => {
    const coachId = await createApprovedCoach(server);
    const article = await getDocument(server, "articles", await createApprovedArticle(server, coachId));
    await Promise.all(Array.from({ length: 60 }, () => server.getCollection("articles").add(article)));
    await server.getCollection("users").doc(coachId).update({ status: "suspended" });

    await syncPartnerListings(server, coachId);

    expect((await listDocuments(server, "articles")).filter(({ isListed }) => isListed)).toEqual([]);
  });

  it("withdraws the pending submissions of a deleting account", async () => {
    const coachId = await createPendingCoach(server);
    await createPendingArticle(server, coachId);
    await server.getCollection("users").doc(coachId).update({ status: "deleting" });

    await syncPartnerListings(server, coachId);

    const submissions = await listDocuments(server, "submissions");
    expect(submissions.map(({ reviewStatus }) => reviewStatus)).toEqual(["withdrawn", "withdrawn"]);
  });

  it("does not list a pending venue", async () => {
    const venue = await createPendingVenue(server);

    await syncPartnerListings(server, venue.ownerId);

    expect(await getDocument(server, "venues", venue.id)).toMatchObject({ isListed: false });
  });
});
