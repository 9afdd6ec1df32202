import type { ReactElement } from "react";

import { Column } from "@/components/Column";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import type { ProfileSummary } from "@/domain/models/profile";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { PACE_OPTIONS } from "./paceOptions";
import { ProfileHero } from "./ProfileHero";
import { TraitSection } from "./TraitSection";

interface ProfileDetailsProps {
  summary: ProfileSummary;
  showsOriginal: boolean;
}

export function ProfileDetails({ summary, showsOriginal }: ProfileDetailsProps): ReactElement {
  const viewer = getQueryData(useOwnProfile());
  const viewerTraits = viewer === null || viewer.userId === summary.userId ? [] : [...viewer.values, ...viewer.tastes];
  const pace = PACE_OPTIONS[summary.pace];

  return (
    <Column gap="xl">
      <ProfileHero summary={summary} showsOriginal={showsOriginal} />
      <TraitSection title="Values" traits={summary.values} viewerTraits={viewerTraits} />
      <TraitSection title="Tastes" traits={summary.tastes} viewerTraits={viewerTraits} />
      <ListGroup>
        <ListRow icon={pace.icon} title={TRAIT_LABELS[summary.pace]} subtitle={pace.description} />
      </ListGroup>
    </Column>
  );
}
