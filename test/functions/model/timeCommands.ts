import { DAY_MS, type EpochMs, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { eraseDeletedAccounts } from "@/functions/src/account/eraseDeletedAccounts";
import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { deliverDueMatches } from "@/functions/src/matches/deliverDueMatches";

import { type Call, type Command, defineCommand } from "./Command";
import type { State } from "./State";

function buildClockJump(timeMs: EpochMs): Call {
  return { description: new Date(timeMs).toISOString(), executeCall: ({ server }) => server.clock.setTime(timeMs) };
}

/** Jumps to the earliest of the listed times that is still ahead. */
function defineClockJump(weight: number, listTimes: (state: State) => (EpochMs | null)[]): Command {
  return defineCommand(weight, (state) => {
    const futureTimes = listTimes(state).filter((timeMs): timeMs is EpochMs => timeMs !== null && timeMs > state.nowMs);
    return futureTimes.length === 0 ? [] : [buildClockJump(Math.min(...futureTimes))];
  });
}

function defineJob(weight: number, runJob: typeof processDeadlines): Command {
  return defineCommand(weight, () => [
    {
      description: "",
      executeCall: async ({ server }) => expect(await runJob(server)).toMatchObject({ failedCount: 0 }),
    },
  ]);
}

/** A clock jump runs no job, so actions meet deadlines that the scheduler has not processed. */
export const TIME_COMMANDS: Record<string, Command> = {
  advanceClock: defineCommand(2, ({ nowMs }) =>
    [2 * MINUTE_MS, 40 * MINUTE_MS, 3 * HOUR_MS, DAY_MS].map((durationMs) => buildClockJump(nowMs + durationMs)),
  ),
  advanceToDate: defineClockJump(12, ({ dates }) =>
    dates.filter(({ status }) => status === "confirmed").map(({ startAt }) => startAt),
  ),
  advanceToDeadline: defineClockJump(2, ({ requests, dates }) =>
    [...requests, ...dates].map(({ deadlineAt }) => deadlineAt),
  ),
  advanceToErasure: defineClockJump(0.8, ({ users }) => users.map(({ eraseAt }) => eraseAt)),

  processDeadlines: defineJob(6, processDeadlines),
  deliverDueMatches: defineJob(0.5, deliverDueMatches),
  eraseDeletedAccounts: defineJob(2, eraseDeletedAccounts),
};
