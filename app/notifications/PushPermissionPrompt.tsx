import type { ReactElement } from "react";

import { Button } from "@/components/Button";

import { usePushPermission } from "./usePushPermission";

interface PushPermissionPromptProps {
  /** Names the event that the user is waiting for. */
  label: string;
}

/** Offers the push permission where a user waits for someone else. Renders nothing once it is granted or denied. */
export function PushPermissionPrompt({ label }: PushPermissionPromptProps): ReactElement | null {
  const { permission, requestPermission } = usePushPermission();

  if (permission !== "undetermined") {
    return null;
  }
  return <Button label={label} icon="notifications-outline" variant="text" onPress={requestPermission} />;
}
