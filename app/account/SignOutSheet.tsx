import type { ReactElement } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { useSignOut } from "@/hooks/useSignOut";

interface SignOutSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function SignOutSheet({ isOpen, onClose }: SignOutSheetProps): ReactElement {
  const signOut = useSignOut();

  return (
    <ConfirmationSheet
      isOpen={isOpen}
      onClose={onClose}
      title="Sign out?"
      message="Your account stays as it is. Drafts and messages still waiting to send are removed from this phone."
      confirmLabel="Yes, sign out"
      cancelLabel="Stay signed in"
      onConfirm={signOut}
      isDestructive={false}
    />
  );
}
