import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const OTHER_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 430, height: 932 },
];

// Lets sheets, lists and images finish their layout.
const SETTLE_TIME_MS = 350;

async function saveScreenshot(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `screenshots/${String(page.viewportSize()?.width)}/${name}.png` });
}

/**
 * Saves `screenshots/<width>/<name>.png` and fails the test on a serious accessibility violation.
 * `ALL_VIEWPORTS=1` adds the smallest and the largest phone.
 */
export async function captureScreen(page: Page, name: string) {
  await saveScreenshot(page, name);
  if (process.env.ALL_VIEWPORTS === "1") {
    for (const viewport of OTHER_VIEWPORTS) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, name);
    }
    await page.setViewportSize(PHONE_VIEWPORT);
  }

  // These two rules concern a browser's Tab key: in scroll views, and in the screens that the navigator keeps mounted.
  const scanner = new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(["wcag2a", "wcag2aa"])
    .disableRules(["scrollable-region-focusable", "aria-hidden-focus"]);
  const { violations } = await scanner.analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })));
  expect.soft(seriousViolations, `Accessibility violations on ${name}`).toEqual([]);
}
