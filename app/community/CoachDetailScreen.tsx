import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryList } from "@/components/QueryList";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { isDocumentUnavailable } from "@/hooks/isDocumentUnavailable";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildCoachArticlesQuery } from "@/services/queries/communityQueries";

import type { ScreenProps } from "../navigation/routes";
import { ArticleCard } from "./ArticleCard";
import { CoachOverview } from "./CoachOverview";
import { UnlistedScreen } from "./UnlistedScreen";

export function CoachDetailScreen({ route }: ScreenProps<"CoachDetail">): ReactElement {
  const { coachId } = route.params;
  const coach = useRequiredDocument("coaches", coachId);
  const articles = usePagedQuery(buildCoachArticlesQuery(coachId));

  if (isDocumentUnavailable(coach)) {
    return <UnlistedScreen title="Coach" />;
  }
  return (
    <Screen title="Coach" isScrollable={coach.status !== "ready"}>
      <QueryView query={coach} skeleton={<PageSkeleton />}>
        {(details) => (
          <QueryList
            query={articles}
            header={
              <>
                <CoachOverview details={details} />
                <Section title="Articles" />
              </>
            }
            renderItem={(article) => <ArticleCard article={article} />}
            getItemKey={({ id }) => id}
            emptyState={<Notice icon="book-outline" message={`${details.name} hasn’t published anything yet.`} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
