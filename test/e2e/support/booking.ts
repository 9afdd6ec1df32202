import type { Page } from "@playwright/test";

import { addDays, convertLocalTimeToEpochMs, type EpochMs, getLocalDate } from "@/domain/time";
import { createMember } from "@/test/factories/accounts";
import { addProfilePhoto } from "@/test/factories/photos";
import type { TestServer } from "@/test/support/TestServer";

import { expectText, openTab, tapButton } from "./interactions";

const TIME_ZONE = "Europe/London";

/** Returns the instant of `time` (`HH:mm`) in London, `dayCount` days from today. */
export function getLondonTime(dayCount: number, time: string) {
  return convertLocalTimeToEpochMs(addDays(getLocalDate(Date.now(), TIME_ZONE), dayCount), time, TIME_ZONE);
}

export async function createMemberWithPhoto(
  server: TestServer,
  portraitIndex: number,
  options: Parameters<typeof createMember>[1] = {},
) {
  const userId = await createMember(server, options);
  await addProfilePhoto(server, userId, portraitIndex);
  return userId;
}

export async function selectDay(page: Page, timeMs: EpochMs) {
  const day = new Intl.DateTimeFormat("en-GB", { day: "numeric", month: "long", timeZone: TIME_ZONE }).format(timeMs);
  await page.getByRole("radio", { name: new RegExp(` ${day}$`) }).click();
}

/** Adds 18:00 to 21:00 on the day of `timeMs`, which must be in the visible week. */
export async function addEveningWindow(page: Page, timeMs: EpochMs) {
  await selectDay(page, timeMs);
  await page.getByRole("checkbox", { name: "18:00–21:00" }).click();
}

/** Starts on an introduction, and requests a wine bar on the evenings of `dayTimes`. */
export async function sendRequest(page: Page, dayTimes: EpochMs[]) {
  await tapButton(page, /^Request a date/);
  for (const timeMs of dayTimes) {
    await addEveningWindow(page, timeMs);
  }
  await page.getByRole("radio", { name: "Wine bar" }).click();
  await tapButton(page, "Send request");
  await expectText(page, /^Request sent to /);
}

/** Starts on Today, accepts the first window and ends on the venue picker. */
export async function acceptRequest(page: Page) {
  await tapButton(page, /^Next step: .+ asked you out/);
  await tapButton(page, "Accept and pick a table");
}

/** Starts on the venue picker and ends on Date Detail. */
export async function holdTable(page: Page, venueName: string, time: string) {
  await page.getByRole("radio", { name: `${time} at ${venueName}` }).click();
  await tapButton(page, `Hold the table for ${time}`);
  await expectText(page, "Waiting for the venue");
}

/** Opens the item of the Dates tab whose title starts with `title`. */
export async function openDatesItem(page: Page, segment: "Requests" | "Upcoming" | "Past", title: string) {
  await openTab(page, "Dates");
  await openTab(page, segment);
  await tapButton(page, new RegExp(`^${title}`));
}
