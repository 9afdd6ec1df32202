import { expect, type Page, test as baseTest } from "@playwright/test";
import { deleteApp } from "firebase-admin/app";

import { DEV_PROJECT_ID } from "@/dev/emulators";
import { createSeedServer } from "@/dev/seed/createSeedServer";
import { createDevDependencies } from "@/dev/server/createDevDependencies";
import { initializeEmulatorApp } from "@/dev/server/initializeEmulatorApp";
import { createServerContext } from "@/functions/src/core/context";
import { BRISTOL } from "@/test/builders/accounts";
import type { TestServer } from "@/test/support/TestServer";

import { PHONE_VIEWPORT } from "./captureScreen";
import { pauseListeners } from "./interactions";
import { reserveCoordinates } from "./reserveCoordinates";

// Chromium logs every refused action and every request made offline, and Firestore logs a lost connection.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection|Could not reach Cloud Firestore backend/;

// Unlike a phone, react-native-web calls `onLayout` from a timer, when FlashList may have dropped that row.
const STALE_LAYOUT_PATTERN = /^index out of bounds, not enough layouts/;

async function closeApp(page: Page) {
  await pauseListeners(page);
  await page.context().close();
}

interface Fixtures {
  /** The emulator project that the app uses, with a clock that stands at the start of the test. */
  server: TestServer;
  /** Opens the app on a phone of its own, signed in as `userId` or signed out. A console error fails the test. */
  openApp: (userId?: string) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern here.
  server: async ({}, provideFixture) => {
    const app = initializeEmulatorApp(DEV_PROJECT_ID);
    const context = createServerContext(app, createDevDependencies());
    // Tests share one database. Distinct coordinates keep each test's members and venues out of the others' range.
    const city = { ...BRISTOL, ...reserveCoordinates() };
    await provideFixture(createSeedServer(context, city));
    await context.firestore.terminate();
    await deleteApp(app);
  },

  openApp: async ({ browser }, provideFixture) => {
    const pages: Page[] = [];
    const consoleErrors: string[] = [];

    await provideFixture(async (userId) => {
      const context = await browser.newContext({
        viewport: PHONE_VIEWPORT,
        locale: "en-GB",
        timezoneId: "Europe/London",
        reducedMotion: "reduce",
      });
      const page = await context.newPage();
      pages.push(page);
      page.on("pageerror", (error) => {
        if (!STALE_LAYOUT_PATTERN.test(error.message)) {
          consoleErrors.push(error.stack ?? error.message);
        }
      });
      page.on("console", (message) => {
        if (message.type() === "error" && !NETWORK_LOG_PATTERN.test(message.text())) {
          consoleErrors.push(message.text());
        }
      });
      await page.goto(userId === undefined ? "/?panel=off" : `/?panel=off&userId=${userId}`);
      return page;
    });

    await Promise.all(pages.map(closeApp));
    expect(consoleErrors).toEqual([]);
  },
});
