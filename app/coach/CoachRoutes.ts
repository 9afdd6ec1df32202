import type { NavigatorScreenParams } from "@react-navigation/native";

import type { ArticleSubmission } from "@/domain/models/review";

export interface CoachRoutes {
  CoachApplication: undefined;
  CoachTabs: NavigatorScreenParams<Record<"CoachArticles" | "CoachProfile", undefined>> | undefined;
  EditCoachProfile: undefined;
  CoachArticle: { articleId: string };
  /** The editor starts from the draft of `articleId`, else from `submission`, else empty. It needs no connection. */
  ArticleEditor: { articleId: string; submission?: Pick<ArticleSubmission, "content" | "rejectReason"> };
}
