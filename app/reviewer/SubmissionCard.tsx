import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { MediaCard } from "@/components/MediaCard";
import { VenueCover } from "@/components/VenueCover";
import type { Submission } from "@/domain/models/review";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";

import { ArticleCover } from "../community/ArticleCover";
import { formatArticleCaption } from "../community/articleLabels";
import { CoachMonogram } from "../community/CoachMonogram";
import { SubmissionBadges } from "./SubmissionBadges";

const COVER_SIZE = 80;

interface SubmissionCardProps {
  submission: Submission;
}

function describeContent({ id, kind, content }: Submission): { media: ReactElement; title: string; caption: string } {
  switch (kind) {
    case "venue":
      return {
        media: <VenueCover venue={{ ...content, id }} height={COVER_SIZE} />,
        title: content.name,
        caption: `${VENUE_TYPE_LABELS[content.type]} · ${content.city}`,
      };
    case "coach":
      return { media: <CoachMonogram name={content.name} />, title: content.name, caption: content.headline };
    case "article":
      return {
        media: <ArticleCover topic={content.topic} variant="thumbnail" />,
        title: content.title,
        caption: formatArticleCaption(content),
      };
  }
}

export function SubmissionCard({ submission }: SubmissionCardProps): ReactElement {
  const navigation = useNavigation();

  return (
    <MediaCard
      {...describeContent(submission)}
      onPress={() => navigation.navigate("ReviewSubmission", { submissionId: submission.id })}
    >
      <SubmissionBadges submission={submission} />
    </MediaCard>
  );
}
