import { type ReactElement, useState } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { SafetyButton } from "@/app/safety/SafetyButton";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { UnlitCandleIllustration } from "@/components/illustrations/UnlitCandleIllustration";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { StackHeader } from "@/components/StackHeader";
import { useSession } from "@/contexts/SessionContext";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import { ProfileDetails } from "./ProfileDetails";
import { ProfileSkeleton } from "./ProfileSkeleton";

type PhotoVariant = "blurred" | "original";

const PHOTO_VARIANT_OPTIONS: { value: PhotoVariant; label: string }[] = [
  { value: "blurred", label: "Softened" },
  { value: "original", label: "After you meet" },
];

/** Shows another member's summary, or the caller's own as a preview. */
export function MemberProfileScreen({ navigation, route }: ScreenProps<"MemberProfile">): ReactElement {
  const { userId, firstName, showsOriginal } = route.params;
  const isOwnProfile = userId === useSession().userId;
  const summaryQuery = useRequiredDocument("profileSummaries", userId);
  const [photoVariant, setPhotoVariant] = useState<PhotoVariant>(showsOriginal ? "original" : "blurred");

  const header = isOwnProfile ? (
    <StackHeader title="How others see you" />
  ) : (
    <StackHeader
      title={firstName}
      actions={<SafetyButton userId={userId} firstName={firstName} onBlocked={() => navigation.goBack()} />}
    />
  );

  if (isDocumentUnavailable(summaryQuery)) {
    return (
      <Screen header={header}>
        <EmptyState
          illustration={<UnlitCandleIllustration />}
          title="This profile isn’t available"
          message="If something happened, you can still report it with the shield above."
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      {isOwnProfile && (
        <SegmentedControl options={PHOTO_VARIANT_OPTIONS} selectedValue={photoVariant} onChange={setPhotoVariant} />
      )}
      <QueryView query={summaryQuery} skeleton={<ProfileSkeleton />}>
        {(summary) => <ProfileDetails summary={summary} showsOriginal={photoVariant === "original"} />}
      </QueryView>
    </Screen>
  );
}
