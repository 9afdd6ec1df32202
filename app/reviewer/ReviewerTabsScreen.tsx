import type { ReactElement } from "react";

import type { CollectionName } from "@/domain/collections";
import { getQueryData } from "@/hooks/getQueryData";
import { useQuery } from "@/hooks/useQuery";
import type { QuerySpec } from "@/services/backend/Backend";
import { buildOpenReportsQuery, buildSubmissionsQuery } from "@/services/queries/reviewQueries";

import { TabNavigator } from "../navigation/TabNavigator";
import { ReportQueue } from "./ReportQueue";
import { SubmissionQueue } from "./SubmissionQueue";

const VenueQueue = (): ReactElement => <SubmissionQueue kind="venue" title="Venues" />;
const CoachQueue = (): ReactElement => <SubmissionQueue kind="coach" title="Coaches" />;
const ArticleQueue = (): ReactElement => <SubmissionQueue kind="article" title="Articles" />;

function useResultCount<Name extends CollectionName>(spec: QuerySpec<Name>): number {
  return getQueryData(useQuery(spec))?.length ?? 0;
}

export function ReviewerTabsScreen(): ReactElement {
  const venueCount = useResultCount(buildSubmissionsQuery("venue", "pending"));
  const coachCount = useResultCount(buildSubmissionsQuery("coach", "pending"));
  const articleCount = useResultCount(buildSubmissionsQuery("article", "pending"));
  const reportCount = useResultCount(buildOpenReportsQuery());

  return (
    <TabNavigator
      tabs={[
        {
          routeName: "VenueQueue",
          component: VenueQueue,
          label: "Venues",
          icon: "storefront-outline",
          selectedIcon: "storefront",
          badgeCount: venueCount,
        },
        {
          routeName: "CoachQueue",
          component: CoachQueue,
          label: "Coaches",
          icon: "ribbon-outline",
          selectedIcon: "ribbon",
          badgeCount: coachCount,
        },
        {
          routeName: "ArticleQueue",
          component: ArticleQueue,
          label: "Articles",
          icon: "book-outline",
          selectedIcon: "book",
          badgeCount: articleCount,
        },
        {
          routeName: "ReportQueue",
          component: ReportQueue,
          label: "Reports",
          icon: "flag-outline",
          selectedIcon: "flag",
          badgeCount: reportCount,
        },
      ]}
    />
  );
}
