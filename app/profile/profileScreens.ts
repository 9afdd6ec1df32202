import type { ScreenTable } from "../navigation/routes";
import { EditProfileAnswerScreen } from "./EditProfileAnswerScreen";
import { EditProfileScreen } from "./EditProfileScreen";
import { MemberProfileScreen } from "./MemberProfileScreen";

export const profileScreens: ScreenTable = {
  EditProfile: EditProfileScreen,
  EditProfileAnswer: EditProfileAnswerScreen,
  MemberProfile: MemberProfileScreen,
};
