import { createPortrait } from "@/dev/seed/createPortrait";
import { ERASED_USER_ID } from "@/domain/models/user";
import { createMember, createVenue } from "@/test/factories/accounts";
import {
  approveSubmission,
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createPendingVenue,
  createReviewer,
} from "@/test/factories/partners";
import { addProfilePhoto } from "@/test/factories/photos";
import { getDocument, listDocuments } from "@/test/support/documents";
import { dumpDatabase } from "@/test/support/dumpDatabase";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { createDateHistory, createMemberHistory, OTHER_TEXT } from "./support/createMemberHistory";
import { deleteAndErase, findOccurrences } from "./support/erasure";

describe("erasure of a member with data in every feature", () => {
  const server = setUpTestServer({ isSharedByTests: true });
  let identifiers: string[];
  let locationsBeforeErasure: string[];

  beforeAll(async () => {
    const history = await createMemberHistory(server);
    identifiers = history.identifiers;
    locationsBeforeErasure = await findOccurrences(server, identifiers);
    await deleteAndErase(server, history.userId);
  });

  it("starts from data in every location that can hold a member's", () => {
    const rootNames = new Set(locationsBeforeErasure.map((location) => location.split("/")[0]));

    expect([...rootNames].sort()).toEqual([
      "auth",
      "blocks",
      "candidateShards",
      "companionMessages",
      "contacts",
      "conversations",
      "dateRequests",
      "dates",
      "feedback",
      "files",
      "matchStates",
      "matches",
      "messages",
      "notifications",
      "openers",
      "orders",
      "pairs",
      "photos",
      "plans",
      "preferenceMemories",
      "profileSummaries",
      "profiles",
      "readMarkers",
      "receipts",
      "reports",
      "reviewLog",
      "signInCodes",
      "usage",
      "users",
      "visualRefs",
    ]);
  });

  it("leaves no id, contact, name or text in Firestore, the blob store or Auth", async () => {
    expect(await findOccurrences(server, identifiers)).toEqual([]);
  });

  it("leaves no file, including a replaced photo and a report's copy", () => {
    expect([...server.blobStore.files.keys()]).toEqual([]);
  });

  it("keeps the other member's message", async () => {
    expect(await listDocuments(server, "messages")).toMatchObject([{ body: OTHER_TEXT }]);
  });

  it("keeps the other member's feedback", async () => {
    expect(await listDocuments(server, "feedback")).toMatchObject([{ notes: OTHER_TEXT }]);
  });

  it("keeps the total of the member's order for the venue", async () => {
    expect(await listDocuments(server, "orders")).toContainEqual(
      expect.objectContaining({ userId: ERASED_USER_ID, totalMinor: 750 }),
    );
  });

  it("keeps the review decisions", async () => {
    const actions = (await listDocuments(server, "reviewLog")).map(({ action }) => action);

    expect(actions.sort()).toEqual(["liftSuspension", "suspend"]);
  });
});

describe("erasure", () => {
  const server = setUpTestServer();

  it("leaves the documents of u10 unchanged when it erases u1", async () => {
    const venue = await createVenue(server);
    const bystanderId = await createMember(server, { userId: "u10" });
    await createDateHistory(server, venue, { [bystanderId]: OTHER_TEXT, [await createMember(server)]: OTHER_TEXT });
    const bystanderDocuments = await dumpDatabase(server.firestore);

    await deleteAndErase(server, await createMember(server, { userId: "u1" }));

    expect(await dumpDatabase(server.firestore)).toMatchObject(bystanderDocuments);
  });

  it("leaves the files of u10 when it erases u1", async () => {
    const photoId = await addProfilePhoto(server, await createMember(server, { userId: "u10" }));
    await addProfilePhoto(server, await createMember(server, { userId: "u1" }));

    await deleteAndErase(server, "u1");

    expect([...server.blobStore.files.keys()]).toEqual([`users/u10/photos/${photoId}.jpg`]);
  });

  it("leaves nothing of a venue", async () => {
    const details = {
      name: "Zanzibar",
      address: "77 Marker Street",
      description: "The description marker of this venue, long enough to be valid.",
    };
    const coverPhotoBase64 = (await createPortrait(0)).toString("base64");
    const { id, ownerId, phone } = await createPendingVenue(server, { ...details, coverPhotoBase64 });
    await approveSubmission(server, id);
    await runAction(server, ownerId, "saveTable", { tableId: "t1", name: "Zanzibar nook" });
    const guestTexts = { [await createMember(server)]: OTHER_TEXT, [await createMember(server)]: OTHER_TEXT };
    await createDateHistory(server, await getDocument(server, "venues", id), guestTexts);

    await deleteAndErase(server, ownerId);

    expect(await findOccurrences(server, [ownerId, phone, `venues/${id}`, ...Object.values(details)])).toEqual([]);
  });

  it("leaves nothing of a coach", async () => {
    const coachId = await createApprovedCoach(server, { name: "Zelda Marker" });
    await createApprovedArticle(server, coachId, { title: "An approved Marker article" });
    await createPendingArticle(server, coachId, { title: "A pending Marker article" });

    await deleteAndErase(server, coachId);

    expect(await findOccurrences(server, [coachId, "Marker"])).toEqual([]);
  });

  it("leaves nothing of a reviewer", async () => {
    const reviewerId = await createReviewer(server);
    await createApprovedCoach(server, { reviewerId });

    await deleteAndErase(server, reviewerId);

    expect(await findOccurrences(server, [reviewerId])).toEqual([]);
  });
});
