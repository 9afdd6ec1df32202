import type { profileActions } from "../../../domain/actions/profileActions";
import type { ActionHandlers } from "../core/ActionHandlers";
import { removeProfilePhoto } from "../photos/removeProfilePhoto";
import { setFirstProfilePhoto } from "../photos/setFirstProfilePhoto";
import { uploadProfilePhoto } from "../photos/uploadProfilePhoto";
import { completeOnboarding } from "./completeOnboarding";
import { searchCities } from "./searchCities";
import { updateProfile } from "./updateProfile";

export const profileHandlers: ActionHandlers<keyof typeof profileActions> = {
  completeOnboarding,
  removeProfilePhoto,
  searchCities,
  setFirstProfilePhoto,
  updateProfile,
  uploadProfilePhoto,
};
