import type { ReactElement } from "react";

import { QueryScreen } from "@/components/QueryScreen";
import { Screen } from "@/components/Screen";
import { VenueCover } from "@/components/VenueCover";
import { useUser } from "@/contexts/UserContext";

import { VENUE_BANNER_HEIGHT, VenueOverview } from "../community/VenueOverview";
import type { ScreenProps } from "../navigation/routes";
import { EditSubmissionButton } from "../submissions/EditSubmissionButton";
import { SubmissionStatusCard } from "../submissions/SubmissionStatusCard";
import { useSubmission } from "../submissions/useSubmission";

export function VenueListingScreen({ navigation }: ScreenProps<"VenueListing">): ReactElement {
  const submissionQuery = useSubmission<"venue">(useUser().venueId);
  const openEditor = (): void => navigation.navigate("EditVenueListing");

  return (
    <QueryScreen title="Your listing" query={submissionQuery}>
      {(submission) => (
        <Screen title="Your listing" footer={<EditSubmissionButton submission={submission} onPress={openEditor} />}>
          <SubmissionStatusCard submission={submission} />
          <VenueCover venue={{ ...submission.content, id: submission.id }} height={VENUE_BANNER_HEIGHT} width="100%" />
          <VenueOverview venue={submission.content} />
        </Screen>
      )}
    </QueryScreen>
  );
}
