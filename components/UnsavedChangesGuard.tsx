import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";

import { ConfirmationSheet } from "./ConfirmationSheet";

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
    <ConfirmationSheet
      isOpen={blockedAction !== null}
      onClose={() => setBlockedAction(null)}
      title="Discard your changes?"
      message="What you’ve entered here hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
    />
  );
}
