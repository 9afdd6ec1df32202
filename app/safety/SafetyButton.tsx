import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import type { IconName } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/Sheet";

import { BLOCK_CONSEQUENCE } from "./blockMessages";
import { SafetyOptions } from "./SafetyOptions";
import { useBlockUser } from "./useBlockUser";

interface SafetyButtonProps {
  userId: string;
  firstName: string;
  icon?: IconName;
  onBlocked?: () => void;
}

/** Opens a sheet with Report, Block, the safety standards and the emergency number. */
export function SafetyButton({
  userId,
  firstName,
  icon = "shield-checkmark-outline",
  onBlocked,
}: SafetyButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [isConfirmingBlock, setIsConfirmingBlock] = useState(false);
  const { blockUser, isPending, error, clearError } = useBlockUser(userId, firstName, handleBlocked);
  const closeSheet = (): void => setIsOpen(false);

  function openSheet(): void {
    clearError();
    setIsConfirmingBlock(false);
    setIsOpen(true);
  }

  function handleBlocked(): void {
    closeSheet();
    onBlocked?.();
  }

  return (
    <>
      <IconButton icon={icon} label="Safety" onPress={openSheet} />
      <Sheet
        isOpen={isOpen}
        isPending={isPending}
        onClose={closeSheet}
        title={isConfirmingBlock ? `Block ${firstName}?` : "Your safety"}
        message={isConfirmingBlock ? BLOCK_CONSEQUENCE : "You can leave at any time, for any reason."}
      >
        {isConfirmingBlock ? (
          <Column gap="sm">
            <FooterAction label="Block" variant="danger" isPending={isPending} error={error} onPress={blockUser} />
            <Button label="Not now" variant="secondary" onPress={closeSheet} />
          </Column>
        ) : (
          <SafetyOptions
            userId={userId}
            firstName={firstName}
            onBlock={() => setIsConfirmingBlock(true)}
            onClose={closeSheet}
          />
        )}
      </Sheet>
    </>
  );
}
