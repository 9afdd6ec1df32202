import type { Page } from "@playwright/test";

import { readInbox } from "@/dev/server/inbox";
import type { RequestableRole } from "@/domain/actions/signInActions";

import { expectText, tapButton } from "./interactions";

const ROLE_LABELS: Record<RequestableRole, string> = {
  member: "I’m here to date",
  venue: "I run a venue",
  coach: "I’m a coach",
};

/** Returns the code in the newest sign-in mail to `address`. */
export async function readSignInCode(address: string) {
  const mail = (await readInbox()).find(({ to, subject }) => to === address && subject === "Your Candlelit code");
  if (mail === undefined) {
    throw new Error(`The inbox has no sign-in code for address=${address}`);
  }
  return mail.text.slice(0, 6);
}

export async function checkOptions(page: Page, labels: string[]) {
  for (const label of labels) {
    await page.getByRole("checkbox", { name: label, exact: true }).click();
  }
}

/** Starts on Welcome. `email` must be lower case, and unique to the test because codes are rate-limited. */
export async function signInWithCode(page: Page, email: string) {
  await tapButton(page, "Continue with email");
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await tapButton(page, "Send my code");
  await expectText(page, "Enter your code");
  await page.getByRole("textbox", { name: "6-digit code" }).fill(await readSignInCode(email));
}

export async function enterBirthDate(page: Page, birthDate: string) {
  const [year = "", month = "", day = ""] = birthDate.split("-");
  await page.getByRole("textbox", { name: "Day" }).fill(day);
  await page.getByRole("textbox", { name: "Month" }).fill(month);
  await page.getByRole("textbox", { name: "Year" }).fill(year);
  await tapButton(page, "Continue");
}

export async function passAgeGate(page: Page, birthDate = "1996-05-17") {
  await enterBirthDate(page, birthDate);
  await tapButton(page, "Yes, that’s right");
}

export async function acceptTerms(page: Page, role: RequestableRole = "member") {
  await page.getByRole("radio", { name: ROLE_LABELS[role] }).click();
  await tapButton(page, "Agree and continue");
}

/**
 * Onboards a woman with no photo who seeks everyone aged 18 to 60, with the values, pace and tastes of `buildProfile`.
 * `city` is the exact name of the first search result.
 */
export async function completeOnboarding(page: Page, { firstName = "Maya", city = "Bristol" } = {}) {
  await page.getByRole("textbox", { name: "First name" }).fill(firstName);
  await tapButton(page, "Continue");
  await page.getByRole("radio", { name: "Woman", exact: true }).click();
  await tapButton(page, "Continue");
  await checkOptions(page, ["Women", "Men", "Non-binary people"]);
  await tapButton(page, "Continue");
  await page.getByRole("textbox", { name: "Youngest" }).fill("18");
  await page.getByRole("textbox", { name: "Oldest" }).fill("60");
  await tapButton(page, "Continue");
  await page.getByRole("textbox", { name: "City" }).fill(city);
  await page.getByRole("button", { name: city }).first().click();
  await tapButton(page, "Continue");
  await checkOptions(page, ["Honesty", "Curiosity", "Kindness", "Creativity", "Humour"]);
  await tapButton(page, "Continue");
  await page.getByRole("radio", { name: "Steady" }).click();
  await tapButton(page, "Continue");
  await checkOptions(page, ["Japanese", "Italian", "Live music", "Hiking"]);
  await tapButton(page, "Continue");
  await tapButton(page, "Finish");
}
