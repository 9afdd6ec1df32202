import { expect, type Page } from "@playwright/test";

const UNSUBSCRIBE_TIME_MS = 400;

export async function tapButton(page: Page, name: string | RegExp) {
  await page.getByRole("button", { name, exact: true }).click();
}

/** Matches the start of the accessible name, which ends with the badge count. */
export async function openTab(page: Page, label: string) {
  await page.getByRole("tab", { name: new RegExp(`^${label}`) }).click();
}

/** Waits until `text` shows on the current screen. Screens below it and inactive tabs do not count. */
export async function expectText(page: Page, text: string | RegExp) {
  const exposedElements = page.locator(':not([aria-hidden="true"] *)');
  await expect(page.getByText(text).and(exposedElements).filter({ visible: true }).first()).toBeVisible();
}

/** Call before anything that drops the page's connection; `makeListenersPausable` explains why. */
export async function pauseListeners(page: Page) {
  await page.evaluate(() => window.dispatchEvent(new Event("pauselisteners")));
  await page.waitForTimeout(UNSUBSCRIBE_TIME_MS);
}

/** Switches the phone's network off or on. */
export async function setOnline(page: Page, isOnline: boolean) {
  if (isOnline) {
    await page.context().setOffline(false);
    return;
  }
  await pauseListeners(page);
  await page.context().setOffline(true);
  await page.evaluate(() => window.dispatchEvent(new Event("resumelisteners")));
}

export async function restartApp(page: Page) {
  await pauseListeners(page);
  await page.reload();
}
