import type { ReactElement } from "react";

import { Badge } from "@/components/Badge";
import { Row } from "@/components/Row";
import type { ProfileSummary } from "@/domain/models/profile";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnProfile } from "@/hooks/useOwnProfile";

const MAX_TRAIT_COUNT = 3;

interface SharedTraitsProps {
  summary: ProfileSummary;
}

/** What the member has in common with `summary`: values first, with room kept for one taste. */
export function SharedTraits({ summary }: SharedTraitsProps): ReactElement | null {
  const profile = getQueryData(useOwnProfile());
  const values = summary.values.filter((value) => profile?.values.includes(value));
  const tastes = summary.tastes.filter((taste) => profile?.tastes.includes(taste));
  const valueCount = tastes.length > 0 ? MAX_TRAIT_COUNT - 1 : MAX_TRAIT_COUNT;
  const traits = [...values.slice(0, valueCount), ...tastes].slice(0, MAX_TRAIT_COUNT);
  const labels = traits.map((trait) => TRAIT_LABELS[trait]);
  if (labels.length === 0) {
    return null;
  }

  return (
    <Row gap="xs" isWrapping accessible role="group" aria-label={`You both chose ${labels.join(", ")}`}>
      {labels.map((label) => (
        <Badge key={label} label={label} tone="accent" icon="checkmark" />
      ))}
    </Row>
  );
}
