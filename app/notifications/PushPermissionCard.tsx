import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";

import { usePushPermission } from "./usePushPermission";

/** Offers the optional push permission on a screen about notifications. Renders nothing once it is granted. */
export function PushPermissionCard(): ReactElement | null {
  const { permission, requestPermission } = usePushPermission();

  if (permission === null || permission === "granted") {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="notifications-outline"
        title="Turn on alerts"
        subtitle={
          permission === "denied"
            ? "Alerts are off in your phone’s settings"
            : "See news as it happens. Alerts never show names."
        }
        onPress={requestPermission}
      />
    </ListGroup>
  );
}
