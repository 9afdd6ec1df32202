import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { Sheet } from "@/components/Sheet";
import { useSignOut } from "@/hooks/useSignOut";

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const signOut = useSignOut();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title="Sign out?"
      message="Everything Candlelit has saved on this phone is removed, including drafts and messages still waiting to send. Your account stays as it is."
    >
      <Column gap="sm">
        <Button label="Yes, sign out" onPress={signOut} />
        <Button label="Stay signed in" variant="secondary" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
