import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import type { VenueSubmission } from "@/domain/models/review";
import { useAction } from "@/hooks/useAction";

import { RevisionForm } from "../submissions/RevisionForm";
import { VenueAddressFields } from "./VenueAddressFields";
import { VenueCoverField } from "./VenueCoverField";
import { VenueDescriptionFields } from "./VenueDescriptionFields";
import { useVenueForm } from "./venueForm";
import { VenueNameFields } from "./VenueNameFields";
import { VenuePositionField } from "./VenuePositionField";

interface VenueListingFormProps {
  submission: VenueSubmission;
}

export function VenueListingForm({ submission }: VenueListingFormProps): ReactElement {
  const form = useVenueForm(submission.content);
  const { runAction, ...task } = useAction("submitVenueListing");

  return (
    <RevisionForm
      title="Edit listing"
      submission={submission}
      form={form}
      onSubmit={(values, callbacks) => runAction({ ...values, keepsCover: values.coverPhotoId !== null }, callbacks)}
      task={task}
    >
      <VenueCoverField />
      <VenueNameFields />
      <VenueDescriptionFields />
      <VenueAddressFields />
      <VenuePositionField />
      <AppText variant="caption" color="textMuted" align="center">
        Tap the map to move the pin.
      </AppText>
    </RevisionForm>
  );
}
