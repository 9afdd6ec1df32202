import { randomInt } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { getCityById } from "@/functions/src/profile/cities";

import { createVenue } from "../factories/accounts";
import { createAcceptedRequest } from "../factories/dates";
import { approveSubmission, createApplicant, createPendingVenue, createReviewer } from "../factories/partners";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import { getLondonTime, holdTable } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { chooseCoverPhoto } from "./support/chooseCoverPhoto";
import { test } from "./support/fixtures";
import { expectText, restartApp, tapButton } from "./support/interactions";
import { approveOpenItem, openQueueItem, submitRejection } from "./support/reviewer";
import { addTable, confirmBooking, publishSlots } from "./support/venue";

const YORK = { cityId: 2633352, lat: 53.96, lng: -1.08 };

async function fillInApplication(page: Page, venueName: string) {
  await page.getByRole("textbox", { name: "Venue name" }).fill(venueName);
  await page.getByRole("radio", { name: "Wine bar" }).click();
  await captureScreen(page, "venue-application-name");
  await tapButton(page, "Continue");

  await page.getByRole("textbox", { name: "City" }).fill("York");
  await page.getByRole("button", { name: /^York England/ }).click();
  await page.getByRole("textbox", { name: "Phone number" }).fill("01904");
  await tapButton(page, "Continue");
  await expectText(page, "Enter the street address.");
  await captureScreen(page, "venue-application-address-invalid");
  await page.getByRole("textbox", { name: "Street address" }).fill("4 Fossgate");
  await page.getByRole("textbox", { name: "Phone number" }).fill("+44 113 496 0456");
  await tapButton(page, "Continue");

  await page.getByRole("button", { name: "Map of your venue’s position" }).click({ position: { x: 210, y: 220 } });
  await captureScreen(page, "venue-application-position");
  await tapButton(page, "Continue");

  await page
    .getByRole("textbox", { name: "Description" })
    .fill("Twelve seats and a short list of Spanish wines. Quiet enough to talk.");
  await page.getByRole("radio", { name: "££", exact: true }).click();
  await captureScreen(page, "venue-application-description");
  await page.getByRole("radio", { name: "Spanish" }).click();
  await tapButton(page, "Continue");

  await chooseCoverPhoto(page);
  await captureScreen(page, "venue-application-cover");
  await tapButton(page, "Continue");
  await expectText(page, "Ready to send?");
}

test("a venue goes from application through rejection and approval to a booked table", async ({ server, openApp }) => {
  const venueName = `Cellar ${randomInt(1000, 10_000)}`;
  const ownerId = await createApplicant(server, "venue");
  const venuePage = await openApp(ownerId);
  const reviewerPage = await openApp(await createReviewer(server));

  await test.step("the owner applies, across a restart", async () => {
    await fillInApplication(venuePage, venueName);
    await restartApp(venuePage);
    await expectText(venuePage, venueName);
    await captureScreen(venuePage, "venue-application-preview");
    await tapButton(venuePage, "Send application");
    await tapButton(venuePage, /^Your listing is in review/);
    await expectText(venuePage, "Members can’t see it yet.");
    await captureScreen(venuePage, "listing-pending");
    await tapButton(venuePage, "Back");
  });

  await test.step("the owner publishes slots while the listing is pending", async () => {
    await tapButton(venuePage, /^Name your tables/);
    await addTable(venuePage, "Window");
    await tapButton(venuePage, "Back");
    await tapButton(venuePage, /^Publish your slots/);
    await publishSlots(venuePage, ["19:00"]);
  });

  await test.step("the reviewer rejects it", async () => {
    await captureScreen(reviewerPage, "reviewer-venue-queue");
    await openQueueItem(reviewerPage, "Venues", venueName);
    await expectText(reviewerPage, "4 Fossgate");
    await captureScreen(reviewerPage, "reviewer-venue");
    await reviewerPage.getByRole("button", { name: `Suspend ${venueName}` }).scrollIntoViewIfNeeded();
    await captureScreen(reviewerPage, "reviewer-venue-position");
    await tapButton(reviewerPage, "Reject");
    await reviewerPage.getByRole("checkbox", { name: "Pin or address" }).click();
    await captureScreen(reviewerPage, "reviewer-reject");
    await submitRejection(reviewerPage);
  });

  await test.step("the owner corrects it and the reviewer approves", async () => {
    await restartApp(venuePage);
    await tapButton(venuePage, /^Your listing needs changes/);
    await expectText(venuePage, "The pin doesn’t match the address.");
    await captureScreen(venuePage, "listing-rejected");
    await tapButton(venuePage, "Edit and resend");
    await captureScreen(venuePage, "listing-editor");
    await venuePage.getByRole("textbox", { name: "Street address" }).fill("14 Fossgate");
    await tapButton(venuePage, "Send for review");
    await openQueueItem(reviewerPage, "Venues", venueName);
    await expectText(reviewerPage, "14 Fossgate");
    await approveOpenItem(reviewerPage);
    await expectText(venuePage, "This is what members see.");
    await captureScreen(venuePage, "listing-approved");
    await tapButton(venuePage, "Back");
  });

  await test.step("a member books a table", async () => {
    const distantVenue = await createVenue(server);
    const yorkServer = { ...server, city: await getCityById(YORK.cityId) };
    const request = await createAcceptedRequest(yorkServer, {
      venue: distantVenue,
      startAt: getLondonTime(2, "19:00"),
    });
    const memberPage = await openApp(request.recipientId);
    await tapButton(memberPage, /^Next step: /);
    await holdTable(memberPage, venueName, "19:00");
    await confirmBooking(venuePage);
    await expectText(memberPage, /^Confirmed$/);
  });

  // A real city is shared with later runs, whose venue picker must not fill up.
  await runAction(server, ownerId, "requestDeletion", {});
});

test("an edit of a listing is not live until it is approved", async ({ server, openApp }) => {
  const venueName = `Vine ${randomInt(1000, 10_000)}`;
  const venue = await createPendingVenue(server, YORK);
  await approveSubmission(server, venue.id);
  const venuePage = await openApp(venue.ownerId);
  const reviewerPage = await openApp(await createReviewer(server));

  await tapButton(venuePage, "Settings");
  await tapButton(venuePage, /^Listing/);
  await tapButton(venuePage, "Edit listing");
  await chooseCoverPhoto(venuePage);
  await venuePage.getByRole("textbox", { name: "Venue name" }).fill(venueName);
  await tapButton(venuePage, "Send for review");
  await expectText(venuePage, "Members still see the approved version.");
  await captureScreen(venuePage, "listing-edit-pending");
  await tapButton(venuePage, "Discard this edit");
  await captureScreen(venuePage, "listing-discard-edit");
  await tapButton(venuePage, "Keep it");
  expect(await getDocument(server, "venues", venue.id)).toMatchObject({ name: "Little Vine", coverPhotoId: null });

  await openQueueItem(reviewerPage, "Venues", venueName);
  await expectText(reviewerPage, "What changed");
  await captureScreen(reviewerPage, "reviewer-venue-edit");
  await approveOpenItem(reviewerPage);

  expect(await getDocument(server, "venues", venue.id)).toMatchObject({ name: venueName });
});
