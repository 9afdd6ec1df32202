import { useEffect, useState, type ReactElement } from "react";
import { AppState, Linking } from "react-native";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { useAdapters } from "@/contexts/AdaptersContext";
import type { PushPermission } from "@/services/adapters/Push";

/** Offers the optional push permission. Renders nothing once it is granted. */
export function PushPermissionCard(): ReactElement | null {
  const { push, crashReporter } = useAdapters();
  const [permission, setPermission] = useState<PushPermission | null>(null);

  useEffect(() => {
    const loadPermission = (): void => void push.getPermission().then(setPermission, crashReporter.reportError);
    loadPermission();
    const subscription = AppState.addEventListener("change", loadPermission);
    return () => subscription.remove();
  }, [crashReporter, push]);

  function enableAlerts(): void {
    const request = permission === "denied" ? Linking.openSettings() : push.requestPermission().then(setPermission);
    request.catch(crashReporter.reportError);
  }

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
        onPress={enableAlerts}
      />
    </ListGroup>
  );
}
