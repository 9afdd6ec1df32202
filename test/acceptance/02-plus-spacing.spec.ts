import { expect } from "@playwright/test";

import { HOUR_MS } from "@/domain/time";

import { test } from "../e2e/support/fixtures";
import { expectText } from "../e2e/support/interactions";
import { waitForRefreshStatus } from "../e2e/support/matches";
import { createMember } from "../factories/accounts";
import { listMatchedUserIds } from "../support/listMatchedUserIds";
import { runAction } from "../support/runAction";

test("Plus spacing", async ({ server, openApp }) => {
  const firstMatchAt = Date.now() - 5 * HOUR_MS;
  server.clock.setTime(firstMatchAt);
  const userId = await createMember(server, { tier: "plus" });
  const firstCandidateId = await createMember(server, { firstName: "Theo" });
  await runAction(server, userId, "refreshMatches", {});
  await createMember(server, { firstName: "Sam" });

  const page = await openApp(userId);

  expect(await waitForRefreshStatus(page)).toBe("notDue");
  await expect(page.getByRole("timer")).toContainText(/03:00|02:5\d/);

  server.clock.setTime(firstMatchAt + 8 * HOUR_MS - 1);
  await runAction(server, userId, "refreshMatches", {});
  expect(await listMatchedUserIds(server, userId)).toEqual([firstCandidateId]);

  server.clock.setTime(firstMatchAt + 8 * HOUR_MS);
  await runAction(server, userId, "refreshMatches", {});
  await expectText(page, /^Sam, \d+$/);
});
