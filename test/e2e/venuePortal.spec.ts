import { expect } from "@playwright/test";

import type { Venue } from "@/domain/models/venue";
import { type EpochMs, HOUR_MS, MINUTE_MS } from "@/domain/time";

import { createMember, createVenue } from "../factories/accounts";
import { checkInMember, createCheckedInDate, createConfirmedDate, createHeldDate } from "../factories/dates";
import { createSlot } from "../factories/slots";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { getLondonTime, selectDay } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, setOnline, tapButton } from "./support/interactions";
import { addTable, confirmBooking, publishSlots, readTableCode } from "./support/venue";

const TABLE_NAMES = ["Window", "Booth", "Terrace", "Fireside", "Mezzanine", "Corner"];
const TABLES = TABLE_NAMES.map((name) => ({ id: name.toLowerCase(), name }));

async function createPair(server: TestServer, venue: Venue, firstNames: [string, string], startAt: EpochMs) {
  const [senderId, recipientId] = await Promise.all(firstNames.map((firstName) => createMember(server, { firstName })));
  return { senderId, recipientId, venue, startAt };
}

test("a venue in review names 6 tables and publishes a month in one form", async ({ server, openApp }) => {
  const venue = await createVenue(server, { tables: [], reviewStatus: "pending", isListed: false });
  const page = await openApp(venue.ownerId);
  await expectText(page, "Get ready for guests · 0 of 3");
  await captureScreen(page, "venue-bookings-new");
  await openTab(page, "Slots");
  await captureScreen(page, "venue-slots-no-tables");

  await tapButton(page, "Add tables");
  await captureScreen(page, "venue-tables-empty");
  for (const name of [...TABLE_NAMES, "Bar"]) {
    await addTable(page, name);
  }
  await tapButton(page, "Bar");
  await page.getByRole("textbox", { name: "Name" }).fill("Bar stools");
  await captureScreen(page, "venue-table-editor");
  await tapButton(page, "Save name");
  await tapButton(page, "Bar stools");
  await tapButton(page, "Remove this table");
  await captureScreen(page, "venue-table-remove");
  await tapButton(page, "Remove table");
  await expectText(page, "6 tables for two");
  await captureScreen(page, "venue-tables");

  await tapButton(page, "Back");
  await expectText(page, "No slots on this day");
  await captureScreen(page, "venue-slots-empty");
  await tapButton(page, "Publish slots");
  await page.getByRole("checkbox", { name: "18:00" }).click();
  await tapButton(page, /Change dates/);
  await captureScreen(page, "venue-publish-dates");
  await tapButton(page, /^Use these dates/);
  await tapButton(page, "Preview");
  await expectText(page, /new slots$/);
  await captureScreen(page, "venue-publish-preview");
  await tapButton(page, "Keep editing");
  await captureScreen(page, "venue-publish");
  await publishSlots(page, ["20:30"]);

  await selectDay(page, getLondonTime(2, "18:00"));
  await expectText(page, "12 open");
});

test("a venue answers its queue, follows arrivals and cancels a booking", async ({ server, openApp }) => {
  const venue = await createVenue(server, { tables: TABLES });
  const arrivalTime = Math.floor(Date.now() / (15 * MINUTE_MS)) * 15 * MINUTE_MS;
  await createCheckedInDate(server, await createPair(server, venue, ["Ana", "Jo"], arrivalTime));
  const arriving = await createConfirmedDate(server, await createPair(server, venue, ["Kit", "Omar"], arrivalTime));
  server.clock.setTime(Date.now() - 48 * MINUTE_MS);
  await createHeldDate(server, await createPair(server, venue, ["Priya", "Sam"], getLondonTime(3, "20:00")));
  server.clock.setTime(Date.now() - 2 * HOUR_MS + 14 * MINUTE_MS);
  await createHeldDate(server, await createPair(server, venue, ["Noor", "Felix"], getLondonTime(4, "18:30")));
  server.clock.setTime(Date.now());
  await checkInMember(server, arriving, arriving.senderId);
  await runAction(server, arriving.recipientId, "setRunningLate", { dateId: arriving.dateId, minutes: 10 });
  const upcoming = await createConfirmedDate(server, { venue, startAt: getLondonTime(2, "19:30") });

  const page = await openApp(venue.ownerId);
  await expectText(page, "Omar is 10 min late");
  await captureScreen(page, "venue-bookings");
  await setOnline(page, false);
  await captureScreen(page, "venue-bookings-offline");
  await setOnline(page, true);
  await tapButton(page, /Kit & Omar/);
  await captureScreen(page, "venue-booking-detail");
  await tapButton(page, "Show the code");
  await readTableCode(page);
  await captureScreen(page, "venue-code");

  await openTab(page, "Bookings");
  await tapButton(page, "Decline Noor & Felix");
  await captureScreen(page, "venue-booking-decline");
  await tapButton(page, "Decline booking");
  await expect(page.getByText("Noor & Felix")).toHaveCount(0);
  await confirmBooking(page);
  await tapButton(page, /Maya & Theo/);
  await tapButton(page, "Cancel booking");
  await captureScreen(page, "venue-booking-cancel");
  await tapButton(page, "Yes, cancel it");

  await expectText(page, "Booking cancelled.");
  expect(await getDocument(server, "slots", upcoming.slotId)).toMatchObject({ state: "open" });
});

test("a venue removes one slot, then closes the day", async ({ server, openApp }) => {
  const venue = await createVenue(server);
  const startAt = getLondonTime(2, "20:00");
  const { dateId } = await createConfirmedDate(server, { venue, startAt });
  await createHeldDate(server, await createPair(server, venue, ["Priya", "Sam"], startAt));
  for (const time of ["18:00", "22:00"]) {
    await createSlot(server, venue, getLondonTime(2, time), 0);
    await createSlot(server, venue, getLondonTime(2, time), 1);
  }

  const page = await openApp(venue.ownerId);
  await openTab(page, "Slots");
  await selectDay(page, startAt);
  await expectText(page, "4 open");
  await captureScreen(page, "venue-slots");
  await tapButton(page, "Booth, 22:00, Open");
  await captureScreen(page, "venue-slot-remove");
  await tapButton(page, "Remove slot");
  await expectText(page, "3 open");

  await tapButton(page, "Close dates");
  const dayOfMonth = new Date(startAt).getUTCDate();
  if (dayOfMonth <= 2) {
    await tapButton(page, "Next month");
  }
  await page.getByRole("checkbox", { name: new RegExp(` ${dayOfMonth} `) }).click();
  await captureScreen(page, "venue-close-dates");
  await tapButton(page, "Review closure");
  await expectText(page, "This removes 3 open slots and cancels 2 bookings.");
  await captureScreen(page, "venue-close-review");
  await tapButton(page, "Close and cancel 2 bookings");

  await expectText(page, "No slots on this day");
  expect(await getDocument(server, "dates", dateId)).toMatchObject({ status: "cancelled" });

  await test.step("a day that was never loaded offers a retry offline", async () => {
    await setOnline(page, false);
    await selectDay(page, getLondonTime(3, "20:00"));
    await captureScreen(page, "venue-slots-loading");
    await expectText(page, "Try again");
    await captureScreen(page, "venue-slots-error");
  });
});
