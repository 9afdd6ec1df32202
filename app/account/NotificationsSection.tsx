import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import { Toggle } from "@/components/Toggle";
import { useUser } from "@/contexts/UserContext";
import { useAction } from "@/hooks/useAction";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

import { PushPermissionCard } from "../notifications/PushPermissionCard";

export function NotificationsSection(): ReactElement {
  const user = useUser();
  const { runAction, isPending } = useAction("setEmailNotifications");
  const showErrorToast = useShowErrorToast();
  const title = user.email === null ? "Text me" : "Email me";

  return (
    <Section title="Notifications">
      <PushPermissionCard />
      <ListGroup>
        <ListRow
          icon="mail-outline"
          title={title}
          subtitle="Only for news that can’t wait"
          trailing={
            <Toggle
              label={title}
              isOn={user.emailNotificationsEnabled}
              isPending={isPending}
              onChange={(isEnabled) => runAction({ isEnabled }, { onError: showErrorToast })}
            />
          }
        />
      </ListGroup>
    </Section>
  );
}
