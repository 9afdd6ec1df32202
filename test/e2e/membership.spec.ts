import { expect } from "@playwright/test";

import { createMember } from "../factories/accounts";
import { createVisualRef } from "../factories/matches";
import { getDocument } from "../support/documents";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, tapButton } from "./support/interactions";

const MEMBER_ACTION_URL = "**/handleMemberAction";
const CORS_HEADERS = { "Access-Control-Allow-Origin": "*" };

test("a member buys Plus, then restores an interrupted purchase of Pro", async ({ server, openApp }) => {
  const userId = await createMember(server);
  await createMember(server, { firstName: "Theo" });
  const page = await openApp(userId);
  await tapButton(page, "Settings");
  await tapButton(page, /^Membership/);
  await expectText(page, "£19.99 a month");
  await captureScreen(page, "membership-free");

  await page.getByRole("tab", { name: "Yearly" }).click();
  await page.getByRole("button", { name: "Terms", exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, "membership-yearly");
  await tapButton(page, /^Get Plus/);
  await expectText(page, "Welcome to Plus");
  await captureScreen(page, "membership-purchased");
  expect(await getDocument(server, "plans", userId)).toMatchObject({ tier: "plus", period: "year" });

  await tapButton(page, "Done");
  await page.getByRole("radio", { name: /^Pro/ }).click();
  const error = { status: "FAILED_PRECONDITION", message: "Injected fault", details: { reason: "receiptUnverified" } };
  await page.route(MEMBER_ACTION_URL, (route) =>
    route.fulfill({ status: 400, headers: CORS_HEADERS, json: { error } }),
  );
  await tapButton(page, /^Get Pro/);
  await expectText(page, /no need to pay again/);
  await captureScreen(page, "membership-failed");
  await page.unroute(MEMBER_ACTION_URL);
  await tapButton(page, "Restore");

  await expectText(page, "Pro restored.");
  await page.getByText("Your plan", { exact: true }).scrollIntoViewIfNeeded();
  await captureScreen(page, "membership-pro");
});

test("a plan expires and the references over the limit are kept", async ({ server, openApp }) => {
  const userId = await createMember(server, { tier: "plus" });
  const page = await openApp(userId);
  await expectText(page, "Nobody new just yet");
  await tapButton(page, "Settings");
  await tapButton(page, "Visual preferences");
  await expectText(page, "A style you’re drawn to");
  await captureScreen(page, "visual-preferences-empty");
  await createVisualRef(server, userId, 1);
  await createVisualRef(server, userId, 2);

  await server.getCollection("plans").doc(userId).update({ expiresAt: server.clock.getCurrentTimeMs() });

  await expectText(page, "Not in use");
  await expect(page.getByRole("img", { name: "Reference photo 2" })).toBeVisible();
  await captureScreen(page, "visual-preferences-downgraded");

  const result = { isAvailable: false };
  await page.route(MEMBER_ACTION_URL, (route) => route.fulfill({ headers: CORS_HEADERS, json: { result } }));
  await tapButton(page, "Back");
  await tapButton(page, /^Membership/);
  await expectText(page, /^Plus ended on/);
  await expectText(page, "Not on sale right now");
  await captureScreen(page, "membership-expired-unavailable");
});
