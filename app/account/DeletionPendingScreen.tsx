import { type ReactElement, useEffect } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { Screen } from "@/components/Screen";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import { useUser } from "@/contexts/UserContext";
import { ERASURE_DEADLINE_MS } from "@/domain/deletion";
import { formatDateWithYear } from "@/domain/formatTime";
import { useNow } from "@/hooks/useNow";
import { useSignOut } from "@/hooks/useSignOut";
import { clearUserStorage } from "@/services/storage/userStorage";

/** The only screen of a deleting account. It wipes the phone's copy of the account's data on every device that shows it. */
export function DeletionPendingScreen(): ReactElement {
  const { crashReporter, fileSharer } = useAdapters();
  const { storage } = useSession();
  const { deletionRequestedAt } = useUser();
  const nowMs = useNow();
  const signOut = useSignOut();
  const erasureDate = formatDateWithYear((deletionRequestedAt ?? nowMs) + ERASURE_DEADLINE_MS);

  useEffect(() => {
    storage.closeStorage();
    clearUserStorage(null).catch(crashReporter.reportError);
    fileSharer.deleteSharedFiles();
  }, [crashReporter, fileSharer, storage]);

  return (
    <Screen footer={<Button label="Sign out" variant="secondary" onPress={signOut} />}>
      <EmptyState
        illustration={<UnlitCandleIllustration />}
        title="Your account is closed"
        message={`Your data will be erased by ${erasureDate}. Thank you for your time with us.`}
      />
    </Screen>
  );
}
