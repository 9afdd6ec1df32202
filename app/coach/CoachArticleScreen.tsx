import type { ReactElement } from "react";

import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import type { ArticleSubmission } from "@/domain/models/review";

import { ArticlePage } from "../community/ArticlePage";
import type { ScreenProps } from "../navigation/routes";
import { EditSubmissionButton } from "../submissions/EditSubmissionButton";
import { SubmissionStatusCard } from "../submissions/SubmissionStatusCard";
import { useSubmission } from "../submissions/useSubmission";
import { DeleteArticleButton } from "./DeleteArticleButton";
import { useOwnCoach } from "./useOwnCoach";

export function CoachArticleScreen({ navigation, route }: ScreenProps<"CoachArticle">): ReactElement {
  const { articleId } = route.params;
  const query = useSubmission<"article">(articleId);
  const coach = useOwnCoach();

  function openEditor({ content, rejectReason }: ArticleSubmission): void {
    navigation.navigate("ArticleEditor", { articleId, submission: { content, rejectReason } });
  }

  return (
    <Screen
      header={<StackHeader title="Your article" actions={<DeleteArticleButton articleId={articleId} />} />}
      footer={
        query.status === "ready" && (
          <EditSubmissionButton submission={query.data} onPress={() => openEditor(query.data)} />
        )
      }
    >
      <QueryView query={query} skeleton={<PageSkeleton />}>
        {(submission) => (
          <>
            <SubmissionStatusCard submission={submission} isAwaitingCoach={coach?.isListed === false} />
            <ArticlePage content={submission.content} coachName={coach?.name} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
