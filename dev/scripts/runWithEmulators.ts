// Usage: tsx dev/scripts/runWithEmulators.ts <shell command>
// Starts empty emulators, runs the command, stops them and exits with the command's result.
import { spawnSync } from "node:child_process";

import { getEmulatorArguments, prepareEmulators } from "./prepareEmulators";

async function runWithEmulators(command: string): Promise<void> {
  await prepareEmulators();
  const { status, error } = spawnSync("firebase", ["emulators:exec", ...getEmulatorArguments(), command], {
    stdio: "inherit",
  });
  if (error) {
    throw new Error("Failed to start `firebase`; README.md lists the prerequisites", { cause: error });
  }
  process.exitCode = status ?? 1;
}

void runWithEmulators(process.argv.slice(2).join(" "));
