import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { useAction } from "@/hooks/useAction";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

interface ResumeMatchingButtonProps {
  variant: "primary" | "text";
}

export function ResumeMatchingButton({ variant }: ResumeMatchingButtonProps): ReactElement {
  const { runAction, isPending } = useAction("setMatchingPaused");
  const showErrorToast = useShowErrorToast();

  return (
    <Button
      label="Resume introductions"
      variant={variant}
      isPending={isPending}
      onPress={() => runAction({ paused: false }, { onError: showErrorToast })}
    />
  );
}
