import type { ScreenTable } from "../navigation/routes";
import { EditVenueListingScreen } from "./EditVenueListingScreen";
import { VenueListingScreen } from "./VenueListingScreen";

export const venueListingScreens: ScreenTable = {
  VenueListing: VenueListingScreen,
  EditVenueListing: EditVenueListingScreen,
};
