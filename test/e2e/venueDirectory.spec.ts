import { expect } from "@playwright/test";

import type { Venue } from "@/domain/models/venue";

import { createVenue } from "../factories/accounts";
import { createMenuItem } from "../factories/orders";
import { createMemberWithPhoto } from "./support/booking";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, tapButton } from "./support/interactions";

const OTHER_VENUES: Partial<Venue>[] = [
  { name: "Fern & Flour", type: "cafe", cuisine: "plantBased", priceBand: 1, address: "4 Cotham Hill" },
  { name: "Osteria Lume", type: "restaurant", cuisine: "italian", priceBand: 3, address: "27 King Street" },
  { name: "The Blue Heron", type: "pub", cuisine: "british", priceBand: 2, address: "9 Welsh Back" },
  { name: "Cellar Nine", reviewStatus: "pending", isListed: false },
];

test("the venue directory is empty in a city with no venues", async ({ server, openApp }) => {
  const page = await openApp(await createMemberWithPhoto(server, 0));

  await openTab(page, "Community");
  await openTab(page, "Venues");

  await expectText(page, "No venues near you yet");
  await captureScreen(page, "venue-directory-no-venues");
});

test("a member filters the venue directory and reads a venue's menu", async ({ server, openApp }) => {
  const venue = await createVenue(server);
  await createMenuItem(server, venue);
  await Promise.all(OTHER_VENUES.map((overrides) => createVenue(server, overrides)));
  const page = await openApp(await createMemberWithPhoto(server, 0));
  const venueCards = page.getByRole("button", { name: "£" });

  await openTab(page, "Community");
  await openTab(page, "Venues");
  await expectText(page, "Osteria Lume");
  await expect(page.getByText("Cellar Nine")).toHaveCount(0);
  await captureScreen(page, "venue-directory");

  // Each combination of filters needs a composite index, which the index check finds only if its query has run.
  await page.getByRole("radio", { name: "Café" }).click();
  await expect(venueCards).toHaveText([/Fern & Flour/]);
  await tapButton(page, "Price: Any price");
  await captureScreen(page, "venue-directory-price");
  await page.getByRole("radio", { name: "Mid-range" }).click();
  await expectText(page, "Nowhere like that");
  await captureScreen(page, "venue-directory-empty");
  await page.getByRole("radio", { name: "All" }).click();
  await expect(venueCards).toHaveText([/Marlowe’s/, /The Blue Heron/]);

  await tapButton(page, /Marlowe’s/);
  await expectText(page, "House red");
  await captureScreen(page, "venue-detail");
});
