import { randomUUID } from "node:crypto";

import type { Transaction } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";
import { getCellId } from "../../../domain/geoCells";
import type { VenueSubmission } from "../../../domain/models/review";
import { PENDING_LISTING_STATE, type Venue, type VenueDetails } from "../../../domain/models/venue";
import type { ActionContext } from "../core/context";
import { requireData } from "../core/documents";
import { buildRevision, findOwnSubmission } from "./revisions";
import { deleteUnusedCovers, getCoverPath } from "./venueCovers";

interface VenueRevision {
  venueId: string;
  details: VenueDetails;
  /** A new cover, the cover of the latest revision, or none. */
  cover: Buffer | "unchanged" | null;
}

/** Slots depend on `timeZone` and menu prices on `currency`, so both are fixed once the venue is approved or uses them. */
async function assertRegionChangeAllowed(
  context: ActionContext,
  transaction: Transaction,
  venue: Venue,
  { timeZone, currency }: VenueDetails,
): Promise<void> {
  if (timeZone === venue.timeZone && currency === venue.currency) {
    return;
  }
  const message = `venueId=${venue.id} cannot change to timeZone=${timeZone}, currency=${currency}`;
  if (venue.reviewStatus === "approved") {
    throw new ActionError("venueRegionLocked", message);
  }
  const nowMs = context.clock.getCurrentTimeMs();
  const slotsQuery = context.getCollection("slots").where("venueId", "==", venue.id).where("startAt", ">", nowMs);
  const menuQuery = context.getCollection("menuItems").where("venueId", "==", venue.id);
  const upcomingSlots = await transaction.get(slotsQuery.limit(1));
  const menuItems = await transaction.get(menuQuery.limit(1));
  if (!upcomingSlots.empty || !menuItems.empty) {
    throw new ActionError("venueRegionInUse", `${message} while it has upcoming slots or menu items`);
  }
}

function commitRevision(
  context: ActionContext,
  { venueId: id, details, cover }: VenueRevision,
): Promise<{ previous: VenueSubmission | null; next: VenueSubmission }> {
  const venueRef = context.getCollection("venues").doc(id);

  return context.firestore.runTransaction(async (transaction) => {
    const previous = await findOwnSubmission(context, transaction, { id, kind: "venue" });
    await assertRegionChangeAllowed(context, transaction, requireData(await transaction.get(venueRef)), details);

    const coverPhotoId = cover === "unchanged" ? (previous?.content.coverPhotoId ?? null) : details.coverPhotoId;
    const content = { ...details, coverPhotoId };
    const next = buildRevision(context, previous, { id, kind: "venue", content });
    transaction.set(context.getCollection("submissions").doc(id), next);
    if (next.approvedContent === null) {
      transaction.update(venueRef, { ...content, ...PENDING_LISTING_STATE, cellId: getCellId(content) });
    }
    return { previous, next };
  });
}

/** Stores a revision and its cover, and deletes every cover file that ends up unused. */
export async function saveVenueRevision(context: ActionContext, revision: VenueRevision): Promise<void> {
  const { venueId, details, cover } = revision;
  if (cover === null || cover === "unchanged") {
    await deleteUnusedCovers(context, await commitRevision(context, revision));
    return;
  }

  // The file precedes the revision, so that no reviewer can approve a cover that they could not see.
  const coverPhotoId = randomUUID();
  const coverPath = getCoverPath(venueId, coverPhotoId);
  await context.blobStore.writeFile(coverPath, cover);
  const change = await commitRevision(context, { ...revision, details: { ...details, coverPhotoId } }).catch(
    async (error: unknown) => {
      await context.blobStore.deleteFile(coverPath);
      throw error;
    },
  );
  await deleteUnusedCovers(context, change);
}
