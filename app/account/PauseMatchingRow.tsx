import type { ReactElement } from "react";

import { ListRow } from "@/components/ListRow";
import { Toggle } from "@/components/Toggle";
import { useAction } from "@/hooks/useAction";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

interface PauseMatchingRowProps {
  isPaused: boolean;
}

export function PauseMatchingRow({ isPaused }: PauseMatchingRowProps): ReactElement {
  const { runAction, isPending } = useAction("setMatchingPaused");
  const showErrorToast = useShowErrorToast();

  return (
    <ListRow
      icon="moon-outline"
      title="Pause introductions"
      subtitle="Your dates and chats carry on"
      trailing={
        <Toggle
          label="Pause introductions"
          isOn={isPaused}
          isPending={isPending}
          onChange={(paused) => runAction({ paused }, { onError: showErrorToast })}
        />
      }
    />
  );
}
