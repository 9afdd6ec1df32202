import { expect } from "@playwright/test";

import { DAY_MS } from "@/domain/time";

import { createMember, type MemberOptions } from "../factories/accounts";
import { createConfirmedDate, createPendingRequest } from "../factories/dates";
import { createMatch } from "../factories/matches";
import { addProfilePhoto } from "../factories/photos";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { getDaytimeZone } from "./support/getDaytimeZone";
import { expectText, restartApp, setOnline, tapButton } from "./support/interactions";

async function createMemberWithPhoto(server: TestServer, portraitIndex: number, options: MemberOptions = {}) {
  const userId = await createMember(server, { timeZone: getDaytimeZone(), ...options });
  await addProfilePhoto(server, userId, portraitIndex);
  return userId;
}

test("a member receives an introduction and passes", async ({ server, openApp }) => {
  const userId = await createMemberWithPhoto(server, 0);
  const recipientId = await createMemberWithPhoto(server, 4, { firstName: "Sam" });
  await createConfirmedDate(server, { senderId: userId, recipientId });
  await addProfilePhoto(server, await createMemberWithPhoto(server, 1, { firstName: "Theo" }), 7);

  const page = await openApp(userId);
  await expectText(page, /^Theo, \d+$/);
  await captureScreen(page, "today-introduction");
  await setOnline(page, false);
  await expect(page.getByRole("button", { name: "Request a date" })).toBeDisabled();
  await captureScreen(page, "today-offline");
  await setOnline(page, true);

  await tapButton(page, "Pass");
  await captureScreen(page, "today-pass");
  await tapButton(page, "Yes, pass");

  await expectText(page, "One a day, chosen with care.");
  await captureScreen(page, "today-countdown");
});

test("a Pro member browses today’s and earlier introductions", async ({ server, openApp }) => {
  const userId = await createMemberWithPhoto(server, 0, { tier: "pro" });
  const senderId = await createMemberWithPhoto(server, 2, { firstName: "Maximiliana-Alexandrina Sophia" });
  const hiddenUserId = await createMemberWithPhoto(server, 5, { firstName: "Ravi" });
  server.clock.setTime(Date.now() - 2 * DAY_MS);
  await createMatch(server, userId, await createMember(server, { firstName: "Noor" }));
  server.clock.advanceTime({ days: 1 });
  await createMatch(server, userId, hiddenUserId);
  server.clock.advanceTime({ days: 1 });
  await createMatch(server, userId, senderId);
  server.clock.setTime(Date.now());
  await createMatch(server, userId, await createMember(server, { firstName: "Jo" }));

  const page = await openApp(userId);
  await expectText(page, "Nobody else nearby fits right now.");
  await expectText(page, /^Jo, \d+$/);
  await captureScreen(page, "today-several-no-photo");

  await createPendingRequest(server, { senderId, recipientId: userId });
  await page.getByRole("button", { name: "See the date request" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "today-live-request");

  await page.getByRole("button", { name: /^Noor/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, "today-earlier");
  await tapButton(page, /^Ravi/);
  await expectText(page, "5 days left to answer");
  await captureScreen(page, "match-detail");

  await server.getCollection("profileSummaries").doc(hiddenUserId).delete();
  await expectText(page, "This introduction has ended");
  await captureScreen(page, "match-unavailable");
  await tapButton(page, "Back to Today");
  await expectText(page, /^Noor/);
  await expect(page.getByText("5 days left to answer")).toHaveCount(0);
});

test("a paused member resumes and finds an empty pool", async ({ server, openApp }) => {
  const userId = await createMemberWithPhoto(server, 0);
  await runAction(server, userId, "setMatchingPaused", { paused: true });
  const page = await openApp(userId);
  await expectText(page, "Introductions are paused");
  await captureScreen(page, "today-paused");

  await tapButton(page, "Resume introductions");

  await expectText(page, "Nobody new just yet");
  await captureScreen(page, "today-empty-pool");
  await setOnline(page, false);
  await expectText(page, "An introduction is due");
  await captureScreen(page, "today-due-offline");

  // The route handler never answers, which keeps the search pending.
  await page.route("**/handleMemberAction", () => undefined);
  await setOnline(page, true);
  await restartApp(page);
  await expectText(page, "Choosing with care");
  await captureScreen(page, "today-searching");
});
