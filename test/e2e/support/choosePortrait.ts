import type { Page } from "@playwright/test";

import { createPortrait } from "@/dev/seed/createPortrait";

import { tapButton } from "./interactions";

/** Taps the button that opens the photo picker, and chooses a drawn portrait in it. */
export async function choosePortrait(page: Page, buttonName: string, portraitIndex: number) {
  const fileChooserPromise = page.waitForEvent("filechooser");
  await tapButton(page, buttonName);
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name: "portrait.jpg",
    mimeType: "image/jpeg",
    buffer: await createPortrait(portraitIndex),
  });
}
