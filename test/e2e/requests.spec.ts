import { expect } from "@playwright/test";

import type { Venue } from "@/domain/models/venue";
import { DAY_MS } from "@/domain/time";

import { createVenue } from "../factories/accounts";
import { createAcceptedRequest, createHeldDate, createPendingRequest } from "../factories/dates";
import { createMatch } from "../factories/matches";
import { createSlot } from "../factories/slots";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { addEveningWindow, createMemberWithPhoto, getLondonTime, holdTable, openDatesItem } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, setOnline, tapButton } from "./support/interactions";

/** Creates three wine bars and a restaurant with tables on the evening of the day after tomorrow. */
async function createVenuesWithSlots(server: TestServer) {
  const { lat, lng } = server.city;
  const createVenueWithSlots = async (overrides: Partial<Venue>, times: string[]) => {
    const venue = await createVenue(server, overrides);
    await Promise.all(times.map((time, index) => createSlot(server, venue, getLondonTime(2, time), index % 2)));
    return venue;
  };

  return Promise.all([
    createVenueWithSlots({ lat: lat + 0.007 }, ["18:30", "19:30", "20:30"]),
    createVenueWithSlots({ name: "Little Vine", cuisine: "spanish", lat: lat - 0.006, lng: lng + 0.014 }, [
      "18:00",
      "20:00",
    ]),
    createVenueWithSlots({ name: "Cellar Nine", priceBand: 3, lat: lat - 0.004, lng: lng - 0.019 }, ["19:00"]),
    createVenueWithSlots({ name: "Osteria Luna", type: "restaurant", cuisine: "italian", lat: lat + 0.02 }, ["19:00"]),
  ]);
}

test("a member sends a request, withdraws it and reaches the weekly limit", async ({ server, openApp }) => {
  const senderId = await createMemberWithPhoto(server, 1);
  await createMatch(server, senderId, await createMemberWithPhoto(server, 0, { firstName: "Theo" }));
  await createVenuesWithSlots(server);
  const page = await openApp(senderId);

  await openTab(page, "Dates");
  for (const [segment, title] of [
    ["Upcoming", "No table booked yet"],
    ["Past", "It’s all ahead of you"],
    ["Requests", "No open requests"],
  ] as const) {
    await openTab(page, segment);
    await expectText(page, title);
    await captureScreen(page, `dates-empty-${segment.toLowerCase()}`);
  }

  await tapButton(page, "See your introductions");
  await tapButton(page, /^Request a date/);
  await expectText(page, "3 of 3 requests left this week");
  await captureScreen(page, "request-form-empty");
  await addEveningWindow(page, getLondonTime(2, "19:00"));
  await expectText(page, "7 tables free");
  await tapButton(page, "Other time");
  await tapButton(page, "Late");
  await captureScreen(page, "request-form-custom-time");
  await tapButton(page, /^Add 22:00/);
  await expectText(page, "No tables free yet");
  await captureScreen(page, "request-form-filled");
  await tapButton(page, "Next week");
  await addEveningWindow(page, getLondonTime(9, "19:00"));
  await setOnline(page, false);
  await expectText(page, "You need a connection to send a request.");
  await captureScreen(page, "request-form-offline");
  await setOnline(page, true);
  await tapButton(page, "Send request");

  await openDatesItem(page, "Requests", "You asked Theo");
  await expect(page.getByText("Request sent to Theo.")).toBeHidden();
  await captureScreen(page, "request-sent");
  await tapButton(page, "Withdraw request");
  await captureScreen(page, "request-withdraw");
  await tapButton(page, "Withdraw");
  await expectText(page, "Ask again");
  await captureScreen(page, "request-cancelled");

  await server
    .getCollection("usage")
    .doc(senderId)
    .update({ requestSentTimes: [Date.now(), Date.now(), Date.now()] });
  await tapButton(page, "Ask again");
  await expectText(page, "That’s this week’s requests");
  await captureScreen(page, "request-form-limit");
  await tapButton(page, "See Plus");
  await expect(page.getByText("When could you meet Theo?")).toBeHidden();
  await tapButton(page, "Back");
  await addEveningWindow(page, getLondonTime(2, "19:00"));
  await expectText(page, "7 tables free");
});

