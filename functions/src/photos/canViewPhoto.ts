import type { PhotoLocator } from "../../../domain/models/photoKind";
import { getPairId, isPairBlocked } from "../../../domain/pairs";
import type { ServerContext } from "../core/context";

/** An active user whose ID token has been verified. */
export interface Viewer {
  userId: string;
  isReviewer: boolean;
}

async function hasMetActiveMember(context: ServerContext, viewerId: string, ownerId: string): Promise<boolean> {
  const pairId = getPairId([viewerId, ownerId]);
  const [pairSnapshot, ownerSnapshot] = await Promise.all([
    context.getCollection("pairs").doc(pairId).get(),
    context.getCollection("users").doc(ownerId).get(),
  ]);
  const pair = pairSnapshot.data();
  return pair?.hasMet === true && !isPairBlocked(pair) && ownerSnapshot.data()?.status === "active";
}

async function canViewVenueCover(context: ServerContext, viewerId: string, locator: PhotoLocator): Promise<boolean> {
  const venue = (await context.getCollection("venues").doc(locator.parentId).get()).data();
  if (venue === undefined) {
    return false;
  }
  return venue.ownerId === viewerId || (venue.isListed && venue.coverPhotoId === locator.photoId);
}

export async function canViewPhoto(context: ServerContext, viewer: Viewer, locator: PhotoLocator): Promise<boolean> {
  switch (locator.kind) {
    case "profile":
      return locator.parentId === viewer.userId || hasMetActiveMember(context, viewer.userId, locator.parentId);
    case "visualRef":
      return locator.parentId === viewer.userId;
    case "venueCover":
      return viewer.isReviewer || canViewVenueCover(context, viewer.userId, locator);
    case "reported":
      return viewer.isReviewer;
  }
}
