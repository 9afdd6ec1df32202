import { expect } from "@playwright/test";

import { runAction } from "../support/runAction";
import { openDatesItem } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { createOpenChat } from "./support/chat";
import {
  createPairWithPhotos,
  openFeedbackForm,
  selectPositiveAnswers,
  sendAndConfirmFeedback,
} from "./support/feedback";
import { test } from "./support/fixtures";
import { expectText, restartApp, setOnline, tapButton } from "./support/interactions";
import { createDateInProgress } from "./support/orders";

test("a member gives feedback, sees the original photo and edits preference memory", async ({ server, openApp }) => {
  const { senderId } = await createDateInProgress(server, await createPairWithPhotos(server));
  const page = await openApp(senderId);

  await test.step("fill in the form", async () => {
    await openFeedbackForm(page, "Theo");
    await expectText(page, "Did you meet?");
    await captureScreen(page, "feedback-empty");
    await page.getByRole("radio", { name: "We met" }).click();
    await tapButton(page, "Send feedback");
    await expectText(page, "Light one to five candles.");
    await captureScreen(page, "feedback-invalid");
    await selectPositiveAnswers(page);
    await page.getByRole("textbox").fill("We laughed all night about travel disasters, but the end felt rushed.");
    await captureScreen(page, "feedback-filled");
    await tapButton(page, "Send feedback");
    await captureScreen(page, "feedback-confirm");
  });

  await test.step("reveal the photo after a failed request and a reconnect", async () => {
    await page.route(/getPhoto/, (route) => route.abort());
    await tapButton(page, "Yes, send it");
    await expectText(page, "Still softened");
    await captureScreen(page, "reveal-failed");
    await page.unrouteAll();
    await setOnline(page, false);
    await expectText(page, "Worth the wait");
    await captureScreen(page, "reveal-offline");
    await setOnline(page, true);
    await expectText(page, "Here’s Theo");
    await captureScreen(page, "reveal-clear");
  });

  await test.step("remove remembered traits", async () => {
    await tapButton(page, "Back");
    await tapButton(page, "Your feedback");
    await expectText(page, "Really good · 4 of 5");
    await captureScreen(page, "feedback-saved");
    await tapButton(page, "What your companion remembers");
    await expectText(page, "Moves quickly");
    await captureScreen(page, "memory-list");
    await tapButton(page, "Forget Moves quickly");
    await expect(page.getByText("Less of a fit")).toBeHidden();
    await tapButton(page, "Forget everything");
    await captureScreen(page, "memory-forget-all");
    await tapButton(page, "Yes, forget it all");
    await expectText(page, "A blank page");
    await captureScreen(page, "memory-empty");
  });
});

test("a member answers that they did not meet, which closes the chat", async ({ server, openApp }) => {
  const { senderId } = await createOpenChat(server, await createPairWithPhotos(server));
  const page = await openApp(senderId);
  await tapButton(page, /^Next step: How was it with Theo/);

  await page.getByRole("radio", { name: "We didn’t meet" }).click();
  await captureScreen(page, "feedback-not-met");
  await sendAndConfirmFeedback(page);

  await expectText(page, "Your chat is closed");
  await captureScreen(page, "feedback-not-met-saved");
});

test("the reveal of a member with no photo ends when that member blocks", async ({ server, openApp }) => {
  const { senderId, recipientId } = await createOpenChat(server);
  const page = await openApp(senderId);
  await openDatesItem(page, "Past", "Theo at ");
  await tapButton(page, /^Their photo/);
  await expectText(page, "Theo hasn’t added a photo");
  await captureScreen(page, "reveal-no-photo");

  await runAction(server, recipientId, "blockUser", { userId: senderId });
  await restartApp(page);
  await openDatesItem(page, "Past", "Theo at ");
  await tapButton(page, /^Their photo/);

  await expectText(page, "No photo to show");
  await captureScreen(page, "reveal-denied");
});
