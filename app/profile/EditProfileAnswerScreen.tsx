import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { ErrorState } from "@/components/ErrorState";
import { ListSkeleton } from "@/components/ListSkeleton";
import { Screen } from "@/components/Screen";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { ProfileAnswerForm } from "./ProfileAnswerForm";

export function EditProfileAnswerScreen({ route }: ScreenProps<"EditProfileAnswer">): ReactElement {
  const profile = useOwnProfile();

  if (profile.status === "ready") {
    return <ProfileAnswerForm profile={profile.data} questionName={route.params.questionName} />;
  }
  return (
    <Screen title="Edit profile">
      {profile.status === "error" ? (
        <ErrorState error={profile.error} onRetry={profile.retryQuery} />
      ) : (
        <ListSkeleton />
      )}
    </Screen>
  );
}
