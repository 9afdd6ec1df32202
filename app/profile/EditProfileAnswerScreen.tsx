import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { QueryScreen } from "@/components/QueryScreen";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { ProfileAnswerForm } from "./ProfileAnswerForm";

export function EditProfileAnswerScreen({ route }: ScreenProps<"EditProfileAnswer">): ReactElement {
  const profileQuery = useOwnProfile();

  return (
    <QueryScreen title="Edit profile" query={profileQuery}>
      {(profile) => <ProfileAnswerForm profile={profile} questionName={route.params.questionName} />}
    </QueryScreen>
  );
}
