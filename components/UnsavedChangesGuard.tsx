import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { Button } from "./Button";
import { Column } from "./Column";
import { Sheet } from "./Sheet";

interface UnsavedChangesGuardProps {
  hasUnsavedChanges: boolean;
  /** Set once the form is saved: the guard then returns to the previous screen without asking. */
  isSaved?: boolean;
}

/** Asks before any navigation, Android Back and the iOS back swipe included, discards what a form holds. */
export function UnsavedChangesGuard({ hasUnsavedChanges, isSaved = false }: UnsavedChangesGuardProps): ReactElement {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges && !isSaved, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction !== null) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <Sheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
    >
      <Column gap="sm">
        <Button label="Discard" variant="danger" onPress={discardChanges} />
        <Button label="Keep editing" variant="secondary" onPress={() => setBlockedAction(null)} />
      </Column>
    </Sheet>
  );
}
