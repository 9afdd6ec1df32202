import { randomInt } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { ARTICLE_CONTENT, COACH_DETAILS } from "../builders/partners";
import { createApplicant, createApprovedArticle, createReviewer } from "../factories/partners";
import { runAction } from "../support/runAction";
import { createMemberWithPhoto } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, restartApp, setOnline, tapButton } from "./support/interactions";
import { checkOptions } from "./support/registration";
import { approveOpenItem, openQueueItem, submitRejection } from "./support/reviewer";

const EARLIER_ARTICLES = [
  { topic: "relationships", title: "From second date to Sunday mornings" },
  { topic: "safety", title: "Getting home safely" },
  { topic: "confidence", title: "Nerves are just interest" },
  { topic: "firstDates", title: "The first ten minutes" },
] as const;

async function applyAsCoach(page: Page, headline: string) {
  await page.getByRole("textbox", { name: "Your name" }).fill(COACH_DETAILS.name);
  await page.getByRole("textbox", { name: "Headline" }).fill(headline);
  await captureScreen(page, "coach-application-name");
  await tapButton(page, "Continue");
  await checkOptions(page, ["First dates", "Conversation"]);
  await captureScreen(page, "coach-application-topics");
  await tapButton(page, "Continue");
  await page.getByRole("textbox", { name: "About you" }).fill(COACH_DETAILS.bio);
  await page.getByRole("textbox", { name: "Training and experience" }).fill(COACH_DETAILS.credentials);
  await captureScreen(page, "coach-application-background");
  await tapButton(page, "Continue");
  await captureScreen(page, "coach-application-preview");
  await tapButton(page, "Send application");
  await expectText(page, "Your profile is in review");
}

