import type { ScreenTable } from "../navigation/routes";
import { ArticleScreen } from "./ArticleScreen";
import { CoachDetailScreen } from "./CoachDetailScreen";
import { VenueDetailScreen } from "./VenueDetailScreen";

export const communityScreens: ScreenTable = {
  Article: ArticleScreen,
  CoachDetail: CoachDetailScreen,
  VenueDetail: VenueDetailScreen,
};
