import { assertFails, assertSucceeds } from "@firebase/rules-unit-testing";
import { collection, doc, type Firestore, getDoc, getDocs, query, updateDoc, where } from "firebase/firestore";

import type { Role } from "@/domain/models/user";
import { revokeReviewerRole } from "@/functions/src/review/reviewerRole";
import { createMember, createVenue } from "@/test/factories/accounts";
import {
  createApprovedArticle,
  createApprovedCoach,
  createPendingArticle,
  createPendingCoach,
  createPendingVenue,
  createReviewer,
  suspendUser,
} from "@/test/factories/partners";
import { setUpTestServer } from "@/test/support/setUpTestServer";

import { setUpRulesClients } from "./setUpRulesClients";

const server = setUpTestServer({ isSharedByTests: true });
const connectAsUser = setUpRulesClients(server.projectId);

// Each of these users has their role as their id.
const ROLES: Role[] = ["member", "venue", "coach", "reviewer"];
const LISTINGS = [
  { collectionName: "venues", ownerId: "pendingVenue", ownerRole: "venue" },
  { collectionName: "coaches", ownerId: "pendingCoach", ownerRole: "coach" },
  { collectionName: "articles", ownerId: "pendingCoach", ownerRole: "coach" },
] as const;

let approvedIds: Record<"venues" | "coaches" | "articles", string>;
let pendingIds: typeof approvedIds;

beforeAll(async () => {
  await createMember(server, { userId: "member" });
  await createReviewer(server, { userId: "reviewer" });
  approvedIds = {
    venues: (await createVenue(server, { ownerId: "venue" })).id,
    coaches: await createApprovedCoach(server, { userId: "coach" }),
    articles: await createApprovedArticle(server, "coach"),
  };
  pendingIds = {
    venues: (await createPendingVenue(server, { userId: "pendingVenue" })).id,
    coaches: await createPendingCoach(server, { userId: "pendingCoach" }),
    articles: await createPendingArticle(server, "pendingCoach"),
  };
});

function listPendingSubmissions(client: Firestore) {
  return getDocs(query(collection(client, "submissions"), where("reviewStatus", "==", "pending")));
}

describe.each(LISTINGS)("$collectionName", ({ collectionName, ownerId, ownerRole }) => {
  it.each(ROLES)("lists only the approved document to a %s", async (role) => {
    const listings = collection(connectAsUser(role, role), collectionName);

    const { docs } = await getDocs(query(listings, where("isListed", "==", true)));

    expect(docs.map(({ id }) => id)).toEqual([approvedIds[collectionName]]);
  });

  it.each(ROLES)("denies a %s a query that could return a pending document", async (role) => {
    await assertFails(getDocs(collection(connectAsUser(role, role), collectionName)));
  });

  it.each(ROLES)("denies a %s the pending document of another owner", async (role) => {
    await assertFails(getDoc(doc(connectAsUser(role, role), collectionName, pendingIds[collectionName])));
  });

  it.each<Role>(["member", "venue", "coach"])("denies a %s the submission of another owner", async (role) => {
    await assertFails(getDoc(doc(connectAsUser(role, role), "submissions", pendingIds[collectionName])));
  });

  it("lets the owner read the submission", async () => {
    await assertSucceeds(getDoc(doc(connectAsUser(ownerId, ownerRole), "submissions", pendingIds[collectionName])));
  });

  it("denies the owner a write to isListed", async () => {
    const listingRef = doc(connectAsUser(ownerId, ownerRole), collectionName, pendingIds[collectionName]);

    await assertFails(updateDoc(listingRef, { isListed: true }));
  });

  it("denies the owner a write to the review status", async () => {
    const submissionRef = doc(connectAsUser(ownerId, ownerRole), "submissions", pendingIds[collectionName]);

    await assertFails(updateDoc(submissionRef, { reviewStatus: "approved" }));
  });

  it("denies a signed-out client the approved document", async () => {
    await assertFails(getDoc(doc(connectAsUser(null), collectionName, approvedIds[collectionName])));
  });
});

describe("roles and sessions", () => {
  it.each<Role>(["member", "venue", "coach"])("denies a %s a write to their own role", async (role) => {
    await assertFails(updateDoc(doc(connectAsUser(role, role), "users", role), { role: "reviewer" }));
  });

  it("denies the queues to a signed-in reviewer once the role is revoked", async () => {
    const client = connectAsUser(await createReviewer(server, { userId: "revoked" }), "reviewer");
    await assertSucceeds(listPendingSubmissions(client));

    await revokeReviewerRole(server, "revoked@example.com");

    await assertFails(listPendingSubmissions(client));
  });

  it("denies articles to a signed-in member once they are suspended", async () => {
    const userId = await createMember(server);
    const articleRef = doc(connectAsUser(userId), "articles", approvedIds.articles);
    await assertSucceeds(getDoc(articleRef));

    await suspendUser(server, userId);

    await assertFails(getDoc(articleRef));
  });
});
