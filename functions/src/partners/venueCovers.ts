import type { Submission } from "../../../domain/models/review";
import type { ServerContext } from "../core/context";
import { logError } from "../core/logError";
import { createPhotoVariants } from "../photos/createPhotoVariants";
import { getPhotoPath } from "../photos/getPhotoPath";

export function getCoverPath(venueId: string, coverPhotoId: string): string {
  return getPhotoPath({ kind: "venueCover", parentId: venueId, photoId: coverPhotoId });
}

/** Validates and normalizes an uploaded cover. Returns null if there is none. */
export async function parseCover(coverPhotoBase64: string | null): Promise<Buffer | null> {
  if (coverPhotoBase64 === null) {
    return null;
  }
  const { originalBuffer } = await createPhotoVariants(Buffer.from(coverPhotoBase64, "base64"));
  return originalBuffer;
}

function listCoverPhotoIds(submission: Submission | null): string[] {
  if (submission?.kind !== "venue") {
    return [];
  }
  return [submission.content.coverPhotoId, submission.approvedContent?.coverPhotoId].filter((id) => id != null);
}

/**
 * Deletes the cover files that `previous` referred to and `next` does not. `next` is already committed, so a failure
 * is only logged; erasure deletes the venue's whole directory.
 */
export async function deleteUnusedCovers(
  context: ServerContext,
  { previous, next }: { previous: Submission | null; next: Submission },
): Promise<void> {
  const usedIds = listCoverPhotoIds(next);
  const unusedIds = listCoverPhotoIds(previous).filter((id) => !usedIds.includes(id));
  try {
    await Promise.all(unusedIds.map((id) => context.blobStore.deleteFile(getCoverPath(next.id, id))));
  } catch (error) {
    logError("Deletion of an unused venue cover", error);
  }
}
