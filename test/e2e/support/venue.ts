import { expect, type Page } from "@playwright/test";

import { expectText, openTab, tapButton } from "./interactions";

/** Confirms the only booking that waits on the venue's phone. */
export async function confirmBooking(venuePage: Page) {
  await openTab(venuePage, "Bookings");
  await tapButton(venuePage, /^Confirm .+ & /);
  await expectText(venuePage, "Booking confirmed.");
}

/** Opens the Code tab on the venue's phone and returns the code as it is displayed. */
export async function readTableCode(venuePage: Page) {
  await openTab(venuePage, "Code");
  return venuePage.getByText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/).innerText();
}

/** Types and submits `code` on a member's phone that shows the check-in scanner. */
export async function checkInWithCode(memberPage: Page, code: string) {
  await tapButton(memberPage, "Type the code instead");
  await memberPage.getByRole("textbox", { name: "Table code" }).fill(code);
  await tapButton(memberPage, "Check in");
  await expectText(memberPage, /^You’re (checked in|both here)$/);
}

/** Adds a table on a venue's phone that shows the Tables screen. */
export async function addTable(venuePage: Page, name: string) {
  await venuePage.getByRole("textbox", { name: "New table" }).fill(name);
  await tapButton(venuePage, "Add table");
  await expect(venuePage.getByRole("textbox", { name: "New table" })).toHaveValue("");
}

/** Publishes the evening `times` for every table and the next 30 days, from the Publish slots screen. */
export async function publishSlots(venuePage: Page, times: string[]) {
  for (const time of times) {
    await venuePage.getByRole("checkbox", { name: time }).click();
  }
  await tapButton(venuePage, "Preview");
  await tapButton(venuePage, /^Publish \d+ slots$/);
  await expectText(venuePage, /^\d+ slots published\.$/);
}
