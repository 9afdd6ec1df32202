import type { ActionName } from "@/domain/actions";
import type { AccountStatus } from "@/domain/models/user";

import { CALLERS } from "./createAccessFixture";

const APPLICANTS = ["venueApplicant", "coachApplicant"] as const;
const OTHER_MEMBERS = ["matchedMember", "stranger"] as const;
const OTHER_ACCOUNTS = [...CALLERS.filter((caller) => caller !== "owner"), ...APPLICANTS];

/** `registrant` has passed the age gate and has not accepted the terms. */
export const ACTION_CALLERS = [...CALLERS, ...APPLICANTS, "registrant"] as const;

export type ActionCaller = (typeof ACTION_CALLERS)[number];

interface Row {
  /** The caller whose documents the input names. */
  allowed: ActionCaller;
  /** Callers for whom the same input succeeds, and affects only their own data. Every other caller is refused. */
  ownDataOnly?: readonly ActionCaller[];
  /** The inactive statuses in which `allowed` may still call the action. */
  statuses?: AccountStatus[];
}

const FOR_EACH_ACCOUNT: Row = { allowed: "owner", ownDataOnly: OTHER_ACCOUNTS };
const FOR_EACH_MEMBER: Row = { allowed: "owner", ownDataOnly: OTHER_MEMBERS };
const FOR_EACH_PARTICIPANT: Row = { allowed: "owner", ownDataOnly: ["matchedMember"] };
const FOR_EACH_VENUE: Row = { allowed: "venue", ownDataOnly: ["otherVenue"] };
const UNTIL_DELETION: Row = {
  allowed: "owner",
  ownDataOnly: [...OTHER_ACCOUNTS, "registrant"],
  statuses: ["underage", "suspended"],
};

/** Who may call each action with its input from `buildActionInputs`. */
export const ACTION_MATRIX: Record<ActionName, Row> = {
  setBirthDate: { allowed: "registrant", statuses: ["underage"] },
  acceptTerms: { allowed: "registrant", ownDataOnly: APPLICANTS },
  searchCities: FOR_EACH_ACCOUNT,
  setEmailNotifications: FOR_EACH_ACCOUNT,
  exportUserData: UNTIL_DELETION,
  requestDeletion: UNTIL_DELETION,

  completeOnboarding: FOR_EACH_MEMBER,
  updateProfile: FOR_EACH_MEMBER,
  uploadProfilePhoto: FOR_EACH_MEMBER,
  removeProfilePhoto: FOR_EACH_ACCOUNT,
  setFirstProfilePhoto: { allowed: "owner" },
  setMatchingPaused: FOR_EACH_MEMBER,
  refreshMatches: FOR_EACH_MEMBER,
  passMatch: { allowed: "owner" },
  uploadVisualRef: FOR_EACH_MEMBER,
  deleteVisualRef: FOR_EACH_MEMBER,
  getBillingStatus: FOR_EACH_MEMBER,
  redeemReceipt: { allowed: "owner" },

  sendDateRequest: { allowed: "owner" },
  getRequestEligibility: FOR_EACH_MEMBER,
  acceptDateRequest: { allowed: "owner" },
  declineDateRequest: { allowed: "owner" },
  cancelDateRequest: { allowed: "owner" },
  countAvailableSlots: { allowed: "owner" },
  listAvailableSlots: { allowed: "owner" },
  holdSlot: { allowed: "owner" },
  cancelDate: { allowed: "owner" },
  setRunningLate: { allowed: "owner" },
  checkIn: { allowed: "owner" },

  listPaymentMethods: FOR_EACH_MEMBER,
  payOrder: { allowed: "owner" },
  draftOpeners: FOR_EACH_PARTICIPANT,
  sendCompanionMessage: FOR_EACH_PARTICIPANT,
  clearCompanionChat: FOR_EACH_MEMBER,
  submitFeedback: FOR_EACH_PARTICIPANT,
  removeMemoryTraits: FOR_EACH_MEMBER,

  blockUser: { allowed: "owner" },
  unblockUser: FOR_EACH_MEMBER,
  reportUser: { allowed: "owner" },
  reportCompanionMessage: { allowed: "owner" },

  confirmBooking: { allowed: "venue" },
  declineBooking: { allowed: "venue" },
  cancelBooking: { allowed: "venue" },
  getTableCode: FOR_EACH_VENUE,
  markOrderServed: { allowed: "venue" },
  refundOrder: { allowed: "venue" },
  saveTable: FOR_EACH_VENUE,
  removeTable: FOR_EACH_VENUE,
  previewSlots: FOR_EACH_VENUE,
  publishSlots: FOR_EACH_VENUE,
  removeSlot: { allowed: "venue" },
  previewClosure: FOR_EACH_VENUE,
  closeDateRange: FOR_EACH_VENUE,

  applyAsVenue: { allowed: "venueApplicant" },
  submitVenueListing: FOR_EACH_VENUE,
  discardRevision: { allowed: "venue" },
  applyAsCoach: { allowed: "coachApplicant" },
  submitCoachProfile: { allowed: "coach", ownDataOnly: ["otherCoach"] },
  submitArticle: { allowed: "coach" },
  deleteArticle: { allowed: "coach" },

  approveSubmission: { allowed: "reviewer" },
  rejectSubmission: { allowed: "reviewer" },
  dismissReport: { allowed: "reviewer" },
  suspendUser: { allowed: "reviewer" },
  liftSuspension: { allowed: "reviewer" },
};
