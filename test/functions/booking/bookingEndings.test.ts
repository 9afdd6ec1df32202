import type { NotificationType } from "@/domain/models/notification";
import type { ReleaseReason } from "@/domain/models/plannedDate";
import { HOUR_MS } from "@/domain/time";
import { expireHold } from "@/functions/src/booking/expireHold";
import { releaseBooking } from "@/functions/src/booking/releaseBooking";
import { endPairActivity } from "@/functions/src/pairs/endPairActivity";
import { createConfirmedDate, createHeldDate, type DateFixture } from "@/test/factories/dates";
import {
  countPlannedDates,
  deleteNotifications,
  getPairDocument,
  listNotificationsByParty,
} from "@/test/support/bookingState";
import { getDocument } from "@/test/support/documents";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer({ isSharedByTests: true });

interface Ending {
  description: string;
  createDate: typeof createHeldDate;
  endDate: (date: DateFixture) => Promise<unknown>;
}

const CANCELLATIONS: Ending[] = [
  {
    description: "cancels a held date",
    createDate: createHeldDate,
    endDate: ({ senderId, dateId }) => runAction(server, senderId, "cancelDate", { dateId }),
  },
  {
    description: "cancels a confirmed date",
    createDate: createConfirmedDate,
    endDate: ({ senderId, dateId }) => runAction(server, senderId, "cancelDate", { dateId }),
  },
  {
    description: "blocks the recipient",
    createDate: createConfirmedDate,
    endDate: ({ senderId, recipientId }) => runAction(server, senderId, "blockUser", { userId: recipientId }),
  },
  {
    description: "is suspended or requests deletion",
    createDate: createConfirmedDate,
    endDate: ({ senderId, recipientId }) => endPairActivity(server, senderId, recipientId),
  },
];

const RELEASES: (Ending & { reason: ReleaseReason; memberType: NotificationType; venueTypes: NotificationType[] })[] = [
  {
    description: "declines a hold",
    createDate: createHeldDate,
    endDate: ({ venue, dateId }) => runAction(server, venue.ownerId, "declineBooking", { dateId }),
    reason: "venueDeclined",
    memberType: "holdDeclined",
    venueTypes: [],
  },
  {
    description: "cancels a confirmed date",
    createDate: createConfirmedDate,
    endDate: ({ venue, dateId }) => runAction(server, venue.ownerId, "cancelBooking", { dateId }),
    reason: "venueCancelled",
    memberType: "venueCancelled",
    venueTypes: [],
  },
  {
    description: "closes or is unlisted",
    createDate: createConfirmedDate,
    endDate: ({ dateId }) => releaseBooking(server, dateId, "venueCancelled"),
    reason: "venueCancelled",
    memberType: "venueCancelled",
    venueTypes: [],
  },
  {
    description: "lets a hold expire",
    createDate: createHeldDate,
    endDate: ({ dateId }) => {
      server.clock.advanceTime({ hours: 2 });
      return expireHold(server, dateId);
    },
    reason: "holdExpired",
    memberType: "holdExpired",
    venueTypes: ["bookingExpired"],
  },
];

/** Applies the ending twice, so that every assertion also shows that a repeated call has no effect. */
async function createEndedDate({ createDate, endDate }: Ending): Promise<DateFixture> {
  const date = await createDate(server);
  await deleteNotifications(server);
  await endDate(date);
  await endDate(date);
  return date;
}

describe.each(CANCELLATIONS)("when the sender $description", (ending) => {
  let date: DateFixture;

  beforeAll(async () => {
    date = await createEndedDate(ending);
  });

  it("the date is cancelled by the sender, with nothing scheduled", async () => {
    expect(await getDocument(server, "dates", date.dateId)).toMatchObject({
      status: "cancelled",
      cancellation: { reason: "memberCancelled", cancelledBy: date.senderId },
      reminderAt: null,
      deadlineAt: null,
    });
  });

  it("the slot is open", async () => {
    expect(await getDocument(server, "slots", date.slotId)).toMatchObject({ state: "open", dateId: null });
  });

  it("the request is no longer live", async () => {
    expect(await getDocument(server, "dateRequests", date.requestId)).toMatchObject({
      status: "cancelled",
      isLive: false,
    });
    expect(await getPairDocument(server, date)).toMatchObject({ liveRequestId: null });
  });

  it("both planned dates are refunded", async () => {
    expect(await countPlannedDates(server, date)).toEqual({ sender: 0, recipient: 0 });
  });

  it("the recipient and the venue are notified", async () => {
    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: [],
      recipient: ["dateCancelled"],
      venue: ["bookingCancelled"],
    });
  });
});

describe.each(RELEASES)("when the venue $description", (ending) => {
  const { reason, memberType, venueTypes } = ending;
  let date: DateFixture;

  beforeAll(async () => {
    date = await createEndedDate(ending);
  });

  it(`the date is cancelled with ${reason}, with nothing scheduled`, async () => {
    expect(await getDocument(server, "dates", date.dateId)).toMatchObject({
      status: "cancelled",
      cancellation: { reason, cancelledBy: null },
      reminderAt: null,
      deadlineAt: null,
    });
  });

  it("the slot is open", async () => {
    expect(await getDocument(server, "slots", date.slotId)).toMatchObject({ state: "open", dateId: null });
  });

  it("the request awaits another table until its booking deadline", async () => {
    expect(await getDocument(server, "dateRequests", date.requestId)).toMatchObject({
      status: "accepted",
      isLive: true,
      dateId: null,
      releaseReason: reason,
      deadlineAt: date.startAt - HOUR_MS,
    });
  });

  it("the acceptance still counts once", async () => {
    expect(await countPlannedDates(server, date)).toEqual({ sender: 1, recipient: 1 });
  });

  it(`both members are notified with ${memberType}`, async () => {
    expect(await listNotificationsByParty(server, date)).toEqual({
      sender: [memberType],
      recipient: [memberType],
      venue: venueTypes,
    });
  });
});
