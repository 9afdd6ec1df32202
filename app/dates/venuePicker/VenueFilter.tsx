import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { SegmentedControl } from "@/components/SegmentedControl";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import type { VenueType } from "@/domain/options";

export type VenueScope = "requestedType" | "allTypes";

interface VenueFilterProps {
  requestedType: VenueType;
  isRequestedTypeEmpty: boolean;
  scope: VenueScope;
  onChange: (scope: VenueScope) => void;
}

export function VenueFilter({ requestedType, isRequestedTypeEmpty, scope, onChange }: VenueFilterProps): ReactElement {
  const pluralLabel = `${VENUE_TYPE_LABELS[requestedType]}s`;

  if (isRequestedTypeEmpty) {
    return <Notice message={`No ${pluralLabel.toLowerCase()} have a table then, but these places do.`} />;
  }
  return (
    <SegmentedControl
      options={[
        { value: "requestedType", label: pluralLabel },
        { value: "allTypes", label: "All places" },
      ]}
      selectedValue={scope}
      onChange={onChange}
    />
  );
}
