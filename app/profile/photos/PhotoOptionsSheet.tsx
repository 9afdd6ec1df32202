import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Sheet } from "@/components/Sheet";
import type { Photo } from "@/domain/models/profile";
import { useAction } from "@/hooks/useAction";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";

interface PhotoOptionsSheetProps {
  photo: Photo;
  onClose: () => void;
}

export function PhotoOptionsSheet({ photo, onClose }: PhotoOptionsSheetProps): ReactElement {
  const { pickPhoto, isPicking } = usePhotoPicker();
  const setFirstPhoto = useAction("setFirstProfilePhoto");
  const uploadPhoto = useAction("uploadProfilePhoto");
  const removePhoto = useAction("removeProfilePhoto");
  const isReplacing = isPicking || uploadPhoto.isPending;
  const isPending = isReplacing || setFirstPhoto.isPending || removePhoto.isPending;

  // The sheet stays open below the picker, because iOS cannot present one while it dismisses a modal.
  function replacePhoto(): void {
    pickPhoto((photoBase64) =>
      uploadPhoto.runAction({ photoBase64, replacedPhotoId: photo.id }, { onSuccess: onClose }),
    );
  }

  return (
    <Sheet
      isOpen
      isPending={isPending}
      onClose={onClose}
      title="Change this photo"
      message="A photo that you replace or remove is deleted from Candlelit."
    >
      <ErrorNotice error={setFirstPhoto.error ?? uploadPhoto.error ?? removePhoto.error} />
      <Column gap="sm">
        {photo.order > 1 && (
          <Button
            label="Make it my first photo"
            icon="star-outline"
            variant="secondary"
            isPending={setFirstPhoto.isPending}
            isDisabled={isPending && !setFirstPhoto.isPending}
            onPress={() => setFirstPhoto.runAction({ photoId: photo.id }, { onSuccess: onClose })}
          />
        )}
        <Button
          label="Replace"
          icon="image-outline"
          variant="secondary"
          isPending={isReplacing}
          isDisabled={isPending && !isReplacing}
          onPress={replacePhoto}
        />
        <Button
          label="Remove"
          icon="trash-outline"
          variant="danger"
          isPending={removePhoto.isPending}
          isDisabled={isPending && !removePhoto.isPending}
          onPress={() => removePhoto.runAction({ photoId: photo.id }, { onSuccess: onClose })}
        />
      </Column>
    </Sheet>
  );
}
