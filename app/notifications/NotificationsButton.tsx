import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { IconButton } from "@/components/IconButton";

export function NotificationsButton(): ReactElement {
  const navigation = useNavigation();

  return (
    <IconButton
      icon="notifications-outline"
      label="Notifications"
      onPress={() => navigation.navigate("Notifications")}
    />
  );
}
