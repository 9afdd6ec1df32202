import { expect, type Page } from "@playwright/test";

import { sendCompanionMessage } from "../factories/companion";
import { createConfirmedDate } from "../factories/dates";
import { createMemberWithPhoto, getLondonTime, openDatesItem } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { createPairWithPhotos } from "./support/feedback";
import { test } from "./support/fixtures";
import { expectText, openTab, setOnline, tapButton } from "./support/interactions";
import { interceptAction, rejectAction } from "./support/interceptAction";

function getComposer(page: Page) {
  return page.getByRole("textbox", { name: "Tell me anything" });
}

test("a member talks to the companion, retries a failure and clears the chat", async ({ server, openApp }) => {
  const page = await openApp(await createMemberWithPhoto(server, 1));
  await openTab(page, "Companion");
  await expectText(page, "Hello, Maya.");
  await captureScreen(page, "companion-empty");

  await test.step("retry a failed message", async () => {
    await getComposer(page).fill("Nervous. What if we run out of things to say?");
    const route = await interceptAction(page, "sendCompanionMessage", () => tapButton(page, "Send"));
    await captureScreen(page, "companion-thinking");
    await rejectAction(route, "modelUnavailable");
    await expectText(page, "The companion is unavailable, try again");
    await captureScreen(page, "companion-unavailable");
    await tapButton(page, "Send");
    await expectText(page, "A pause is allowed.");
    await captureScreen(page, "companion-chat");
  });

  await test.step("open the report form for a reply", async () => {
    await tapButton(page, /^Companion: A pause is allowed/);
    await captureScreen(page, "companion-reply-options");
    await tapButton(page, /^Report this reply/);
    await tapButton(page, "Back");
  });

  await test.step("get emergency help", async () => {
    await getComposer(page).fill("I don’t feel safe");
    await tapButton(page, "Send");
    await expectText(page, "Your safety comes first.");
    await expect(page.getByRole("button", { name: "Call 999", exact: true })).toBeVisible();
    await captureScreen(page, "companion-emergency");
  });

  await test.step("clear the chat", async () => {
    await tapButton(page, "Companion options");
    await captureScreen(page, "companion-options");
    await tapButton(page, "Clear the chat");
    await captureScreen(page, "companion-clear");
    await tapButton(page, "Yes, clear it");
    await expect(page.getByText("Clear the chat?")).toBeHidden();
    await expect(page.getByText("A pause is allowed.")).toBeHidden();
  });

  await setOnline(page, false);
  await expectText(page, "You’re offline. Reconnect to keep talking.");
  await captureScreen(page, "companion-offline");
});

test("a long companion history opens on its newest page and loads the earlier one", async ({ server, openApp }) => {
  const userId = await createMemberWithPhoto(server, 1);
  for (let messageIndex = 0; messageIndex < 17; messageIndex++) {
    await sendCompanionMessage(server, userId, `Message ${messageIndex}`);
  }
  const page = await openApp(userId);

  await openTab(page, "Companion");

  await expect(page.getByText("Message 16")).toBeInViewport();
  await expect(page.getByText("Message 0")).toHaveCount(0);
  await page.getByText("Message 16").hover();
  await expect(async () => {
    await page.mouse.wheel(0, -600);
    expect(await page.getByText("Message 0").count()).toBe(1);
  }).toPass({ intervals: [200], timeout: 30_000 });
});

test("a member drafts openers and calms their nerves before a date", async ({ server, openApp }) => {
  const members = await createPairWithPhotos(server);
  const { senderId } = await createConfirmedDate(server, { ...members, startAt: getLondonTime(1, "19:30") });
  const page = await openApp(senderId);
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await openDatesItem(page, "Upcoming", "Theo at ");

  await test.step("draft openers", async () => {
    await tapButton(page, /^Draft openers/);
    await expectText(page, "3 of 3 assists left today");
    await captureScreen(page, "openers-empty");
    const route = await interceptAction(page, "draftOpeners", () => tapButton(page, "Draft openers"));
    await captureScreen(page, "openers-drafting");
    await route.continue();
    await expectText(page, "Opener 3");
    await expectText(page, "2 of 3 assists left today");
    await captureScreen(page, "openers-drafted");
  });

  await test.step("regenerate after a failure", async () => {
    const route = await interceptAction(page, "draftOpeners", () => tapButton(page, "Draft three new ones"));
    await rejectAction(route, "modelUnavailable");
    await expectText(page, "The companion is unavailable, try again");
    await captureScreen(page, "openers-unavailable");
    await tapButton(page, "Draft three new ones");
    await expectText(page, "What’s the last gig that really surprised you?");
    await expectText(page, "1 of 3 assists left today");
    await tapButton(page, "Back");
  });

  await test.step("talk about the date", async () => {
    await tapButton(page, /^Calm my nerves/);
    await tapButton(page, "What if we run out of things to say?");
    await expectText(page, "You both love hiking, so ask Theo");
    await captureScreen(page, "companion-date");
    await tapButton(page, "Back");
  });

  await test.step("copy a stored opener", async () => {
    await tapButton(page, /^Draft openers/);
    await tapButton(page, "Copy opener 1");
    await expectText(page, "Copied");
    expect(await page.evaluate("navigator.clipboard.readText()")).toContain("last gig");
  });
});
