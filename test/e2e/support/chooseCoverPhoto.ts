import type { Page } from "@playwright/test";
import sharp from "sharp";

import { tapButton } from "./interactions";

const BAR_SVG = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 160 90" width="1280" height="720">
  <rect width="160" height="90" fill="#3A2418"/>
  <path d="M0 52h160" stroke="#1F4A43" stroke-width="16" stroke-dasharray="4 3 4 6"/>
  <path d="M0 42h160" stroke="#1F4A43" stroke-width="8" stroke-dasharray="0 1 2 5 2 7"/>
  <path d="M0 60h160v30H0Z" fill="#8A4A2B"/><path d="M0 60h160v4H0Z" fill="#B9683F"/>
  <path d="M30 0v16M80 0v16M130 0v16" stroke="#14100F"/>
  <path d="M30 20h.1M80 20h.1M130 20h.1" stroke="#FFD68F" stroke-width="26" stroke-linecap="round" opacity=".15"/>
  <path d="M30 20h.1M80 20h.1M130 20h.1" stroke="#FFD68F" stroke-width="11" stroke-linecap="round"/>
</svg>`;

/** Chooses a drawing of a bar as the cover of a venue form. */
export async function chooseCoverPhoto(page: Page) {
  const buffer = await sharp(Buffer.from(BAR_SVG)).jpeg().toBuffer();
  const [fileChooser] = await Promise.all([page.waitForEvent("filechooser"), tapButton(page, "Choose a photo")]);
  await fileChooser.setFiles({ name: "bar.jpg", mimeType: "image/jpeg", buffer });
  await page.getByRole("button", { name: "Remove photo" }).waitFor();
}
