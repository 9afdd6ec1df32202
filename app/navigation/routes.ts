import type { NavigatorScreenParams } from "@react-navigation/native";
import type { StackScreenProps } from "@react-navigation/stack";
import type { ComponentType } from "react";

import type { AuthRoutes } from "../auth/AuthRoutes";
import type { ChatRoutes } from "../chat/ChatRoutes";
import type { CheckInRoutes } from "../checkIn/CheckInRoutes";
import type { CoachRoutes } from "../coach/CoachRoutes";
import type { CommunityRoutes } from "../community/CommunityRoutes";
import type { CompanionRoutes } from "../companion/CompanionRoutes";
import type { DateRoutes } from "../dates/DateRoutes";
import type { FeedbackRoutes } from "../feedback/FeedbackRoutes";
import type { MatchRoutes } from "../matches/MatchRoutes";
import type { OrderRoutes } from "../orders/OrderRoutes";
import type { ProfileRoutes } from "../profile/ProfileRoutes";
import type { ReviewerRoutes } from "../reviewer/ReviewerRoutes";
import type { SafetyRoutes } from "../safety/SafetyRoutes";
import type { VenueRoutes } from "../venue/VenueRoutes";
import type { VenueListingRoutes } from "../venueListing/VenueListingRoutes";

type MemberTabParamList = Record<"Dates" | "Chats" | "Today" | "Companion" | "Community", undefined>;

type VenueTabParamList = Record<"Slots" | "Orders" | "Bookings" | "TableCode" | "Menu", undefined>;

export interface Routes
  extends
    AuthRoutes,
    ChatRoutes,
    CheckInRoutes,
    CoachRoutes,
    CommunityRoutes,
    CompanionRoutes,
    DateRoutes,
    FeedbackRoutes,
    MatchRoutes,
    OrderRoutes,
    ProfileRoutes,
    ReviewerRoutes,
    SafetyRoutes,
    VenueListingRoutes,
    VenueRoutes {
  MemberTabs: NavigatorScreenParams<MemberTabParamList> | undefined;
  VenueTabs: NavigatorScreenParams<VenueTabParamList> | undefined;
  Onboarding: undefined;
  Notifications: undefined;
  Membership: undefined;
  Settings: undefined;
  DeleteAccount: undefined;
  DeletionPending: undefined;
  Suspended: undefined;
  LateCancellations: undefined;
}

// React Navigation needs an index signature, which a mapped type has implicitly and an interface does not.
export type StackParamList = { [Name in keyof Routes]: Routes[Name] };

export type ScreenProps<Name extends keyof Routes> = StackScreenProps<StackParamList, Name>;

/** Screens by route name. A navigator starts on the first entry. */
export type ScreenTable = { [Name in keyof Routes]?: ComponentType<ScreenProps<Name>> };
