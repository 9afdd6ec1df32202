import type { ScreenTable } from "../navigation/routes";
import { DateDetailScreen } from "./DateDetailScreen";
import { DateRequestScreen } from "./DateRequestScreen";
import { RequestDetailScreen } from "./RequestDetailScreen";
import { VenuePickerScreen } from "./VenuePickerScreen";

export const dateScreens: ScreenTable = {
  DateRequest: DateRequestScreen,
  RequestDetail: RequestDetailScreen,
  VenuePicker: VenuePickerScreen,
  DateDetail: DateDetailScreen,
};
