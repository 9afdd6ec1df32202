import { useEffect, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import type { PhotoLocator } from "@/domain/models/photoKind";
import type { PhotoSource } from "@/services/backend/Backend";

import { useIsAppActive } from "./useIsAppActive";

interface PhotoSourceState {
  /** Its identity is stable, because expo-image refetches a new source object. */
  source: PhotoSource | null;
  /** Call it when the load fails. The next reconnect or return to the foreground then creates a new source. */
  discardSource: () => void;
}

/** Authorizes an image. With `isRevocable`, the background discards the source, so that the server checks access again. */
export function usePhotoSource({ kind, parentId, photoId }: PhotoLocator, isRevocable: boolean): PhotoSourceState {
  const { backend, crashReporter } = useAdapters();
  const isOnline = useIsOnline();
  const isAppActive = useIsAppActive();
  const [resolved, setResolved] = useState<{ photoId: string; source: PhotoSource } | null>(null);

  if (isRevocable && !isAppActive && resolved !== null) {
    setResolved(null);
  }

  useEffect(() => {
    function setSourceIfMissing(source: PhotoSource): void {
      setResolved((current) => (current?.photoId === photoId ? current : { photoId, source }));
    }

    if (isOnline && isAppActive) {
      backend.getPhotoSource({ kind, parentId, photoId }).then(setSourceIfMissing, crashReporter.reportError);
    }
  }, [backend, crashReporter, isAppActive, isOnline, kind, parentId, photoId]);

  return { source: resolved?.photoId === photoId ? resolved.source : null, discardSource: () => setResolved(null) };
}
