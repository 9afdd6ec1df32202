import type { ReactElement } from "react";

import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { getQueryData } from "@/hooks/getQueryData";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { useDocument } from "@/hooks/useDocument";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import type { ScreenProps } from "../navigation/routes";
import { ArticlePage } from "./ArticlePage";
import { CoachCard } from "./CoachCard";
import { UnlistedScreen } from "./UnlistedScreen";

export function ArticleScreen({ route }: ScreenProps<"Article">): ReactElement {
  const articleQuery = useRequiredDocument("articles", route.params.articleId);
  const coach = getQueryData(useDocument("coaches", getQueryData(articleQuery)?.coachId ?? null));

  if (isDocumentUnavailable(articleQuery)) {
    return <UnlistedScreen title="Article" />;
  }
  return (
    <Screen title="Article">
      <QueryView query={articleQuery} skeleton={<PageSkeleton />}>
        {(article) => <ArticlePage content={article} coachName={article.coachName} />}
      </QueryView>
      {coach !== null && (
        <Section title="Written by">
          <CoachCard coach={coach} />
        </Section>
      )}
    </Screen>
  );
}
