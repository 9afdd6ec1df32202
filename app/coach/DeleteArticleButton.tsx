import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { IconButton } from "@/components/IconButton";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import { useShowToast } from "@/contexts/ToastContext";
import { useAction } from "@/hooks/useAction";

import { getArticleDraftKey } from "./articleDrafts";

interface DeleteArticleButtonProps {
  articleId: string;
}

export function DeleteArticleButton({ articleId }: DeleteArticleButtonProps): ReactElement {
  const navigation = useNavigation();
  const { crashReporter } = useAdapters();
  const { storage } = useSession();
  const showToast = useShowToast();
  const deleteArticle = useAction("deleteArticle");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleDeleted(): void {
    storage.removeValue(getArticleDraftKey(articleId)).catch(crashReporter.reportError);
    setIsSheetOpen(false);
    showToast("Article deleted.");
    navigation.goBack();
  }

  return (
    <>
      <IconButton icon="trash-outline" label="Delete" onPress={() => setIsSheetOpen(true)} />
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Delete this article?"
        message="It disappears from Community and from your list. This can’t be undone."
        confirmLabel="Delete article"
        cancelLabel="Keep it"
        onConfirm={() => deleteArticle.runAction({ articleId }, { onSuccess: handleDeleted })}
        task={deleteArticle}
      />
    </>
  );
}
