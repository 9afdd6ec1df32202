import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Touchable } from "@/components/Touchable";
import { sizes } from "@/constants/layout";
import { useUser } from "@/contexts/UserContext";

import { NotificationsButton } from "../notifications/NotificationsButton";

/** The trailing controls of a `TabHeader`: notifications and settings. */
export function HeaderActions(): ReactElement {
  const navigation = useNavigation();
  const user = useUser();
  const openSettings = (): void => navigation.navigate("Settings");

  return (
    <>
      {user.role !== "reviewer" && <NotificationsButton />}
      {user.role === "member" ? (
        <Touchable aria-label="Settings" onPress={openSettings}>
          <MemberAvatar userId={user.id} size={sizes.touchTarget} showsOriginal />
        </Touchable>
      ) : (
        <IconButton icon="settings-outline" label="Settings" onPress={openSettings} />
      )}
    </>
  );
}
