import type { ReactElement } from "react";

import { IconTile } from "@/components/IconTile";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";

interface ApplicationStatusRowProps {
  subject: "listing" | "profile";
  isRejected: boolean;
  /** What the applicant can do while the application is pending. */
  pendingHint: string;
  onPress: () => void;
}

/** Leads from a tab to an application that is not approved yet. */
export function ApplicationStatusRow({
  subject,
  isRejected,
  pendingHint,
  onPress,
}: ApplicationStatusRowProps): ReactElement {
  return (
    <ListGroup>
      {isRejected ? (
        <ListRow
          leading={<IconTile icon="alert-circle-outline" color="danger" />}
          title={`Your ${subject} needs changes`}
          subtitle="See what to fix, then send it again."
          onPress={onPress}
        />
      ) : (
        <ListRow
          icon="hourglass-outline"
          title={`Your ${subject} is in review`}
          subtitle={pendingHint}
          onPress={onPress}
        />
      )}
    </ListGroup>
  );
}
