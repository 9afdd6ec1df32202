import { syncRoleClaim } from "@/functions/src/partners/changeRole";
import { COACH_DETAILS, VENUE_INPUT } from "@/test/builders/partners";
import { createMember } from "@/test/factories/accounts";
import { createApplicant, createPendingCoach, createPendingVenue } from "@/test/factories/partners";
import { getDocument, listDocuments } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";
import { START_TIME_MS } from "@/test/support/startTime";

const server = setUpTestServer();
const VENUE_APPLICATION = { ...VENUE_INPUT, coverPhotoBase64: null };

async function getRoles(userId: string) {
  const { customClaims } = await server.auth.getUser(userId);
  return { claim: customClaims?.role as unknown, document: (await getDocument(server, "users", userId)).role };
}

describe("applyAsVenue", () => {
  it("gives the venue role in the claim and the user document", async () => {
    const { ownerId } = await createPendingVenue(server);

    expect(await getRoles(ownerId)).toEqual({ claim: "venue", document: "venue" });
  });

  it("creates an unlisted venue with a pending submission", async () => {
    const venue = await createPendingVenue(server);

    expect(venue).toMatchObject({ name: "Little Vine", reviewStatus: "pending", isListed: false });
    expect(await getDocument(server, "submissions", venue.id)).toMatchObject({
      reviewStatus: "pending",
      submittedAt: START_TIME_MS,
    });
  });

  it("takes the time zone and the currency from the city", async () => {
    const venue = await createPendingVenue(server, { cityId: 1850147, lat: 35.69, lng: 139.7 });

    expect(venue).toMatchObject({ city: "Tokyo", timeZone: "Asia/Tokyo", currency: "JPY", lat: 35.69, lng: 139.7 });
  });

  it("stores the phone number in E.164", async () => {
    const venue = await createPendingVenue(server, { phone: "+44 020 7946 0958" });

    expect(venue.phone).toBe("+442079460958");
  });

  it("ignores a review state in the input", async () => {
    const overrides = { name: "Self-approved", reviewStatus: "approved", isListed: true };

    expect(await createPendingVenue(server, overrides)).toMatchObject({ reviewStatus: "pending", isListed: false });
  });

  it.each([
    ["a position more than 40 km from the city", { lat: 52 }, "positionOutsideCity"],
    ["an unknown city", { cityId: 1 }, "cityNotFound"],
    ["a cover that is not an image", { coverPhotoBase64: "bm90IGFuIGltYWdl" }, "photoUnreadable"],
    ["an email address as the phone number", { phone: "bar@example.com" }, "invalidInput"],
    ["a blank name", { name: "  " }, "invalidInput"],
  ])("rejects %s and grants no role", async (_description, overrides, reason) => {
    const userId = await createApplicant(server, "venue");

    const result = runAction(server, userId, "applyAsVenue", { ...VENUE_APPLICATION, ...overrides });

    await expect(result).rejects.toMatchObject({ reason });
    expect(await getRoles(userId)).toEqual({ claim: "member", document: "member" });
  });

  it("creates one venue for two parallel applications", async () => {
    const userId = await createApplicant(server, "venue");

    await Promise.allSettled([1, 2].map(() => runAction(server, userId, "applyAsVenue", VENUE_APPLICATION)));

    expect(await listDocuments(server, "venues")).toHaveLength(1);
  });
});

describe("applyAsCoach", () => {
  it("gives the coach role with an unlisted profile", async () => {
    const coachId = await createPendingCoach(server);

    expect(await getRoles(coachId)).toEqual({ claim: "coach", document: "coach" });
    expect(await getDocument(server, "coaches", coachId)).toMatchObject({ reviewStatus: "pending", isListed: false });
  });

  it("rejects an onboarded account", async () => {
    const userId = await createMember(server);

    const result = runAction(server, userId, "applyAsCoach", COACH_DETAILS);

    await expect(result).rejects.toMatchObject({ reason: "alreadyOnboarded" });
    expect(await getRoles(userId)).toEqual({ claim: "member", document: "member" });
  });

  it("rejects an account that requested another role", async () => {
    const userId = await createApplicant(server, "venue");

    const result = runAction(server, userId, "applyAsCoach", COACH_DETAILS);

    await expect(result).rejects.toMatchObject({ reason: "permissionDenied" });
  });
});

describe("the role claim", () => {
  /** Runs `callback` between the next write of a claim and the transaction that follows it. */
  function interceptClaimWrite(callback: () => Promise<unknown>) {
    const setClaims = server.auth.setCustomUserClaims.bind(server.auth);
    jest.spyOn(server.auth, "setCustomUserClaims").mockImplementationOnce(async (userId, claims) => {
      await setClaims(userId, claims);
      await callback();
    });
  }

  it("is set before the user document changes", async () => {
    const userId = await createApplicant(server, "coach");
    let intermediateRoles: unknown;
    interceptClaimWrite(async () => (intermediateRoles = await getRoles(userId)));

    await runAction(server, userId, "applyAsCoach", COACH_DETAILS);

    expect(intermediateRoles).toEqual({ claim: "coach", document: "member" });
  });

  it("follows the user document if a parallel application wins", async () => {
    const userId = await createApplicant(server, "coach");
    interceptClaimWrite(() => server.getCollection("users").doc(userId).update({ role: "venue", onboardedAt: 1 }));

    const result = runAction(server, userId, "applyAsCoach", COACH_DETAILS);

    await expect(result).rejects.toMatchObject({ reason: "alreadyOnboarded" });
    expect(await getRoles(userId)).toEqual({ claim: "venue", document: "venue" });
  });

  it("is reverted if the transaction fails", async () => {
    const userId = await createApplicant(server, "coach");
    jest.spyOn(server.firestore, "runTransaction").mockRejectedValueOnce(new Error("Injected failure"));

    await expect(runAction(server, userId, "applyAsCoach", COACH_DETAILS)).rejects.toThrow("Injected failure");

    expect(await getRoles(userId)).toEqual({ claim: "member", document: "member" });
  });

  it("is repaired by syncRoleClaim after a crash", async () => {
    const userId = await createApplicant(server, "coach");
    await server.auth.setCustomUserClaims(userId, { role: "coach" });

    await syncRoleClaim(server, userId);

    expect(await getRoles(userId)).toEqual({ claim: "member", document: "member" });
  });
});
