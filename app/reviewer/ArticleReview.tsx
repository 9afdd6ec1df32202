import type { ReactElement } from "react";

import { Notice } from "@/components/Notice";
import { formatCount } from "@/domain/formatCount";
import type { ArticleSubmission } from "@/domain/models/review";
import { getQueryData } from "@/hooks/getQueryData";

import { ArticlePage } from "../community/ArticlePage";
import { parseArticleBody } from "../community/parseArticleBody";
import { useSubmission } from "../submissions/useSubmission";

interface ArticleReviewProps {
  submission: ArticleSubmission;
}

function listLinkUrls(body: string): string[] {
  const spans = parseArticleBody(body).flatMap((block) => block.spans);
  return [...new Set(spans.flatMap(({ url }) => url ?? []))];
}

export function ArticleReview({ submission: { ownerId, content } }: ArticleReviewProps): ReactElement {
  const coach = getQueryData(useSubmission<"coach">(ownerId));
  const linkUrls = listLinkUrls(content.body);

  return (
    <>
      {coach?.approvedContent === null && (
        <Notice tone="primary" message="This coach isn’t approved yet. The article stays hidden until they are." />
      )}
      {linkUrls.length > 0 && (
        <Notice icon="link" title={`${formatCount(linkUrls.length, "link")} to check`} message={linkUrls.join("\n")} />
      )}
      <ArticlePage content={content} coachName={(coach?.approvedContent ?? coach?.content)?.name} />
    </>
  );
}
