import { expect, type Page } from "@playwright/test";

import { expectText, openTab, tapButton } from "./interactions";

/** Scrolls to the item that contains `text` and opens it. Queues are shared by all tests, so `text` must be unique. */
export async function openQueueItem(reviewerPage: Page, queueName: string, text: string) {
  await openTab(reviewerPage, queueName);
  const item = reviewerPage.getByRole("button", { name: text });
  await reviewerPage.mouse.move(200, 400);
  await expect(async () => {
    await reviewerPage.mouse.wheel(0, 600);
    await expect(item).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [0], timeout: 30_000 });
  await item.click();
}

/** Starts on a submission and ends on its queue. */
export async function approveOpenItem(reviewerPage: Page) {
  await tapButton(reviewerPage, "Approve");
  await expect(reviewerPage.getByRole("tab", { name: "Waiting" })).toBeVisible();
}

/** Starts on the rejection form and ends on the queue. */
export async function submitRejection(reviewerPage: Page) {
  await tapButton(reviewerPage, "Reject and send reason");
  await expectText(reviewerPage, "Rejected. We’ve sent them your reason.");
}
