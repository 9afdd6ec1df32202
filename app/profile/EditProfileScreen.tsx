import type { ReactElement } from "react";

import type { ScreenProps } from "@/app/navigation/routes";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import type { Profile } from "@/domain/models/profile";
import { useOwnProfile } from "@/hooks/useOwnProfile";

import { PhotoEditor } from "./photos/PhotoEditor";
import { usePhotoEditor } from "./photos/usePhotoEditor";
import { ProfileAnswerList } from "./ProfileAnswerList";

export function EditProfileScreen({ navigation }: ScreenProps<"EditProfile">): ReactElement {
  const profileQuery = useOwnProfile();
  const photoEditor = usePhotoEditor();

  function openPreview({ userId, firstName }: Profile): void {
    navigation.navigate("MemberProfile", { userId, firstName, showsOriginal: false });
  }

  return (
    <Screen title="Edit profile">
      <QueryView query={profileQuery}>
        {(profile) => (
          <>
            <PhotoEditor {...photoEditor} />
            <Button
              label="See how others see you"
              icon="eye-outline"
              variant="secondary"
              onPress={() => openPreview(profile)}
            />
            <ProfileAnswerList profile={profile} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
