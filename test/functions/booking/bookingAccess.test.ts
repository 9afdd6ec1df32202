import { buildWindows } from "@/test/builders/dates";
import { createMember, createVenue } from "@/test/factories/accounts";
import { createHeldDate, type DateFixture } from "@/test/factories/dates";
import { runAction } from "@/test/support/runAction";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer({ isSharedByTests: true });
let date: DateFixture;

beforeAll(async () => {
  date = await createHeldDate(server);
});

describe("an action on another pair's request or date", () => {
  it.each([
    "acceptDateRequest",
    "declineDateRequest",
    "cancelDateRequest",
    "countAvailableSlots",
    "listAvailableSlots",
    "holdSlot",
    "cancelDate",
    "setRunningLate",
  ] as const)("%s rejects with notFound", async (action) => {
    const input = {
      ...date,
      windows: buildWindows(),
      windowIndex: 0,
      venueType: null,
      cursor: null,
      minutes: 5 as const,
    };

    const result = runAction(server, await createMember(server), action, input);

    await expect(result).rejects.toMatchObject({ reason: "notFound" });
  });
});

describe("an action on another venue's booking", () => {
  it.each(["confirmBooking", "declineBooking", "cancelBooking"] as const)(
    "%s rejects with notFound",
    async (action) => {
      const { ownerId } = await createVenue(server);

      const result = runAction(server, ownerId, action, { dateId: date.dateId });

      await expect(result).rejects.toMatchObject({ reason: "notFound" });
    },
  );
});
