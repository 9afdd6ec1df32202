import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { useShowToast } from "@/contexts/ToastContext";
import { useAction } from "@/hooks/useAction";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildSuspensionsQuery } from "@/services/queries/reviewQueries";

import { SuspensionCard } from "./SuspensionCard";

export function SuspendedUsersScreen(): ReactElement {
  const showToast = useShowToast();
  const suspensions = usePagedQuery(buildSuspensionsQuery());
  const liftSuspension = useAction("liftSuspension");
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);

  function handleLifted(): void {
    setSelectedUserId(null);
    showToast("Suspension lifted.");
  }

  function liftSelectedSuspension(): void {
    if (selectedUserId !== null) {
      liftSuspension.runAction({ userId: selectedUserId }, { onSuccess: handleLifted });
    }
  }

  return (
    <Screen title="Suspended accounts" isScrollable={false}>
      <QueryList
        query={suspensions}
        renderItem={(suspension) => (
          <SuspensionCard suspension={suspension} onLift={() => setSelectedUserId(suspension.userId)} />
        )}
        getItemKey={({ userId }) => userId}
        emptyState={
          <EmptyState
            illustration={<EmptyTableIllustration />}
            title="Nobody is suspended"
            message="Accounts that you suspend from a report or a listing appear here."
          />
        }
      />
      <ConfirmationSheet
        isOpen={selectedUserId !== null}
        onClose={() => setSelectedUserId(null)}
        title="Lift this suspension?"
        message="Their profile, listings and chats come back at once. Cancelled dates stay cancelled."
        confirmLabel="Yes, lift it"
        onConfirm={liftSelectedSuspension}
        task={liftSuspension}
        isDestructive={false}
      />
    </Screen>
  );
}
