import { randomInt } from "node:crypto";

import { expect } from "@playwright/test";

import { revokeReviewerRole } from "@/functions/src/review/reviewerRole";

import { createCompletedDate } from "../factories/dates";
import { createMessage } from "../factories/messages";
import { createReviewer } from "../factories/partners";
import { addProfilePhoto } from "../factories/photos";
import { runAction } from "../support/runAction";
import type { TestServer } from "../support/TestServer";
import { createMemberWithPhoto, getLondonTime } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, tapButton } from "./support/interactions";
import { openQueueItem } from "./support/reviewer";

const REPORTED_TEXT = "You owe me a second date. I know where you work.";

/** The list of suspensions is shared by all tests, and a first name can hold only letters. */
function createUniqueFirstName() {
  const createSyllable = () => "dklmnrstv".charAt(randomInt(9)) + "aeiou".charAt(randomInt(5));
  return `A${createSyllable()}${createSyllable()}${createSyllable()}`;
}

/** Maya reports a man after their date, and he then unsends the message. Returns his user id. */
async function createReportedMember(server: TestServer, firstName: string, details: string) {
  const userId = await createMemberWithPhoto(server, 0, { firstName, gender: "man" });
  await addProfilePhoto(server, userId, 30);
  const startAt = getLondonTime(-3, "19:00");
  const { senderId, conversationId } = await createCompletedDate(server, { recipientId: userId, startAt });

  await createMessage(server, conversationId, senderId, "Thanks for tonight. I don’t think we’re a match.");
  server.clock.advanceTime({ minutes: 4 });
  const messageId = await createMessage(server, conversationId, userId, REPORTED_TEXT);
  server.clock.advanceTime({ minutes: 9 });
  await runAction(server, senderId, "reportUser", { userId, reason: "harassment", details });
  await server.getCollection("messages").doc(messageId).update({ body: "", unsent: true });
  return userId;
}

test("a report ends in a suspension, which stops a signed-in session until it is lifted", async ({
  server,
  openApp,
}) => {
  const firstName = createUniqueFirstName();
  const details = `He turned nasty when I said no. Police reference ${randomInt(100_000, 1_000_000)}.`;
  const memberPage = await openApp(await createReportedMember(server, firstName, details));
  const reviewerPage = await openApp(await createReviewer(server));
  await openTab(memberPage, "Community");

  await openTab(reviewerPage, "Reports");
  await captureScreen(reviewerPage, "reviewer-report-queue");
  await openQueueItem(reviewerPage, "Reports", details);
  await expectText(reviewerPage, REPORTED_TEXT);
  await captureScreen(reviewerPage, "reviewer-report");
  await reviewerPage.getByText("Late cancellations").scrollIntoViewIfNeeded();
  await captureScreen(reviewerPage, "reviewer-report-profile");
  await tapButton(reviewerPage, "Dismiss");
  await captureScreen(reviewerPage, "reviewer-report-dismiss");
  await tapButton(reviewerPage, "Not now");
  await tapButton(reviewerPage, "Suspend");
  await reviewerPage.getByRole("checkbox", { name: "Harassment" }).click();
  await captureScreen(reviewerPage, "reviewer-suspend");
  await tapButton(reviewerPage, "Suspend account");

  await expectText(memberPage, "Your account is suspended");
  await captureScreen(memberPage, "account-suspended");

  await tapButton(reviewerPage, "Suspended accounts");
  await expectText(reviewerPage, "Lift suspension");
  await captureScreen(reviewerPage, "reviewer-suspended-accounts");
  await tapButton(reviewerPage, `Lift suspension of ${firstName}`);
  await captureScreen(reviewerPage, "reviewer-lift-suspension");
  await tapButton(reviewerPage, "Yes, lift it");

  await expect(memberPage.getByRole("tab", { name: "Today" })).toBeVisible();
});

test("revoking the reviewer role closes a console that is signed in", async ({ server, openApp }) => {
  const reviewerId = await createReviewer(server);
  const page = await openApp(reviewerId);
  await openTab(page, "Coaches");
  await openTab(page, "Rejected");
  await expect(page.getByRole("progressbar")).toBeHidden();
  await captureScreen(page, "reviewer-queue-empty");

  await revokeReviewerRole(server, `${reviewerId}@example.com`);

  await expect(page.getByRole("textbox", { name: "First name" })).toBeVisible();
});
