import type { ScreenTable } from "../navigation/routes";
import { VenueListingScreen } from "./VenueListingScreen";

export const venueListingScreens: ScreenTable = {
  VenueListing: VenueListingScreen,
};
