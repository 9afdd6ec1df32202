import { expect } from "@playwright/test";

import { captureScreen } from "../e2e/support/captureScreen";
import { test } from "../e2e/support/fixtures";
import { expectText, tapButton } from "../e2e/support/interactions";
import { addVisualRef } from "../e2e/support/matches";
import { createMember } from "../factories/accounts";
import { createVisualRef } from "../factories/matches";

test("Visual reference limit", async ({ server, openApp }) => {
  const userId = await createMember(server, { tier: "plus" });
  for (const portraitIndex of [1, 2, 3]) {
    await createVisualRef(server, userId, portraitIndex);
  }
  const page = await openApp(userId);
  await tapButton(page, "Settings");
  await tapButton(page, "Visual preferences");
  await expect(page.getByRole("img", { name: /^Reference photo/ })).toHaveCount(3);

  await tapButton(page, "Add a photo");

  await expectText(page, "Plus includes 3 reference photos.");
  await expect(createVisualRef(server, userId, 4)).rejects.toMatchObject({ reason: "quotaExceeded" });
  await captureScreen(page, "visual-preferences-limit");

  await tapButton(page, "Not now");
  await tapButton(page, "Delete photo 1");
  await captureScreen(page, "visual-preferences-delete");
  await tapButton(page, "Delete photo");
  await expectText(page, "2 of 3 used on Plus");
  await addVisualRef(page, 4);

  await expectText(page, "3 of 3 used on Plus");
  await expect(page.getByRole("img", { name: "Reference photo 3" })).toBeVisible();
  await captureScreen(page, "visual-preferences-photos");
});
