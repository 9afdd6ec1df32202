import { getNoShowTime } from "@/domain/dateRules";
import { checkInMember, createAcceptedRequest, createConfirmedDate, createHeldDate } from "@/test/factories/dates";
import { countPlannedDates } from "@/test/support/bookingState";
import { setUpTestServer } from "@/test/support/setUpTestServer";

const server = setUpTestServer();

/** The sender checks in and the recipient does not. */
async function createMissedDate() {
  const date = await createConfirmedDate(server);
  server.clock.setTime(date.startAt);
  await checkInMember(server, date, date.senderId);
  server.clock.setTime(getNoShowTime(date));
  return date;
}

describe("before processDeadlines has run, a free member's weekly date", () => {
  it.each([
    ["senderId", "got no table", createAcceptedRequest],
    ["recipientId", "got no table", createAcceptedRequest],
    ["recipientId", "lost its hold", createHeldDate],
  ] as const)("is available to the %s of an acceptance that %s", async (role, _description, createFixture) => {
    const expiredRequest = await createFixture(server);
    server.clock.setTime(expiredRequest.startAt);

    const request = await createAcceptedRequest(server, { [role]: expiredRequest[role] });

    expect(await countPlannedDates(server, request)).toEqual({ sender: 1, recipient: 1 });
  });

  it("is available after a date that only the other member missed", async () => {
    const { senderId } = await createMissedDate();

    const request = await createAcceptedRequest(server, { recipientId: senderId });

    expect(await countPlannedDates(server, request)).toEqual({ sender: 1, recipient: 1 });
  });

  it("stays spent after a date that they missed", async () => {
    const { recipientId } = await createMissedDate();

    await expect(createAcceptedRequest(server, { recipientId })).rejects.toMatchObject({ reason: "quotaExceeded" });
  });
});
