import { type ReactElement, useState } from "react";

import { EmptyState } from "@/components/EmptyState";
import { EmptyTableIllustration } from "@/components/illustrations/EmptyTableIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import type { Suspension } from "@/domain/models/review";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildSuspensionsQuery } from "@/services/queries/reviewQueries";

import { LiftSuspensionSheet } from "./LiftSuspensionSheet";
import { SuspensionCard } from "./SuspensionCard";

export function SuspendedUsersScreen(): ReactElement {
  const suspensions = usePagedQuery(buildSuspensionsQuery());
  const [selectedSuspension, setSelectedSuspension] = useState<Suspension | null>(null);

  return (
    <Screen title="Suspended accounts" isScrollable={false}>
      <QueryList
        query={suspensions}
        renderItem={(suspension) => (
          <SuspensionCard suspension={suspension} onLift={() => setSelectedSuspension(suspension)} />
        )}
        getItemKey={({ userId }) => userId}
        skeleton={<ListSkeleton leading="none" />}
        emptyState={
          <EmptyState
            illustration={<EmptyTableIllustration />}
            title="Nobody is suspended"
            message="Accounts that you suspend from a report or a listing appear here."
          />
        }
      />
      {selectedSuspension && (
        <LiftSuspensionSheet suspension={selectedSuspension} onClose={() => setSelectedSuspension(null)} />
      )}
    </Screen>
  );
}
