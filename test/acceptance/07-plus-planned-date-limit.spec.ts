import { expect } from "@playwright/test";

import { acceptRequest, createMemberWithPhoto, getLondonTime } from "../e2e/support/booking";
import { captureScreen } from "../e2e/support/captureScreen";
import { test } from "../e2e/support/fixtures";
import { expectText } from "../e2e/support/interactions";
import { createMember, createVenue } from "../factories/accounts";
import { createConfirmedDate, createPendingRequest } from "../factories/dates";
import { getDocument } from "../support/documents";

test("Plus planned-date limit", async ({ server, openApp }) => {
  const recipientId = await createMember(server, { firstName: "Theo", tier: "plus" });
  const venue = await createVenue(server);
  for (const dayCount of [2, 3, 4, 5]) {
    await createConfirmedDate(server, { recipientId, venue, startAt: getLondonTime(dayCount, "19:00") });
  }
  const senderId = await createMemberWithPhoto(server, 1);
  const { requestId } = await createPendingRequest(server, {
    senderId,
    recipientId,
    venue,
    startAt: getLondonTime(6, "19:00"),
  });
  const page = await openApp(recipientId);

  await acceptRequest(page);

  await expectText(page, "Plus includes 4 planned dates a week.");
  await captureScreen(page, "request-planned-date-limit");
  expect(await getDocument(server, "dateRequests", requestId)).toMatchObject({ status: "pending" });
});
