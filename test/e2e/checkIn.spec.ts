import { HOUR_MS, MINUTE_MS } from "@/domain/time";

import { createConfirmedDate } from "../factories/dates";
import { createMenuItem } from "../factories/orders";
import { createMemberWithPhoto, openDatesItem } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, setOnline, tapButton } from "./support/interactions";
import { checkInWithCode, readTableCode } from "./support/venue";

test("one member types the venue's code and the other scans it", async ({ server, openApp }) => {
  const senderId = await createMemberWithPhoto(server, 1);
  const recipientId = await createMemberWithPhoto(server, 0, { firstName: "Theo", gender: "man" });
  const { venue } = await createConfirmedDate(server, { senderId, recipientId, startAt: Date.now() });
  await createMenuItem(server, venue);
  const venuePage = await openApp(venue.ownerId);
  const code = await readTableCode(venuePage);

  const senderPage = await openApp(senderId);
  await tapButton(senderPage, /Check in at Marlowe’s/);
  await captureScreen(senderPage, "check-in-permission");
  await setOnline(senderPage, false);
  await captureScreen(senderPage, "check-in-offline");
  await setOnline(senderPage, true);
  await tapButton(senderPage, "Open the camera");
  await captureScreen(senderPage, "check-in-scan");
  await tapButton(senderPage, "Simulate a denial");
  await expectText(senderPage, "Camera access is off");
  await senderPage.getByRole("textbox", { name: "Table code" }).fill("ABCD-0000");
  await tapButton(senderPage, "Check in");
  await expectText(senderPage, "That isn’t the current code.");
  await captureScreen(senderPage, "check-in-wrong-code");
  await tapButton(senderPage, "Scan it instead");
  await checkInWithCode(senderPage, code.toLowerCase());
  await captureScreen(senderPage, "check-in-waiting");
  await expectText(venuePage, "1 of 2 here");

  const recipientPage = await openApp(recipientId);
  await tapButton(recipientPage, /Check in at Marlowe’s/);
  await tapButton(recipientPage, "Open the camera");
  await recipientPage.getByLabel("Simulated QR code").fill(code);
  await recipientPage.getByLabel("Simulated QR code").press("Enter");
  await expectText(senderPage, "You’re both here");
  await captureScreen(senderPage, "check-in-both");
  await expectText(venuePage, "Checked in");

  await tapButton(senderPage, "See the menu");
  await expectText(senderPage, "House red");
});

test("the check-in screen explains each state in which check-in is not possible", async ({ server, openApp }) => {
  const { senderId, dateId, startAt } = await createConfirmedDate(server, { startAt: Date.now() + 2 * HOUR_MS });
  const dateRef = server.getCollection("dates").doc(dateId);
  await dateRef.update({ holdExpiresAt: startAt });
  const page = await openApp(senderId);
  await openDatesItem(page, "Upcoming", "Theo");
  await tapButton(page, "Check in");
  await expectText(page, /^Check-in opens at/);
  await captureScreen(page, "check-in-not-open");

  for (const [status, expectedTitle, screenName] of [
    ["held", "Not confirmed yet", "check-in-held"],
    ["cancelled", "No table is booked", "check-in-cancelled"],
    ["completed", "This date has finished", "check-in-finished"],
    ["noShow", "You missed this date", "check-in-missed"],
  ] as const) {
    await dateRef.update({ status });
    await expectText(page, expectedTitle);
    await captureScreen(page, screenName);
  }

  await dateRef.update({ status: "confirmed" });
  await page.clock.setFixedTime(startAt + 31 * MINUTE_MS);
  await page.evaluate('document.dispatchEvent(new Event("visibilitychange"))');
  await expectText(page, "Check-in has closed");
  await captureScreen(page, "check-in-closed");
});
