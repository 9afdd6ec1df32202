import { ActionError } from "../../../domain/ActionError";
import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { Photo } from "../../../domain/models/profile";
import { MAX_PHOTO_COUNT } from "../../../domain/profileSchema";
import type { ActionContext } from "../core/context";
import { createKeyedHash } from "../core/createKeyedHash";
import { assertMemberRoleRequested } from "../profile/assertMemberRoleRequested";
import { createPhotoDescriptor } from "../visualRefs/createPhotoDescriptor";
import { createPhotoVariants } from "./createPhotoVariants";
import { getPhotoPath } from "./getPhotoPath";
import { updatePhotos } from "./profilePhotos";

const PHOTO_ID_LENGTH = 32;

type UnorderedPhoto = Omit<Photo, "order">;

function insertPhoto(photos: Photo[], newPhoto: UnorderedPhoto, replacedPhotoId?: string): UnorderedPhoto[] {
  if (photos.some(({ id }) => id === newPhoto.id)) {
    return photos.filter(({ id }) => id !== replacedPhotoId);
  }
  if (photos.some(({ id }) => id === replacedPhotoId)) {
    return photos.map((photo) => (photo.id === replacedPhotoId ? newPhoto : photo));
  }
  if (photos.length >= MAX_PHOTO_COUNT) {
    throw new ActionError("photoLimitReached", `photoCount=${photos.length} is at the limit`);
  }
  return [...photos, newPhoto];
}

/** Appends a photo, or substitutes it for `replacedPhotoId`. The id derives from the content, so a retry adds nothing. */
export async function uploadProfilePhoto(
  context: ActionContext,
  { photoBase64, replacedPhotoId }: ActionInput<"uploadProfilePhoto">,
): Promise<ActionOutput<"uploadProfilePhoto">> {
  const { blobStore, userId } = context;
  assertMemberRoleRequested(context.user);
  const { originalBuffer, blurredDataUri } = await createPhotoVariants(Buffer.from(photoBase64, "base64"));
  const photoId = createKeyedHash(context, `${userId}:${photoBase64}`).slice(0, PHOTO_ID_LENGTH);
  if (photoId === replacedPhotoId) {
    return { photoId };
  }

  const storagePath = getPhotoPath({ kind: "profile", parentId: userId, photoId });
  const descriptor = await createPhotoDescriptor(originalBuffer);
  const newPhoto = { id: photoId, userId, storagePath, blurredDataUri, descriptor };
  try {
    await blobStore.writeFile(storagePath, originalBuffer);
    // A file is deleted before its document, so that a failure cannot leave a file that nothing refers to.
    if (replacedPhotoId !== undefined) {
      await blobStore.deleteFile(getPhotoPath({ kind: "profile", parentId: userId, photoId: replacedPhotoId }));
    }
    await updatePhotos(context, (photos) => insertPhoto(photos, newPhoto, replacedPhotoId));
  } catch (error) {
    const photoSnapshot = await context.getCollection("photos").doc(photoId).get();
    if (!photoSnapshot.exists) {
      await blobStore.deleteFile(storagePath);
    }
    throw error;
  }
  return { photoId };
}
