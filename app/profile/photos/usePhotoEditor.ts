import { useSession } from "@/contexts/SessionContext";
import type { ActionError } from "@/domain/ActionError";
import type { Photo } from "@/domain/models/profile";
import { useAction } from "@/hooks/useAction";
import type { QueryState } from "@/hooks/useCachedSource";
import { usePhotoPicker } from "@/hooks/usePhotoPicker";
import { useQuery } from "@/hooks/useQuery";
import { buildPhotosQuery } from "@/services/queries/profileQueries";

export interface PhotoEditorState {
  photosQuery: QueryState<Photo[]>;
  addPhoto: () => void;
  isAdding: boolean;
  addError: ActionError | null;
}

export function usePhotoEditor(): PhotoEditorState {
  const photosQuery = useQuery(buildPhotosQuery(useSession().userId));
  const { pickPhoto, isPicking } = usePhotoPicker();
  const uploadPhoto = useAction("uploadProfilePhoto");

  return {
    photosQuery,
    addPhoto: () => pickPhoto((photoBase64) => uploadPhoto.runAction({ photoBase64 })),
    isAdding: isPicking || uploadPhoto.isPending,
    addError: uploadPhoto.error,
  };
}
