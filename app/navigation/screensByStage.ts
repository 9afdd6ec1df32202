import type { AccountStage } from "@/domain/accountStage";

import { DeleteAccountScreen } from "../account/DeleteAccountScreen";
import { DeletionPendingScreen } from "../account/DeletionPendingScreen";
import { LateCancellationsScreen } from "../account/LateCancellationsScreen";
import { SettingsScreen } from "../account/SettingsScreen";
import { SuspendedScreen } from "../account/SuspendedScreen";
import { BirthDateScreen } from "../auth/BirthDateScreen";
import { ConsentScreen } from "../auth/ConsentScreen";
import { LegalScreen } from "../auth/LegalScreen";
import { UnderageScreen } from "../auth/UnderageScreen";
import { chatScreens } from "../chat/chatScreens";
import { checkInScreens } from "../checkIn/checkInScreens";
import { CoachApplicationScreen } from "../coach/CoachApplicationScreen";
import { coachScreens } from "../coach/coachScreens";
import { communityScreens } from "../community/communityScreens";
import { companionScreens } from "../companion/companionScreens";
import { dateScreens } from "../dates/dateScreens";
import { feedbackScreens } from "../feedback/feedbackScreens";
import { matchScreens } from "../matches/matchScreens";
import { MembershipScreen } from "../membership/MembershipScreen";
import { NotificationsScreen } from "../notifications/NotificationsScreen";
import { OnboardingScreen } from "../onboarding/OnboardingScreen";
import { memberOrderScreens, venueOrderScreens } from "../orders/orderScreens";
import { profileScreens } from "../profile/profileScreens";
import { reviewerScreens } from "../reviewer/reviewerScreens";
import { safetyScreens } from "../safety/safetyScreens";
import { venueScreens } from "../venue/venueScreens";
import { VenueApplicationScreen } from "../venueListing/VenueApplicationScreen";
import { venueListingScreens } from "../venueListing/venueListingScreens";
import { MemberTabs } from "./MemberTabs";
import type { ScreenTable } from "./routes";
import { VenueTabs } from "./VenueTabs";

/** Any account can sign out, read the legal texts and request deletion. */
const accountScreens: ScreenTable = {
  Settings: SettingsScreen,
  DeleteAccount: DeleteAccountScreen,
  Legal: LegalScreen,
};

export const SCREENS_BY_STAGE: Record<AccountStage, ScreenTable> = {
  birthDate: { BirthDate: BirthDateScreen, ...accountScreens },
  consent: { Consent: ConsentScreen, ...accountScreens },
  underage: { Underage: UnderageScreen, ...accountScreens },
  suspended: { Suspended: SuspendedScreen, ...accountScreens },
  deleting: { DeletionPending: DeletionPendingScreen },
  memberOnboarding: { Onboarding: OnboardingScreen, Consent: ConsentScreen, ...accountScreens },
  venueOnboarding: { VenueApplication: VenueApplicationScreen, Consent: ConsentScreen, ...accountScreens },
  coachOnboarding: { CoachApplication: CoachApplicationScreen, Consent: ConsentScreen, ...accountScreens },
  member: {
    MemberTabs,
    ...accountScreens,
    ...chatScreens,
    ...checkInScreens,
    ...communityScreens,
    ...companionScreens,
    ...dateScreens,
    ...feedbackScreens,
    ...matchScreens,
    ...memberOrderScreens,
    ...profileScreens,
    ...safetyScreens,
    LateCancellations: LateCancellationsScreen,
    Membership: MembershipScreen,
    Notifications: NotificationsScreen,
  },
  venue: {
    VenueTabs,
    ...accountScreens,
    ...venueListingScreens,
    ...venueOrderScreens,
    ...venueScreens,
    Notifications: NotificationsScreen,
  },
  coach: { ...coachScreens, ...accountScreens, Notifications: NotificationsScreen },
  reviewer: { ...reviewerScreens, ...accountScreens },
};
