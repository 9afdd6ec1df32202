import { randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { listData } from "@/functions/src/core/documents";
import { getCityById } from "@/functions/src/profile/cities";

import { createVenue } from "../factories/accounts";
import { createSlot } from "../factories/slots";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import {
  acceptRequest,
  createMemberWithPhoto,
  getLondonTime,
  holdTable,
  openDatesItem,
  sendRequest,
} from "./support/booking";
import { test } from "./support/fixtures";
import { expectText } from "./support/interactions";
import { acceptTerms, completeOnboarding, passAgeGate, signInWithCode } from "./support/registration";
import { confirmBooking } from "./support/venue";

// Onboarding needs a real city. No other test and no seed uses this one.
const INVERNESS_CITY_ID = 2646088;
const MAX_TAP_COUNT = 12;

/** Pauses the members and unlists the venues that earlier runs left in `cityId`. */
async function deactivateCityData(server: TestServer, cityId: number) {
  const profiles = await server
    .getCollection("profiles")
    .where("cityId", "==", cityId)
    .where("paused", "==", false)
    .get();
  const venues = await server.getCollection("venues").where("cityId", "==", cityId).get();
  await Promise.all([
    ...listData(profiles).map(({ userId }) => runAction(server, userId, "setMatchingPaused", { paused: true })),
    ...venues.docs.map(({ ref }) => ref.update({ isListed: false })),
  ]);
}

/** Returns a function that gives the number of click events that `pages` have dispatched since this call. */
async function startTapCounter(pages: Page[]) {
  const counterHandles = await Promise.all(
    pages.map((page) =>
      page.evaluateHandle(() => {
        const counter = { tapCount: 0 };
        window.addEventListener("click", () => counter.tapCount++, { capture: true });
        return counter;
      }),
    ),
  );
  return async () => {
    const counters = await Promise.all(counterHandles.map((handle) => handle.jsonValue()));
    return counters.reduce((total, { tapCount }) => total + tapCount, 0);
  };
}

test("a new user gets from sign-in to a confirmed table", async ({ server, openApp }) => {
  server.city = await getCityById(INVERNESS_CITY_ID);
  await deactivateCityData(server, INVERNESS_CITY_ID);
  const startAt = getLondonTime(2, "19:30");
  const recipientId = await createMemberWithPhoto(server, 0, { firstName: "Theo", gender: "man" });
  const venue = await createVenue(server);
  await createSlot(server, venue, startAt);
  const [senderPage, recipientPage, venuePage] = await Promise.all([
    openApp(),
    openApp(recipientId),
    openApp(venue.ownerId),
  ]);

  await test.step("Maya registers and is introduced to Theo", async () => {
    await signInWithCode(senderPage, `${randomUUID()}@example.com`);
    await passAgeGate(senderPage);
    await acceptTerms(senderPage);
    await completeOnboarding(senderPage, { city: "Inverness" });
    await expectText(senderPage, /^Theo, \d+$/);
  });

  await test.step("Maya requests a date, and Theo accepts and holds a table", async () => {
    const getTapCount = await startTapCounter([senderPage, recipientPage]);
    await sendRequest(senderPage, [startAt, getLondonTime(3, "19:30")]);
    await acceptRequest(recipientPage);
    await holdTable(recipientPage, venue.name, "19:30");

    const tapCount = await getTapCount();
    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  });

  await test.step("the venue confirms, and both members see it", async () => {
    await confirmBooking(venuePage);
    await openDatesItem(senderPage, "Upcoming", "Theo at Marlowe’s");

    await expect(senderPage.getByRole("button", { name: "Confirmed You & Theo" })).toBeVisible();
    await expect(recipientPage.getByRole("button", { name: "Confirmed You & Maya" })).toBeVisible();
  });
});
