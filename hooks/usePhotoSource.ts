import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { PhotoLocator } from "@/domain/models/photoKind";
import type { PhotoSource } from "@/services/backend/Backend";

/** Returns an authorized image source. Its identity is stable, because expo-image refetches a new source object. */
export function usePhotoSource({ kind, parentId, photoId }: PhotoLocator): PhotoSource | null {
  const { backend, crashReporter } = useAdapters();
  const isOnline = useIsOnline();
  const [resolved, setResolved] = useState<{ photoId: string; source: PhotoSource } | null>(null);

  useEffect(() => {
    if (isOnline) {
      backend
        .getPhotoSource({ kind, parentId, photoId })
        .then((source) => setResolved({ photoId, source }), crashReporter.reportError);
    }
  }, [backend, crashReporter, isOnline, kind, parentId, photoId]);

  return resolved?.photoId === photoId ? resolved.source : null;
}
