import { randomUUID } from "node:crypto";

import type { ActionInput, ActionName } from "@/domain/actions";
import { getLocalDate } from "@/domain/time";
import { BRISTOL } from "@/test/builders/accounts";
import { buildWindows } from "@/test/builders/dates";
import { ARTICLE_CONTENT, COACH_DETAILS, VENUE_INPUT } from "@/test/builders/partners";
import { buildProfileInput } from "@/test/builders/registration";
import { buildSlotSchedule } from "@/test/builders/slots";
import { buildPayOrderInput } from "@/test/factories/orders";
import { createPatternPhoto } from "@/test/support/createPatternPhoto";

import { type AccessFixture, VENUE_ID } from "./createAccessFixture";

export type ActionInputs = { [Name in ActionName]: ActionInput<Name> };

/** One valid input for each action. Every id in it names a document of `owner`, `venue` or `coach`. */
export async function buildActionInputs(fixture: AccessFixture): Promise<ActionInputs> {
  const { pending, accepted, held, confirmed, checkedIn } = fixture;
  const { articleId, blockedId, candidateId, matchId, orderId, photoId, reportId, revision } = fixture;
  const photoBase64 = (await createPatternPhoto("disc", ["black", "white"])).toString("base64");
  const windows = buildWindows(pending.startAt);
  const heldDay = getLocalDate(held.startAt, BRISTOL.timeZone);
  const dateRange = { fromDate: heldDay, toDate: heldDay };
  const report = { reason: "other", details: "" } as const;

  return {
    setBirthDate: { birthDate: "1990-01-01", timeZone: BRISTOL.timeZone },
    acceptTerms: { requestedRole: "member" },
    searchCities: { query: "Bristol" },
    setEmailNotifications: { isEnabled: false },
    exportUserData: { cursor: null },
    requestDeletion: {},

    completeOnboarding: buildProfileInput(),
    updateProfile: buildProfileInput({ firstName: "Noor" }),
    uploadProfilePhoto: { photoBase64, replacedPhotoId: photoId },
    removeProfilePhoto: { photoId },
    setFirstProfilePhoto: { photoId },
    setMatchingPaused: { paused: true },
    refreshMatches: {},
    passMatch: { matchId },
    uploadVisualRef: { photoBase64 },
    deleteVisualRef: { visualRefId: fixture.visualRefId },
    getBillingStatus: {},
    redeemReceipt: { receipt: fixture.receipt },

    sendDateRequest: { otherUserId: candidateId, matchId, windows, venueType: "wineBar" },
    getRequestEligibility: { otherUserId: pending.senderId },
    acceptDateRequest: { requestId: pending.requestId, windowIndex: 0 },
    declineDateRequest: { requestId: pending.requestId },
    cancelDateRequest: { requestId: accepted.requestId },
    countAvailableSlots: { requestId: pending.requestId, windows },
    listAvailableSlots: { requestId: accepted.requestId, venueType: null, cursor: null },
    holdSlot: { requestId: accepted.requestId, slotId: accepted.slotId },
    cancelDate: { dateId: confirmed.dateId },
    setRunningLate: { dateId: confirmed.dateId, minutes: 10 },
    checkIn: { dateId: confirmed.dateId, code: fixture.tableCode },

    listPaymentMethods: {},
    payOrder: { ...buildPayOrderInput(checkedIn.dateId, [[fixture.menuItem, 1]]), orderId },
    draftOpeners: { dateId: checkedIn.dateId, draftId: randomUUID() },
    sendCompanionMessage: { dateId: checkedIn.dateId, clientMessageId: randomUUID(), body: "Hello" },
    clearCompanionChat: { dateId: null },
    submitFeedback: { dateId: checkedIn.dateId, met: true, rating: 5, again: true, notes: "" },
    removeMemoryTraits: { traits: ["honesty"] },

    blockUser: { userId: candidateId },
    unblockUser: { userId: blockedId },
    reportUser: { ...report, userId: candidateId },
    reportCompanionMessage: { ...report, messageId: fixture.companionReplyId },

    confirmBooking: { dateId: held.dateId },
    declineBooking: { dateId: held.dateId },
    cancelBooking: { dateId: confirmed.dateId },
    getTableCode: {},
    markOrderServed: { orderId },
    refundOrder: { orderId },
    saveTable: { tableId: "window", name: "Terrace" },
    removeTable: { tableId: "booth" },
    previewSlots: buildSlotSchedule(dateRange),
    publishSlots: buildSlotSchedule(dateRange),
    removeSlot: { slotId: accepted.slotId },
    previewClosure: dateRange,
    closeDateRange: { ...dateRange, dateIds: [held.dateId] },

    applyAsVenue: { ...VENUE_INPUT, coverPhotoBase64: null },
    submitVenueListing: { ...VENUE_INPUT, coverPhotoBase64: null, keepsCover: true },
    discardRevision: { submissionId: VENUE_ID },
    applyAsCoach: COACH_DETAILS,
    submitCoachProfile: { ...COACH_DETAILS, name: "Nadia R" },
    submitArticle: { ...ARTICLE_CONTENT, articleId, title: "A new title" },
    deleteArticle: { articleId },

    approveSubmission: revision,
    rejectSubmission: { ...revision, reason: "Too short." },
    dismissReport: { reportId },
    suspendUser: { userId: "matchedMember", reportId, reason: "Spam." },
    liftSuspension: { userId: blockedId },
  };
}
