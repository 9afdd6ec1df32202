import { expect } from "@playwright/test";

import { getNoShowTime } from "@/domain/dateRules";
import { MINUTE_MS } from "@/domain/time";
import { markNoShow } from "@/functions/src/checkIn/markNoShow";

import { createVenue } from "../factories/accounts";
import { checkInMember, createCompletedDate, createConfirmedDate, createHeldDate } from "../factories/dates";
import { createSlot } from "../factories/slots";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { createMemberWithPhoto, getLondonTime, openDatesItem } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, setOnline, tapButton } from "./support/interactions";

async function createMemberPair(server: TestServer) {
  return {
    senderId: await createMemberWithPhoto(server, 1),
    recipientId: await createMemberWithPhoto(server, 0, { firstName: "Theo" }),
  };
}

test("a held table is confirmed and then released by the venue", async ({ server, openApp }) => {
  const { senderId, dateId, venue, startAt } = await createHeldDate(server, {
    ...(await createMemberPair(server)),
    startAt: getLondonTime(2, "19:30"),
  });
  await createSlot(server, await createVenue(server, { name: "Little Vine", lat: server.city.lat + 0.01 }), startAt);
  const page = await openApp(senderId);

  await openTab(page, "Dates");
  await expectText(page, "Theo at Marlowe’s");
  await captureScreen(page, "dates-upcoming");
  await tapButton(page, /^Theo at Marlowe’s/);
  await expectText(page, "Waiting for the venue");
  await captureScreen(page, "date-held");

  await runAction(server, venue.ownerId, "confirmBooking", { dateId });
  await expectText(page, "Confirmed");
  await captureScreen(page, "date-confirmed");

  await runAction(server, venue.ownerId, "cancelBooking", { dateId });
  await expectText(page, "Pick another table");
  await captureScreen(page, "date-released");
  await tapButton(page, "Pick another table");
  await expectText(page, "All places");
  await captureScreen(page, "picker-released");
});

test("the ticket follows the evening from running late to checked in", async ({ server, openApp }) => {
  const fixture = await createConfirmedDate(server, {
    ...(await createMemberPair(server)),
    startAt: Date.now() + 10 * MINUTE_MS,
  });
  const { senderId, recipientId, dateId } = fixture;
  server.clock.setTime(Date.now());
  const page = await openApp(senderId);

  await openDatesItem(page, "Upcoming", "Theo at Marlowe’s");
  await expectText(page, /^Check-in is open until/);
  await expectText(page, "3 of 3 left today");
  await captureScreen(page, "date-check-in-open");
  await tapButton(page, /^Cancel date/);
  await expectText(page, "This is a late cancellation");
  await captureScreen(page, "date-cancel-late");
  await tapButton(page, "Keep the date");

  await tapButton(page, "Running late");
  await captureScreen(page, "date-running-late");
  await page.getByRole("radio", { name: "10 minutes" }).click();
  await tapButton(page, "Let them know");
  await expectText(page, "Theo and the venue know you’re 10 minutes late.");
  await expect(page.getByText("How late will you be?")).toBeHidden();

  await runAction(server, recipientId, "setRunningLate", { dateId, minutes: 20 });
  await checkInMember(server, fixture, senderId);
  await expectText(page, "Waiting for Theo");
  await captureScreen(page, "date-waiting");

  await checkInMember(server, fixture, recipientId);
  await expectText(page, "You’re both here");
  await captureScreen(page, "date-checked-in");

  await setOnline(page, false);
  await expectText(page, "You need a connection to order.");
  await captureScreen(page, "date-offline");
});

test("the Past list shows how each date ended", async ({ server, openApp }) => {
  const senderId = await createMemberWithPhoto(server, 1, { tier: "pro" });
  const venue = await createVenue(server);
  const buildOptions = async (firstName: string, portraitIndex: number, dayCount: number) => ({
    senderId,
    venue,
    recipientId: await createMemberWithPhoto(server, portraitIndex, { firstName }),
    startAt: getLondonTime(dayCount, "19:00"),
  });
  const missedDate = await createConfirmedDate(server, await buildOptions("Maximiliana-Wilhelmina Adelina", 4, -9));
  server.clock.setTime(missedDate.startAt);
  await checkInMember(server, missedDate, senderId);
  server.clock.setTime(getNoShowTime(missedDate));
  await markNoShow(server, missedDate.dateId);
  const cancelledDate = await createConfirmedDate(server, await buildOptions("Sam", 5, -4));
  await runAction(server, cancelledDate.recipientId, "cancelDate", { dateId: cancelledDate.dateId });
  await createCompletedDate(server, await buildOptions("Theo", 0, -1));
  const page = await openApp(senderId);

  for (const [title, screenName] of [
    ["Maximiliana", "date-no-show"],
    ["Sam", "date-cancelled"],
    ["Theo", "date-completed"],
  ] as const) {
    await openDatesItem(page, "Past", title);
    await expectText(page, "Ask again");
    await captureScreen(page, screenName);
    await tapButton(page, "Back");
  }
  await captureScreen(page, "dates-past");
});

test("a member reports, blocks and unblocks their date", async ({ server, openApp }) => {
  const { senderId, dateId } = await createConfirmedDate(server, await createMemberPair(server));
  const page = await openApp(senderId);

  await openDatesItem(page, "Upcoming", "Theo at Marlowe’s");
  await tapButton(page, "Safety");
  await expectText(page, "Emergency: call 999");
  await captureScreen(page, "safety-sheet");
  await tapButton(page, /^Block Theo/);
  await captureScreen(page, "safety-block");
  await tapButton(page, "Not now");

  await tapButton(page, "Safety");
  await tapButton(page, /^Report Theo/);
  await page.getByRole("radio", { name: "I felt unsafe" }).click();
  await captureScreen(page, "safety-report");
  await tapButton(page, "Send report");
  await expectText(page, "Thank you for telling us");
  await captureScreen(page, "safety-report-sent");
  await tapButton(page, "Block");
  await expectText(page, "No table booked yet");
  expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "cancelled" });

  await tapButton(page, "Settings");
  await tapButton(page, "Blocked people");
  await expect(page.getByText("You’ve blocked Theo.")).toBeHidden();
  await captureScreen(page, "safety-blocked-list");
  await tapButton(page, "Unblock Theo");
  await captureScreen(page, "safety-unblock");
  await tapButton(page, "Yes, unblock");
  await expectText(page, "You haven’t blocked anyone");
  await captureScreen(page, "safety-blocked-empty");
});