test("an article goes from draft to Community", async ({ server, openApp }) => {
  const uniqueNumber = randomInt(1000, 10_000);
  const headline = `Coach to ${uniqueNumber} nervous daters`;
  const title = `What ${uniqueNumber} silences taught me`;
  const coachId = await createApplicant(server, "coach");
  const coachPage = await openApp(coachId);
  const reviewerPage = await openApp(await createReviewer(server));
  const memberPage = await openApp(await createMemberWithPhoto(server, 1));
  const memberArticleCard = memberPage.getByRole("button", { name: title });

  await test.step("the coach applies and is approved", async () => {
    await applyAsCoach(coachPage, headline);
    await expectText(coachPage, "A blank page");
    await captureScreen(coachPage, "coach-articles-empty");
    await openTab(coachPage, "Profile");
    await expectText(coachPage, COACH_DETAILS.credentials);
    await captureScreen(coachPage, "coach-profile-pending");
    await openQueueItem(reviewerPage, "Coaches", headline);
    await expectText(reviewerPage, COACH_DETAILS.credentials);
    await captureScreen(reviewerPage, "reviewer-coach");
    await runAction(server, coachId, "submitCoachProfile", { ...COACH_DETAILS, headline, topics: ["confidence"] });
    await expectText(reviewerPage, "This was edited after you opened it.");
    await captureScreen(reviewerPage, "reviewer-revision-changed");
    await tapButton(reviewerPage, "Read the new version");
    await approveOpenItem(reviewerPage);
    await expectText(coachPage, "This is what members see.");
    await tapButton(coachPage, "Edit profile");
    await captureScreen(coachPage, "coach-profile-editor");
    await tapButton(coachPage, "Back");
    for (const content of EARLIER_ARTICLES) {
      server.clock.advanceTime({ milliseconds: 1 });
      await createApprovedArticle(server, coachId, content);
    }
  });

  await test.step("a draft survives a restart and is submitted", async () => {
    await openTab(coachPage, "Articles");
    await tapButton(coachPage, "Write an article");
    await captureScreen(coachPage, "coach-editor-empty");
    await coachPage.getByRole("textbox", { name: "Title" }).fill(title);
    await coachPage.getByRole("textbox", { name: "Article" }).fill(`${ARTICLE_CONTENT.body}\n\n`);
    await tapButton(coachPage, "Bold");
    await expect(coachPage.getByRole("textbox", { name: "Article" })).toBeFocused();
    await coachPage.keyboard.type("Enjoy it.");
    await restartApp(coachPage);
    await expectText(coachPage, "Draft");
    await captureScreen(coachPage, "coach-articles");
    await tapButton(coachPage, new RegExp(title));
    await expect(coachPage.getByRole("textbox", { name: "Article" })).toHaveValue(/\n\*\*Enjoy it\.\*\*$/);
    await captureScreen(coachPage, "coach-editor");
    await tapButton(coachPage, "Discard");
    await captureScreen(coachPage, "coach-editor-discard");
    await tapButton(coachPage, "Keep writing");
    await openTab(coachPage, "Preview");
    await coachPage.getByRole("radio", { name: "Conversation" }).click();
    await captureScreen(coachPage, "coach-editor-preview");
    await tapButton(coachPage, "Send for review");
    await expectText(coachPage, /^In review$/);
  });

  await test.step("members do not see it before approval", async () => {
    await openTab(memberPage, "Community");
    await expectText(memberPage, "The first ten minutes");
    await expect(memberArticleCard).toBeHidden();
  });

  await test.step("it is rejected, resubmitted and approved", async () => {
    await openQueueItem(reviewerPage, "Articles", title);
    await expectText(reviewerPage, "https://example.com/breathing");
    await captureScreen(reviewerPage, "reviewer-article");
    await tapButton(reviewerPage, "Reject");
    await reviewerPage.getByRole("textbox", { name: "Reason" }).fill("The last line seems unfinished.");
    await submitRejection(reviewerPage);
    await tapButton(coachPage, new RegExp(title));
    await expectText(coachPage, "The last line seems unfinished.");
    await captureScreen(coachPage, "coach-article-rejected");
    await tapButton(coachPage, "Edit and resend");
    await coachPage.getByRole("textbox", { name: "Article" }).fill(ARTICLE_CONTENT.body);
    await openTab(coachPage, "Preview");
    await tapButton(coachPage, "Send for review");
    await openQueueItem(reviewerPage, "Articles", title);
    await approveOpenItem(reviewerPage);
  });

  await test.step("a member reads it", async () => {
    await expect(memberArticleCard).toBeVisible();
    await captureScreen(memberPage, "community-articles");
    await memberArticleCard.click();
    await expect(memberPage.getByRole("heading", { name: "Three ways back in" })).toBeVisible();
    await captureScreen(memberPage, "community-article");
    await memberPage.getByRole("button", { name: headline }).scrollIntoViewIfNeeded();
    await captureScreen(memberPage, "community-article-end");
    await tapButton(memberPage, new RegExp(headline));
    await expectText(memberPage, "The first ten minutes");
    await captureScreen(memberPage, "community-coach");
    await tapButton(memberPage, "Back");
  });

  await test.step("the coach deletes it while the member has it open", async () => {
    await tapButton(coachPage, "Delete");
    await captureScreen(coachPage, "coach-article-delete");
    await tapButton(coachPage, "Delete article");
    await expectText(coachPage, "Article deleted.");
    await expectText(memberPage, "No longer here");
    await captureScreen(memberPage, "community-article-unlisted");
    await tapButton(memberPage, "Go back");
    await expectText(memberPage, "The first ten minutes");
    await expect(memberArticleCard).toBeHidden();
    await openTab(memberPage, "Coaches");
    await expectText(memberPage, headline);
    await setOnline(memberPage, false);
    await captureScreen(memberPage, "community-coaches-offline");
    await openTab(memberPage, "Venues");
    await captureScreen(memberPage, "community-loading");
    await expectText(memberPage, "Try again");
    await captureScreen(memberPage, "community-error");
  });

  await test.step("the other articles disappear with the coach's account", async () => {
    await runAction(server, coachId, "requestDeletion", {});
    const listedArticles = server.getCollection("articles").where("isListed", "==", true);
    expect((await listedArticles.where("coachId", "==", coachId).get()).size).toBe(0);
  });
});
