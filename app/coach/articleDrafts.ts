import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";

import { useAdapters } from "@/contexts/AdaptersContext";
import { useSession } from "@/contexts/SessionContext";
import type { ArticleContent } from "@/domain/models/coach";
import { articleContentSchema } from "@/domain/partnerSchemas";
import { parseDraft } from "@/hooks/useStoredDraft";
import type { UserStorage } from "@/services/storage/userStorage";

const KEY_PREFIX = "articleDraft/";

export const EMPTY_ARTICLE: ArticleContent = { title: "", topic: "firstDates", body: "" };

interface ArticleDraft {
  articleId: string;
  content: ArticleContent;
}

export function getArticleDraftKey(articleId: string): string {
  return KEY_PREFIX + articleId;
}

async function readArticleDrafts(storage: UserStorage): Promise<ArticleDraft[]> {
  const draftKeys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));

  return Promise.all(
    draftKeys.map(async (key) => ({
      articleId: key.slice(KEY_PREFIX.length),
      content: { ...EMPTY_ARTICLE, ...parseDraft(articleContentSchema, await storage.readValue(key)) },
    })),
  );
}

/** Returns the drafts on this phone, read again whenever the screen gains focus. */
export function useArticleDrafts(): ArticleDraft[] {
  const { crashReporter } = useAdapters();
  const { storage } = useSession();
  const [drafts, setDrafts] = useState<ArticleDraft[]>([]);

  useFocusEffect(
    useCallback(() => {
      readArticleDrafts(storage).then(setDrafts, crashReporter.reportError);
    }, [crashReporter, storage]),
  );

  return drafts;
}
