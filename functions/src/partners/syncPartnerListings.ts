import type { DocumentData, Query, QueryDocumentSnapshot, Transaction } from "firebase-admin/firestore";

import type { Venue } from "../../../domain/models/venue";
import { updateVenueIndex } from "../booking/updateVenueIndex";
import type { ServerContext } from "../core/context";

const PAGE_SIZE = 50;

/** Calls `updatePage` for each page of `query`, in one transaction a page. */
async function updateInPages<Data extends DocumentData>(
  context: ServerContext,
  query: Query<Data, Data>,
  updatePage: (transaction: Transaction, documents: QueryDocumentSnapshot<Data, Data>[]) => Promise<void> | void,
): Promise<void> {
  let pageQuery: Query<Data, Data> | null = query.limit(PAGE_SIZE);
  while (pageQuery !== null) {
    const currentQuery: Query<Data, Data> = pageQuery;
    pageQuery = await context.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(currentQuery);
      await updatePage(transaction, docs);
      return docs.length < PAGE_SIZE ? null : currentQuery.startAfter(docs.at(-1));
    });
  }
}

/** Returns whether the account has requested deletion. */
function syncVenueOrCoach(context: ServerContext, userId: string): Promise<boolean> {
  return context.firestore.runTransaction(async (transaction) => {
    const user = (await transaction.get(context.getCollection("users").doc(userId))).data();
    const listingRef = context.firestore.doc(user?.venueId == null ? `coaches/${userId}` : `venues/${user.venueId}`);
    const listing = await transaction.get(listingRef);

    if (listing.exists) {
      const isListed = listing.get("reviewStatus") === "approved" && user?.status === "active";
      transaction.update(listingRef, { isListed });
      if (user?.venueId != null) {
        updateVenueIndex(context, transaction, { ...(listing.data() as Venue), isListed });
      }
    }
    return user?.status === "deleting";
  });
}

function syncArticles(context: ServerContext, coachId: string): Promise<void> {
  const articlesQuery = context.getCollection("articles").where("coachId", "==", coachId);

  return updateInPages(context, articlesQuery, async (transaction, articles) => {
    // Each page rereads the coach, so that overlapping runs end with the coach's latest state.
    const coach = (await transaction.get(context.getCollection("coaches").doc(coachId))).data();
    for (const article of articles) {
      const { reviewStatus, coachName } = article.data();
      const isListed = reviewStatus === "approved" && coach?.isListed === true;
      transaction.update(article.ref, { isListed, coachName: coach?.name ?? coachName });
    }
  });
}

function withdrawPendingSubmissions(context: ServerContext, ownerId: string): Promise<void> {
  const pendingQuery = context
    .getCollection("submissions")
    .where("ownerId", "==", ownerId)
    .where("reviewStatus", "==", "pending");

  return updateInPages(context, pendingQuery, (transaction, submissions) => {
    for (const { ref } of submissions) {
      transaction.update(ref, { reviewStatus: "withdrawn" });
    }
  });
}

/**
 * Recomputes `isListed` of the user's venue, coach profile and articles from their review status and the account's
 * status, and takes a deleting account's submissions out of the review queues. Idempotent, and safe for any role.
 */
export async function syncPartnerListings(context: ServerContext, userId: string): Promise<void> {
  const isDeleting = await syncVenueOrCoach(context, userId);
  await syncArticles(context, userId);
  if (isDeleting) {
    await withdrawPendingSubmissions(context, userId);
  }
}
