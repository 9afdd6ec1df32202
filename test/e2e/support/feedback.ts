import type { Page } from "@playwright/test";

import type { TestServer } from "@/test/support/TestServer";

import { createMemberWithPhoto, openDatesItem } from "./booking";
import { tapButton } from "./interactions";

/** Creates Maya and Theo, as options for the date factories. */
export async function createPairWithPhotos(server: TestServer) {
  const [senderId, recipientId] = await Promise.all([
    createMemberWithPhoto(server, 1),
    createMemberWithPhoto(server, 0, { firstName: "Theo", gender: "man" }),
  ]);
  return { senderId, recipientId };
}

/** Starts on any tab, during a checked-in date. */
export async function openFeedbackForm(page: Page, otherFirstName: string) {
  await openDatesItem(page, "Upcoming", `${otherFirstName} at `);
  await tapButton(page, /^Give feedback/);
}

export async function selectPositiveAnswers(page: Page) {
  for (const name of ["We met", "4 of 5, Really good", "Yes, gladly"]) {
    await page.getByRole("radio", { name }).click();
  }
}

/** Sends answers that need a confirmation: any during a checked-in date, and "We didn’t meet" at any time. */
export async function sendAndConfirmFeedback(page: Page) {
  await tapButton(page, "Send feedback");
  await tapButton(page, "Yes, send it");
}
