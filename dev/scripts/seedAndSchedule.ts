// Usage: tsx dev/scripts/seedAndSchedule.ts <command> [arguments]
// Seeds the running emulators, then runs the scheduled jobs, which the emulators do not, until the command exits.
import { spawn } from "node:child_process";
import { setTimeout as sleep } from "node:timers/promises";

import { eraseDeletedAccounts } from "@/functions/src/account/eraseDeletedAccounts";
import { createServerContext } from "@/functions/src/core/context";
import { processDeadlines } from "@/functions/src/deadlines/processDeadlines";
import { deliverDueMatches } from "@/functions/src/matches/deliverDueMatches";
import { BRISTOL } from "@/test/builders/accounts";

import { DEV_PROJECT_ID } from "../emulators";
import { createSeedServer } from "../seed/createSeedServer";
import { seedEmulators } from "../seed/seedEmulators";
import { createDevDependencies } from "../server/createDevDependencies";
import { initializeEmulatorApp } from "../server/initializeEmulatorApp";

const JOB_INTERVAL_MS = 20_000;

async function seedAndSchedule([command = "", ...commandArguments]: string[]): Promise<void> {
  const context = createServerContext(initializeEmulatorApp(DEV_PROJECT_ID), createDevDependencies());
  console.info(`Seeding ${BRISTOL.city}…`);
  await seedEmulators(createSeedServer(context, BRISTOL));

  spawn(command, commandArguments, { stdio: "inherit" }).on("exit", (exitCode) => process.exit(exitCode));
  // Ctrl-C reaches the command too, and its exit ends this process.
  process.on("SIGINT", () => undefined);

  for (;;) {
    await sleep(JOB_INTERVAL_MS);
    for (const runJob of [processDeadlines, deliverDueMatches, eraseDeletedAccounts]) {
      await runJob(context).catch(console.error);
    }
  }
}

void seedAndSchedule(process.argv.slice(2));
