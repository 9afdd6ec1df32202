import type { ScreenTable } from "../navigation/routes";
import { EditProfileScreen } from "./EditProfileScreen";
import { MemberProfileScreen } from "./MemberProfileScreen";

export const profileScreens: ScreenTable = {
  EditProfile: EditProfileScreen,
  MemberProfile: MemberProfileScreen,
};
