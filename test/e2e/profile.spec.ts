import { expect, type Page } from "@playwright/test";

import { buildProfileInput } from "../builders/registration";
import { createMember } from "../factories/accounts";
import { addProfilePhoto } from "../factories/photos";
import { getDocument } from "../support/documents";
import { runAction } from "../support/runAction";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { expectText, openTab, tapButton } from "./support/interactions";

async function expectOriginalPhoto(page: Page, label: string) {
  await expect(page.getByLabel(label, { exact: true }).locator('img[src^="blob:"]')).toBeVisible();
}

test("a member edits the profile and previews the result", async ({ server, openApp }) => {
  const userId = await createMember(server);
  const oldFirstId = await addProfilePhoto(server, userId, 3);
  const newFirstId = await addProfilePhoto(server, userId, 1);
  const page = await openApp(userId);
  await tapButton(page, "Settings");
  await tapButton(page, "Edit profile");
  await expectOriginalPhoto(page, "Change photo 2");
  await captureScreen(page, "profile-edit");

  await tapButton(page, "Change photo 2");
  await captureScreen(page, "profile-photo-options");
  await tapButton(page, "Make it my first photo");
  await tapButton(page, /^First name/);
  await page.getByRole("textbox", { name: "First name" }).fill("@maya_rose");
  await expectText(page, "No links, handles or numbers.");
  await captureScreen(page, "profile-edit-name-invalid");
  await page.getByRole("textbox", { name: "First name" }).fill("Maya-Rose");
  await tapButton(page, "Save");
  await expectText(page, "Maya-Rose");
  await captureScreen(page, "profile-edit-saved");
  await tapButton(page, "See how others see you");

  await expectText(page, /^Maya-Rose, \d+/);
  await captureScreen(page, "profile-preview-softened");
  await openTab(page, "After you meet");
  await expectOriginalPhoto(page, "Photo 1 of 2");
  await captureScreen(page, "profile-preview-original");
  const { photos } = await getDocument(server, "profileSummaries", userId);
  expect(photos.map(({ id }) => id)).toEqual([newFirstId, oldFirstId]);
});

test("an open profile follows the other member's changes", async ({ server, openApp }) => {
  const otherUserId = await createMember(server, {
    firstName: "Theo",
    values: ["honesty", "family", "curiosity", "nature", "loyalty"],
    tastes: ["japanese", "thai", "cinema", "liveMusic"],
  });
  const photoId = await addProfilePhoto(server, otherUserId, 0);
  const page = await openApp(await createMember(server));
  await tapButton(page, /See profile/);
  await expectText(page, "Values · 2 in common");
  await captureScreen(page, "profile-member");

  await runAction(server, otherUserId, "removeProfilePhoto", { photoId });
  await runAction(
    server,
    otherUserId,
    "updateProfile",
    buildProfileInput({ firstName: "Theodore-Maximilian Bartholome" }),
  );
  await expectText(page, /^Theodore-Maximilian Bartholome, \d+/);
  await captureScreen(page, "profile-member-no-photo");
  await server.getCollection("profileSummaries").doc(otherUserId).delete();

  await expectText(page, "This profile isn’t available");
  await captureScreen(page, "profile-member-unavailable");
});
