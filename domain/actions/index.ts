import type { InferType } from "yup";

import { accountActions, type AccountOutputs } from "./accountActions";
import { bookingActions, type BookingOutputs } from "./bookingActions";
import { checkInActions, type CheckInOutputs } from "./checkInActions";
import { companionActions, type CompanionOutputs } from "./companionActions";
import { feedbackActions, type FeedbackOutputs } from "./feedbackActions";
import { matchActions, type MatchOutputs } from "./matchActions";
import { membershipActions, type MembershipOutputs } from "./membershipActions";
import { orderActions, type OrderOutputs } from "./orderActions";
import { partnerActions } from "./partnerActions";
import { profileActions, type ProfileOutputs } from "./profileActions";
import { requestActions, type RequestOutputs } from "./requestActions";
import { reviewActions } from "./reviewActions";
import { safetyActions } from "./safetyActions";
import { signInActions } from "./signInActions";
import { slotActions, type SlotOutputs } from "./slotActions";

/** Every command that the app can send, shared by the app and the server. */
export const ACTIONS = {
  ...accountActions,
  ...bookingActions,
  ...checkInActions,
  ...companionActions,
  ...feedbackActions,
  ...matchActions,
  ...membershipActions,
  ...orderActions,
  ...partnerActions,
  ...profileActions,
  ...requestActions,
  ...reviewActions,
  ...safetyActions,
  ...signInActions,
  ...slotActions,
};

type Outputs = AccountOutputs &
  BookingOutputs &
  CheckInOutputs &
  CompanionOutputs &
  FeedbackOutputs &
  MatchOutputs &
  MembershipOutputs &
  OrderOutputs &
  ProfileOutputs &
  RequestOutputs &
  SlotOutputs;

export type ActionName = keyof typeof ACTIONS;

export type ActionInput<Name extends ActionName> = InferType<(typeof ACTIONS)[Name]["schema"]>;

/** An action that has no entry in its feature's outputs returns nothing that a caller may use. */
export type ActionOutput<Name extends ActionName> = Name extends keyof Outputs ? Outputs[Name] : unknown;
