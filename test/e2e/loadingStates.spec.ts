import type { Page } from "@playwright/test";

import { createMember, createVenue } from "../factories/accounts";
import { createApprovedCoach, createReviewer } from "../factories/partners";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, pauseListeners, setOnline, tapButton } from "./support/interactions";

/** Navigates through a role's screens, calls `captureState` on each, and ends on a tab. */
type VisitScreens = (captureState: (screenName: string) => Promise<void>) => Promise<void>;

const BACKEND_URL_PATTERN = /google\.firestore\.v1\.Firestore|\/handle\w+Action$/;

/** Restarts the app with only the account's own documents cached, and leaves every backend request pending. */
async function restartWithPendingReads(page: Page) {
  await pauseListeners(page);
  await page.evaluate(() => {
    Object.keys(localStorage)
      .filter((key) => key.includes("/cache/") && !/\/cache\/(users|profiles|venues|coaches)\//.test(key))
      .forEach((key) => localStorage.removeItem(key));
  });
  await page.route(BACKEND_URL_PATTERN, () => undefined);
  await page.reload();
}

/** Runs `visitScreens` twice: while reads are pending, then offline, where each screen must offer a retry. */
async function captureLoadingAndErrorStates(page: Page, visitScreens: VisitScreens) {
  await restartWithPendingReads(page);
  await visitScreens((screenName) => captureScreen(page, `${screenName}-loading`));

  await setOnline(page, false);
  await visitScreens(async (screenName) => {
    await expectText(page, /^Try again$/);
    await captureScreen(page, `${screenName}-error`);
  });
}

test("a member's screens offer a retry when they cannot load", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server));
  // Settings needs the cached profile after the restart.
  await tapButton(page, "Settings");
  await expectText(page, "Edit profile");

  await captureLoadingAndErrorStates(page, async (captureState) => {
    for (const [tabLabel, screenName] of [
      ["Today", "today"],
      ["Dates", "dates"],
      ["Chats", "chat-list"],
      ["Companion", "companion"],
    ] as const) {
      await openTab(page, tabLabel);
      await captureState(screenName);
    }

    await openTab(page, "Community");
    await openTab(page, "Articles");
    await captureState("community-articles");
    await openTab(page, "Coaches");
    await captureState("community-coaches");

    await tapButton(page, "Notifications");
    await captureState("notifications");
    await tapButton(page, "Back");

    await tapButton(page, "Settings");
    for (const [rowLabel, screenName] of [
      [/^Membership/, "membership"],
      ["Visual preferences", "visual-preferences"],
      ["Companion’s memory", "memory"],
      ["Blocked people", "safety-blocked"],
    ] as const) {
      await tapButton(page, rowLabel);
      await captureState(screenName);
      await tapButton(page, "Back");
    }
    await tapButton(page, "Back");
  });
});

test("a venue's screens offer a retry when they cannot load", async ({ server, openApp }) => {
  const { ownerId } = await createVenue(server);
  const page = await openApp(ownerId);
  await expectText(page, "Nothing in the book yet");

  await captureLoadingAndErrorStates(page, async (captureState) => {
    await openTab(page, "Bookings");
    await captureState("venue-bookings");
    await openTab(page, "Orders");
    await captureState("orders-venue");
    await openTab(page, "Code");
    await captureState("venue-code");
    await openTab(page, "Menu");
    await captureState("menu");
  });
});

test("a coach's screens offer a retry when they cannot load", async ({ server, openApp }) => {
  const page = await openApp(await createApprovedCoach(server));
  await expectText(page, "A blank page");

  await captureLoadingAndErrorStates(page, async (captureState) => {
    await openTab(page, "Articles");
    await captureState("coach-articles");
    await openTab(page, "Profile");
    await captureState("coach-profile");
  });
});

test("a reviewer's screens offer a retry when they cannot load", async ({ server, openApp }) => {
  const page = await openApp(await createReviewer(server));
  await expectText(page, "Waiting");

  await captureLoadingAndErrorStates(page, async (captureState) => {
    // The Coaches and Articles tabs render the same component as Venues.
    await openTab(page, "Venues");
    await captureState("reviewer-venue-queue");
    await openTab(page, "Reports");
    await captureState("reviewer-report-queue");
    await tapButton(page, "Suspended accounts");
    await captureState("reviewer-suspended-accounts");
    await tapButton(page, "Back");
  });
});
