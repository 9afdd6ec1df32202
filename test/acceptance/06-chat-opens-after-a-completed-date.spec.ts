import { expect } from "@playwright/test";

import { openDatesItem } from "../e2e/support/booking";
import {
  createPairWithPhotos,
  openFeedbackForm,
  selectPositiveAnswers,
  sendAndConfirmFeedback,
} from "../e2e/support/feedback";
import { test } from "../e2e/support/fixtures";
import { tapButton } from "../e2e/support/interactions";
import { createDateInProgress } from "../e2e/support/orders";

test("Chat opens after a completed date", async ({ server, openApp }) => {
  const { senderId, recipientId } = await createDateInProgress(server, await createPairWithPhotos(server));
  const [mayaPage, theoPage] = await Promise.all([openApp(senderId), openApp(recipientId)]);
  await openFeedbackForm(mayaPage, "Theo");

  await selectPositiveAnswers(mayaPage);
  await sendAndConfirmFeedback(mayaPage);

  // The reveal gives the image this name only after the original has loaded.
  await expect(mayaPage.getByRole("img", { name: "Theo’s photo" })).toBeVisible();
  await tapButton(mayaPage, "Message Theo");
  await expect(mayaPage.getByRole("textbox", { name: "Message Theo" })).toBeEditable();

  await openDatesItem(theoPage, "Past", "Maya at ");
  await tapButton(theoPage, /^Their photo/);
  await expect(theoPage.getByRole("img", { name: "Maya’s photo" })).toBeVisible();
  await tapButton(theoPage, "Go to chats");
  await tapButton(theoPage, /^Maya[,.]/);
  await expect(theoPage.getByRole("textbox", { name: "Message Maya" })).toBeEditable();
});
