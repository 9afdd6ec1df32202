import { randomInt, randomUUID } from "node:crypto";

import { expect, type Page } from "@playwright/test";

import { NEW_USER_FIELDS } from "../builders/registration";
import { createUser } from "../factories/accounts";
import { getDocument } from "../support/documents";
import { captureScreen } from "./support/captureScreen";
import { choosePortrait } from "./support/choosePortrait";
import { test } from "./support/fixtures";
import { expectText, restartApp, tapButton } from "./support/interactions";
import {
  acceptTerms,
  checkOptions,
  completeOnboarding,
  enterBirthDate,
  passAgeGate,
  readSignInCode,
  signInWithCode,
} from "./support/registration";

async function captureAndContinue(page: Page, name: string) {
  await captureScreen(page, name);
  await tapButton(page, "Continue");
}

test("a new user goes from Welcome through the emailed code and onboarding to Today", async ({ openApp }) => {
  const page = await openApp();

  await signInWithCode(page, `${randomUUID()}@example.com`);
  await passAgeGate(page);
  await acceptTerms(page);
  await completeOnboarding(page, { city: "Reykjavík" });

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
});

test("a wrong code is refused and the right one signs in", async ({ openApp }) => {
  const email = `maya.${randomInt(10 ** 9)}@example.com`;
  const page = await openApp();
  await expectText(page, "Meet first. Message after.");
  await captureScreen(page, "auth-welcome");
  await tapButton(page, "Privacy");
  await captureScreen(page, "auth-privacy-notice");
  await tapButton(page, "Back");
  await tapButton(page, "Continue with phone");
  await captureScreen(page, "auth-phone");
  await tapButton(page, "Back");
  await tapButton(page, "Continue with email");
  await page.getByRole("textbox", { name: "Email address" }).fill(email);
  await captureScreen(page, "auth-email");
  await tapButton(page, "Send my code");
  const codeField = page.getByRole("textbox", { name: "6-digit code" });
  await codeField.fill("481");
  await captureScreen(page, "auth-code");
  const code = await readSignInCode(email);

  await codeField.fill(code === "000000" ? "111111" : "000000");
  await expectText(page, "That code isn’t right. 4 tries left.");
  await captureScreen(page, "auth-code-incorrect");
  await codeField.fill(`${code.slice(0, 3)} ${code.slice(3)}`);

  await expectText(page, "When were you born?");
  await captureScreen(page, "auth-birth-date");
});

test("an under-18 answer blocks the account, also after a restart", async ({ server, openApp }) => {
  const page = await openApp(await createUser(server, NEW_USER_FIELDS));

  await enterBirthDate(page, `${new Date().getFullYear() - 15}-03-02`);
  await captureScreen(page, "auth-birth-date-confirmation");
  await tapButton(page, "Yes, that’s right");
  await expectText(page, "Candlelit is for adults");
  await restartApp(page);

  await expectText(page, "Candlelit is for adults");
  await captureScreen(page, "auth-underage");
});

test("onboarding resumes after a restart and stores every answer", async ({ server, openApp }) => {
  const userId = await createUser(server, { ...NEW_USER_FIELDS, birthDate: "1996-05-17" });
  const page = await openApp(userId);
  await page.getByRole("radio", { name: "I run a venue" }).click();
  await captureScreen(page, "auth-consent-venue");
  await page.getByRole("radio", { name: "I’m here to date" }).click();
  await captureScreen(page, "auth-consent");
  await tapButton(page, "Agree and continue");

  await page.getByRole("textbox", { name: "First name" }).fill("Anne-Marie");
  await captureAndContinue(page, "onboarding-name");
  await page.getByRole("radio", { name: "Woman", exact: true }).click();
  await captureAndContinue(page, "onboarding-gender");
  await checkOptions(page, ["Men", "Non-binary people"]);
  await captureAndContinue(page, "onboarding-seeking");
  await page.getByRole("textbox", { name: "Youngest" }).fill("27");
  await page.getByRole("textbox", { name: "Oldest" }).fill("38");
  await captureAndContinue(page, "onboarding-age-range");
  await page.getByRole("textbox", { name: "City" }).fill("Springfield");
  await expectText(page, "Oregon, United States");
  await captureScreen(page, "onboarding-city-search");
  await tapButton(page, /Oregon, United States/);
  await captureAndContinue(page, "onboarding-city");
  await checkOptions(page, ["Honesty", "Curiosity", "Kindness", "Creativity"]);

  await restartApp(page);
  await expectText(page, "4 of 5 chosen");
  await captureScreen(page, "onboarding-values");
  await checkOptions(page, ["Nature"]);
  await tapButton(page, "Continue");
  await page.getByRole("radio", { name: "Steady" }).click();
  await captureAndContinue(page, "onboarding-pace");
  await checkOptions(page, ["Japanese", "Seafood", "Live music"]);
  await captureAndContinue(page, "onboarding-tastes");
  await expectText(page, "Softened until you meet");
  await captureScreen(page, "onboarding-photos-empty");
  await choosePortrait(page, "Add photo 1", 1);
  await expect(page.getByRole("button", { name: "Change photo 1" }).locator('img[src^="blob:"]')).toBeVisible();
  await captureScreen(page, "onboarding-photos");
  await tapButton(page, "Finish");

  await expect(page.getByRole("heading", { name: "Today" })).toBeVisible();
  expect(await getDocument(server, "profiles", userId)).toMatchObject({
    firstName: "Anne-Marie",
    gender: "woman",
    seeking: ["man", "nonBinary"],
    ageMin: 27,
    ageMax: 38,
    city: "Springfield",
    timeZone: "America/Los_Angeles",
    values: ["honesty", "curiosity", "kindness", "creativity", "nature"],
    pace: "steady",
    tastes: ["japanese", "seafood", "liveMusic"],
  });
  expect((await getDocument(server, "profileSummaries", userId)).photos).toHaveLength(1);
});
