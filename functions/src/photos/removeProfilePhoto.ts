import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { getPhotoPath } from "./getPhotoPath";
import { updatePhotos } from "./profilePhotos";

/** Deletes the file before its document: after a failure the photo is still listed, and the member removes it again. */
export async function removeProfilePhoto(
  context: ActionContext,
  { photoId }: ActionInput<"removeProfilePhoto">,
): Promise<void> {
  await context.blobStore.deleteFile(getPhotoPath({ kind: "profile", parentId: context.userId, photoId }));
  await updatePhotos(context, (photos) => photos.filter(({ id }) => id !== photoId));
}
