import type { Page } from "@playwright/test";

import { createPortrait } from "@/dev/seed/createPortrait";

import { tapButton } from "./interactions";

/** Resolves with the status of the next `refreshMatches` call that the app makes. */
export async function waitForRefreshStatus(page: Page): Promise<string> {
  const response = await page.waitForResponse(
    (candidate) => candidate.request().postData()?.includes('"refreshMatches"') === true,
  );
  const { result } = (await response.json()) as { result: { status: string } };
  return result.status;
}

export async function addVisualRef(page: Page, portraitIndex: number) {
  const buffer = await createPortrait(portraitIndex);
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), tapButton(page, "Add a photo")]);
  await fileChooser.setFiles({ name: "reference.jpg", mimeType: "image/jpeg", buffer });
}
