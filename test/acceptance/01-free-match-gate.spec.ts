import { expect } from "@playwright/test";

import { formatCountdown } from "@/domain/formatTime";
import { getNextLocalMidnight } from "@/domain/time";

import { test } from "../e2e/support/fixtures";
import { getDaytimeZone } from "../e2e/support/getDaytimeZone";
import { waitForRefreshStatus } from "../e2e/support/matches";
import { createMember } from "../factories/accounts";
import { listMatchedUserIds } from "../support/listMatchedUserIds";
import { runAction } from "../support/runAction";

test("Free match gate", async ({ server, openApp }) => {
  const timeZone = getDaytimeZone();
  const userId = await createMember(server, { timeZone });
  const firstCandidateId = await createMember(server, { firstName: "Theo" });
  await runAction(server, userId, "refreshMatches", {});
  await createMember(server, { firstName: "Sam" });

  const page = await openApp(userId);

  expect(await waitForRefreshStatus(page)).toBe("notDue");
  expect(await listMatchedUserIds(server, userId)).toEqual([firstCandidateId]);
  await expect(async () => {
    const countdown = formatCountdown(getNextLocalMidnight(Date.now(), timeZone) - Date.now());
    expect(await page.getByRole("timer").innerText()).toBe(`Your next introduction arrives in ${countdown}.`);
  }).toPass();
});
