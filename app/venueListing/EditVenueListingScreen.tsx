import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { useUser } from "@/contexts/UserContext";

import { useSubmission } from "../submissions/useSubmission";
import { VenueListingForm } from "./VenueListingForm";

export function EditVenueListingScreen(): ReactElement {
  const submissionQuery = useSubmission<"venue">(useUser().venueId);

  return (
    <QueryScreen title="Edit listing" query={submissionQuery}>
      {(submission) => <VenueListingForm submission={submission} />}
    </QueryScreen>
  );
}
