import { ActionError } from "../../../domain/ActionError";
import type { ActionInput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { updatePhotos } from "./profilePhotos";

export async function setFirstProfilePhoto(
  context: ActionContext,
  { photoId }: ActionInput<"setFirstProfilePhoto">,
): Promise<void> {
  await updatePhotos(context, (photos) => {
    const firstPhoto = photos.find(({ id }) => id === photoId);
    if (firstPhoto === undefined) {
      throw new ActionError("notFound", `userId=${context.userId} has no photoId=${photoId}`);
    }
    return [firstPhoto, ...photos.filter((photo) => photo !== firstPhoto)];
  });
}
