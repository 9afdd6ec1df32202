import { createContext, type PropsWithChildren, type ReactElement, useContext, useEffect, useState } from "react";

import { createQueryCache, type QueryCache } from "@/services/storage/createQueryCache";
import { clearUserStorage, createUserStorage, type UserStorage } from "@/services/storage/userStorage";

import { useAdapters } from "./AdaptersContext";
import { useRequiredContext } from "./useRequiredContext";

interface Session {
  userId: string;
  storage: UserStorage;
  queryCache: QueryCache;
}

const SessionContext = createContext<Session | null>(null);

interface SessionProviderProps extends PropsWithChildren {
  /** Rendered until the stored session has loaded. */
  fallback: ReactElement;
}

/** A change of user wipes what earlier users stored. */
export function SessionProvider({ fallback, children }: SessionProviderProps): ReactElement {
  const { backend, crashReporter, fileSharer } = useAdapters();
  const [session, setSession] = useState<Session | null | "loading">("loading");

  useEffect(() => {
    let storage: UserStorage | undefined;

    return backend.subscribeToUserId((userId) => {
      storage?.closeStorage();
      clearUserStorage(userId).catch(crashReporter.reportError);
      if (userId === null) {
        fileSharer.deleteSharedFiles();
        setSession(null);
        return;
      }

      storage = createUserStorage(userId);
      const queryCache = createQueryCache(storage, crashReporter);
      queryCache.pruneStoredResults().catch(crashReporter.reportError);
      setSession({ userId, storage, queryCache });
    });
  }, [backend, crashReporter, fileSharer]);

  if (session === "loading") {
    return fallback;
  }
  // The key discards all component state when the user changes.
  return (
    <SessionContext key={session?.userId} value={session}>
      {children}
    </SessionContext>
  );
}

export function useIsSignedIn(): boolean {
  return useContext(SessionContext) !== null;
}

/** Throws if nobody is signed in. */
export function useSession(): Session {
  return useRequiredContext(SessionContext, "signed-in SessionProvider");
}
