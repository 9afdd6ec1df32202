import { readFile } from "node:fs/promises";

import { expect } from "@playwright/test";

import { HOUR_MS } from "@/domain/time";

import { createMember } from "../factories/accounts";
import { createConfirmedDate } from "../factories/dates";
import { addProfilePhoto } from "../factories/photos";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, tapButton } from "./support/interactions";

test("a member pauses introductions and signs out", async ({ server, openApp }) => {
  const userId = await createMember(server);
  await addProfilePhoto(server, userId, 1);
  const page = await openApp(userId);
  await tapButton(page, "Notifications");
  await expectText(page, "All quiet");
  await captureScreen(page, "notifications-empty");
  await tapButton(page, "Back");

  await tapButton(page, "Settings");
  const pauseToggle = page.getByRole("switch", { name: "Pause introductions" });
  await pauseToggle.click();
  await expect(pauseToggle).toBeEnabled();
  await expect(pauseToggle).toBeChecked();
  await captureScreen(page, "settings-member");

  await tapButton(page, "Sign out");
  await captureScreen(page, "settings-sign-out");
  await tapButton(page, "Yes, sign out");
  await expectText(page, "Continue with email");
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("user/")))).toEqual([]);
});

test("a late cancellation shows in the canceller's settings", async ({ server, openApp }) => {
  const { senderId, dateId } = await createConfirmedDate(server, { startAt: Date.now() + HOUR_MS });
  const page = await openApp(senderId);
  await tapButton(page, "Settings");
  await tapButton(page, "Late cancellations");
  await expectText(page, "None so far");
  await captureScreen(page, "settings-late-cancellations-empty");

  server.clock.setTime(Date.now());
  await runAction(server, senderId, "cancelDate", { dateId });

  await expectText(page, "Cancelled shortly before the start");
  await captureScreen(page, "settings-late-cancellations");
});

test("a member opens the legal pages from settings", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server));
  await tapButton(page, "Settings");

  await tapButton(page, "Terms");
  await expectText(page, "Terms of use");
  await captureScreen(page, "legal-terms");
  await tapButton(page, "Back");

  await tapButton(page, "Safety standards");
  await expect(page.getByRole("heading", { name: "Safety standards" })).toBeVisible();
  await captureScreen(page, "legal-safety");
});

test("a member downloads their data", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server));
  await tapButton(page, "Settings");

  const [download] = await Promise.all([page.waitForEvent("download"), tapButton(page, /^Download my data/)]);

  expect(JSON.parse(await readFile(await download.path(), "utf8"))).toMatchObject({
    profiles: [{ firstName: "Maya" }],
  });
});

test("deleting an account with a confirmed date frees the slot and tells the others", async ({ server, openApp }) => {
  const { senderId, recipientId, venue, slotId } = await createConfirmedDate(server);
  const page = await openApp(senderId);
  await tapButton(page, "Settings");
  await tapButton(page, "Delete my account");
  await expectText(page, "Before you go");
  await captureScreen(page, "deletion-explanation");
  await tapButton(page, "Delete my account");
  await captureScreen(page, "deletion-confirmation");
  await tapButton(page, "Yes, delete it");
  await expectText(page, "Your account is closed");
  await captureScreen(page, "deletion-pending");

  await expect.poll(async () => (await getDocument(server, "slots", slotId)).state).toBe("open");

  const recipientPage = await openApp(recipientId);
  await tapButton(recipientPage, /^Notifications/);
  await expectText(recipientPage, "Your date was cancelled");
  await captureScreen(recipientPage, "notifications-member");
  await tapButton(recipientPage, /^Your date was cancelled/);
  await expectText(recipientPage, "Cancelled");
  await captureScreen(recipientPage, "deletion-other-member");

  const venuePage = await openApp(venue.ownerId);
  await tapButton(venuePage, /^Notifications/);
  await expectText(venuePage, "A booking was cancelled");
  await tapButton(venuePage, "Back");
  await tapButton(venuePage, "Settings");
  await captureScreen(venuePage, "settings-venue");
});
