import { useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { QuillIllustration } from "@/components/illustrations/QuillIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryList } from "@/components/QueryList";
import { Screen } from "@/components/Screen";
import { TabHeader } from "@/components/TabHeader";
import { useSession } from "@/contexts/SessionContext";
import type { ArticleSubmission } from "@/domain/models/review";
import { ARTICLE_ID_PREFIX } from "@/domain/partnerSchemas";
import { getQueryData } from "@/hooks/getQueryData";
import { type PagedQueryState, usePagedQuery } from "@/hooks/usePagedQuery";
import { buildOwnArticlesQuery } from "@/services/queries/reviewQueries";

import { HeaderActions } from "../navigation/HeaderActions";
import { ApplicationStatusRow } from "../submissions/ApplicationStatusRow";
import { describeSubmissionStatus } from "../submissions/describeSubmissionStatus";
import { useArticleDrafts } from "./articleDrafts";
import { OwnArticleCard } from "./OwnArticleCard";
import { useOwnCoach } from "./useOwnCoach";

export function CoachArticlesScreen(): ReactElement {
  const navigation = useNavigation();
  const coach = useOwnCoach();
  const drafts = useArticleDrafts();
  const articles = usePagedQuery(buildOwnArticlesQuery(useSession().userId)) as PagedQueryState<ArticleSubmission>;
  const isAwaitingApproval = coach !== null && coach.reviewStatus !== "approved";

  function findSubmission(articleId: string): ArticleSubmission | undefined {
    return getQueryData(articles)?.find(({ id }) => id === articleId);
  }

  function openEditor(articleId: string): void {
    navigation.navigate("ArticleEditor", { articleId, submission: findSubmission(articleId) });
  }

  const listHeader = (isAwaitingApproval || drafts.length > 0) && (
    <>
      {isAwaitingApproval && (
        <ApplicationStatusRow
          subject="profile"
          isRejected={coach.reviewStatus === "rejected"}
          pendingHint="You can write and send articles while you wait."
          onPress={() => navigation.navigate("CoachTabs", { screen: "CoachProfile" })}
        />
      )}
      {drafts.map(({ articleId, content }) => (
        <OwnArticleCard
          key={articleId}
          content={content}
          badge={{ label: findSubmission(articleId) ? "Unsent edit" : "Draft", icon: "create-outline" }}
          onPress={() => openEditor(articleId)}
        />
      ))}
    </>
  );

  return (
    <Screen
      header={<TabHeader title="Articles" overline={coach?.name} actions={<HeaderActions />} />}
      footer={
        <Button label="Write an article" icon="add" onPress={() => openEditor(ARTICLE_ID_PREFIX + randomUUID())} />
      }
      isScrollable={false}
    >
      <QueryList
        query={articles}
        header={listHeader}
        renderItem={(article) => (
          <OwnArticleCard
            content={article.content}
            badge={describeSubmissionStatus(article)}
            onPress={() => navigation.navigate("CoachArticle", { articleId: article.id })}
          />
        )}
        getItemKey={({ id }) => id}
        skeleton={<ListSkeleton leading="thumbnail" />}
        emptyState={
          drafts.length === 0 && (
            <EmptyState
              illustration={<QuillIllustration />}
              isIllustrationOptional={isAwaitingApproval}
              title="A blank page"
              message="Start with the advice you give most often. We read each article before members do."
            />
          )
        }
      />
    </Screen>
  );
}
