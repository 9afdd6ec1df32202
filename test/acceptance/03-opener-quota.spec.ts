import { expect } from "@playwright/test";

import { getNextLocalMidnight, HOUR_MS } from "@/domain/time";

import { openDatesItem } from "../e2e/support/booking";
import { captureScreen } from "../e2e/support/captureScreen";
import { createPairWithPhotos } from "../e2e/support/feedback";
import { test } from "../e2e/support/fixtures";
import { expectText, tapButton } from "../e2e/support/interactions";
import { draftOpeners } from "../factories/companion";
import { createConfirmedDate } from "../factories/dates";
import { createFakeLanguageModel } from "../fakes/createFakeLanguageModel";

test("Opener quota", async ({ server, openApp }) => {
  const { senderId, dateId } = await createConfirmedDate(server, await createPairWithPhotos(server));
  const { timeZone } = server.city;
  // The extra hour keeps the counter from resetting during a run at midnight.
  const resetsAt = getNextLocalMidnight(Date.now() + HOUR_MS, timeZone);
  await server
    .getCollection("usage")
    .doc(senderId)
    .update({ openers: { count: 3, resetsAt, timeZone } });
  const page = await openApp(senderId);
  const requestBodies: string[] = [];
  page.on("request", (request) => requestBodies.push(request.postData() ?? ""));
  await openDatesItem(page, "Upcoming", "Theo at ");
  await tapButton(page, /^Draft openers/);
  await expectText(page, "0 of 3 assists left today");

  await tapButton(page, "Draft openers");

  await expect(page.getByRole("button", { name: "See Plus" })).toBeVisible();
  await captureScreen(page, "openers-limit");
  expect(requestBodies.join()).not.toContain("draftOpeners");

  await test.step("the server also refuses, before any model call", async () => {
    const languageModel = createFakeLanguageModel();
    const result = draftOpeners({ ...server, languageModel }, senderId, dateId);
    await expect(result).rejects.toMatchObject({ reason: "quotaExceeded" });
    expect(languageModel.requests).toEqual([]);
  });
});
