import type { ReactElement } from "react";

import { Screen } from "@/components/Screen";
import { articleContentSchema } from "@/domain/partnerSchemas";
import { useStoredDraft } from "@/hooks/useStoredDraft";

import type { ScreenProps } from "../navigation/routes";
import { getArticleDraftKey } from "./articleDrafts";
import { ArticleEditor } from "./ArticleEditor";

export function ArticleEditorScreen({ route: { params } }: ScreenProps<"ArticleEditor">): ReactElement {
  const draft = useStoredDraft(getArticleDraftKey(params.articleId), articleContentSchema);

  return draft === null ? <Screen /> : <ArticleEditor {...params} draft={draft} />;
}
