import type { ScreenTable } from "../navigation/routes";
import { VenueDetailScreen } from "./VenueDetailScreen";

export const communityScreens: ScreenTable = {
  VenueDetail: VenueDetailScreen,
};
