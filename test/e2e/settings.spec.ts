import { expect } from "@playwright/test";

import { createMember } from "../factories/accounts";
import { captureScreen } from "./support/captureScreen";
import { test } from "./support/fixtures";
import { tapButton } from "./support/interactions";

test("a member pauses introductions", async ({ server, openApp }) => {
  const page = await openApp(await createMember(server));
  await tapButton(page, "Settings");

  await page.getByRole("switch", { name: "Pause introductions" }).click();

  await expect(page.getByRole("switch", { name: "Pause introductions" })).toBeChecked();
  await captureScreen(page, "settings-member");
});
