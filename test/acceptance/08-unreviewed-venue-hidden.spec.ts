import { expect } from "@playwright/test";

import { test } from "../e2e/support/fixtures";
import { expectText, tapButton } from "../e2e/support/interactions";
import { createVenue } from "../factories/accounts";
import { createAcceptedRequest } from "../factories/dates";
import { createSlot } from "../factories/slots";

test("Unreviewed venue hidden", async ({ server, openApp }) => {
  const { senderId, venue: approvedVenue, startAt } = await createAcceptedRequest(server);
  const pendingVenue = await createVenue(server, { name: "The Newcomer", reviewStatus: "pending", isListed: false });
  await createSlot(server, pendingVenue, startAt);
  const page = await openApp(senderId);

  await tapButton(page, /^Next step: Pick a table/);

  await expectText(page, approvedVenue.name);
  await expect(page.getByText(pendingVenue.name)).toHaveCount(0);
});
