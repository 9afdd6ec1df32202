import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Row } from "@/components/Row";
import type { VenueSubmission } from "@/domain/models/review";

import { SubmittedCover } from "./SubmittedCover";

interface CoverChangeViewProps {
  submission: VenueSubmission;
}

/** Renders nothing unless the revision changes the approved cover. */
export function CoverChangeView({ submission }: CoverChangeViewProps): ReactElement | null {
  const { id, content, approvedContent } = submission;
  if (approvedContent === null || approvedContent.coverPhotoId === content.coverPhotoId) {
    return null;
  }
  const versions = [
    { label: "Live cover", details: approvedContent },
    { label: "New cover", details: content },
  ];

  return (
    <Row>
      {versions.map(({ label, details }) => (
        <Column key={label} gap="xs" isFlexible>
          <AppText variant="captionStrong" color="textMuted">
            {label}
          </AppText>
          <SubmittedCover venueId={id} coverPhotoId={details.coverPhotoId} />
        </Column>
      ))}
    </Row>
  );
}
