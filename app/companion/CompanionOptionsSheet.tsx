import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Sheet } from "@/components/Sheet";
import { useAction } from "@/hooks/useAction";

const DISCLOSURE = "It’s an AI, not a person or a therapist. Tap any of its replies to copy or report it.";

interface CompanionOptionsSheetProps {
  dateId: string | null;
  canUpgradeModel: boolean;
  onClose: () => void;
}

export function CompanionOptionsSheet({ dateId, canUpgradeModel, onClose }: CompanionOptionsSheetProps): ReactElement {
  const navigation = useNavigation();
  const { runAction, isPending, error } = useAction("clearCompanionChat");
  const [isConfirmingClear, setIsConfirmingClear] = useState(false);
  const clearedScope =
    dateId === null ? "This chat and your companion chats about dates are" : "Your chat about this date is";

  function openScreen(routeName: "PreferenceMemory" | "Membership"): void {
    onClose();
    navigation.navigate(routeName);
  }

  return (
    <Sheet
      isOpen
      isPending={isPending}
      onClose={onClose}
      title={isConfirmingClear ? "Clear the chat?" : "Your companion"}
      message={
        isConfirmingClear ? `${clearedScope} deleted for good. What it remembers from your feedback stays.` : DISCLOSURE
      }
    >
      {isConfirmingClear ? (
        <Column gap="sm">
          <FooterAction
            label="Yes, clear it"
            variant="danger"
            onPress={() => runAction({ dateId }, { onSuccess: onClose })}
            isPending={isPending}
            error={error}
          />
          <Button label="Not now" variant="secondary" onPress={onClose} />
        </Column>
      ) : (
        <ListGroup>
          <ListRow
            icon="book-outline"
            title="What it remembers"
            subtitle="See it, or remove any of it"
            onPress={() => openScreen("PreferenceMemory")}
          />
          {canUpgradeModel && (
            <ListRow
              icon="sparkles-outline"
              title="Its most capable model"
              subtitle="Included with Pro"
              onPress={() => openScreen("Membership")}
            />
          )}
          <ListRow
            icon="trash-outline"
            title="Clear the chat"
            isDestructive
            onPress={() => setIsConfirmingClear(true)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