test("a member accepts a request and recovers from a table that was just taken", async ({ server, openApp }) => {
  const [venue] = await createVenuesWithSlots(server);
  const startAt = getLondonTime(2, "18:30");
  const senderId = await createMemberWithPhoto(server, 0, { firstName: "Theo" });
  const recipientId = await createMemberWithPhoto(server, 1);
  await createPendingRequest(server, { senderId, recipientId, venue, startAt });
  const page = await openApp(recipientId);

  await expectText(page, "Theo asked you out");
  await captureScreen(page, "dates-next-step");
  await tapButton(page, /^Next step/);
  await expectText(page, /^\d tables free$/);
  await captureScreen(page, "request-received");
  await tapButton(page, "Accept and pick a table");
  await page.getByRole("radio", { name: "18:30 at Marlowe’s" }).click();
  await captureScreen(page, "picker-selected");

  await createHeldDate(server, { venue, startAt });
  await tapButton(page, "Hold the table for 18:30");
  await expectText(page, "That table was just taken. Pick another.");
  await expect(page.getByRole("radio", { name: "18:30 at Marlowe’s" })).toBeHidden();
  await captureScreen(page, "picker-just-taken");

  await openTab(page, "All places");
  await tapButton(page, "Osteria Luna on the map");
  await expect(page.getByRole("radio", { name: "19:00 at Osteria Luna" })).toBeInViewport();
  await captureScreen(page, "picker-all-places");
  await holdTable(page, "Osteria Luna", "19:00");
});

test("a member handles requests that end with no table", async ({ server, openApp }) => {
  const userId = await createMemberWithPhoto(server, 1, { tier: "pro" });
  const createOtherMember = (firstName: string, portraitIndex: number) =>
    createMemberWithPhoto(server, portraitIndex, { firstName });
  server.clock.setTime(Date.now() - 3 * DAY_MS);
  const { venue } = await createPendingRequest(server, {
    senderId: userId,
    recipientId: await createOtherMember("Idris", 3),
  });
  server.clock.setTime(Date.now());
  const options = { recipientId: userId, venue };
  await createPendingRequest(server, {
    ...options,
    senderId: await createOtherMember("Sam", 5),
    startAt: getLondonTime(5, "19:00"),
  });
  const { requestId, senderId, slotId, startAt } = await createAcceptedRequest(server, {
    ...options,
    senderId: await createOtherMember("Theo", 0),
    startAt: getLondonTime(2, "19:00"),
  });
  await server.getCollection("slots").doc(slotId).delete();
  const page = await openApp(userId);

  await openDatesItem(page, "Requests", "You asked Idris");
  await expectText(page, "Ask again");
  await captureScreen(page, "request-expired");
  await tapButton(page, "Back");
  await expectText(page, "Earlier");
  await captureScreen(page, "dates-requests");

  await tapButton(page, /^Sam asked you/);
  await tapButton(page, "Decline");
  await captureScreen(page, "request-decline");
  await tapButton(page, "Decline request");
  await expectText(page, "Back to Today");
  await captureScreen(page, "request-declined");
  await tapButton(page, "Back to Today");

  await tapButton(page, /^Next step: Pick a table with Theo/);
  await expectText(page, "No tables are free then");
  await captureScreen(page, "picker-empty");
  await tapButton(page, "Cancel and ask again");
  await captureScreen(page, "picker-cancel");
  await tapButton(page, "Keep the agreed time");

  await runAction(server, senderId, "holdSlot", { requestId, slotId: await createSlot(server, venue, startAt) });
  await expectText(page, "Your table has been picked");
  await captureScreen(page, "picker-other-member-first");
});
