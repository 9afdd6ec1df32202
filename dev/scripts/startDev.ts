// Usage: tsx dev/scripts/startDev.ts [--lan]
// Runs the emulators, the seed, the scheduled jobs and Metro until Ctrl-C. `--lan` opens them to the local network.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFileSync, writeFileSync } from "node:fs";

import { context as createBuildContext } from "esbuild";

import { LOOPBACK_HOST, PREVIEW_PORT } from "../emulators";
import { DEV_FUNCTIONS_BUILD, getEmulatorArguments, prepareEmulators } from "./prepareEmulators";

const LAN_CONFIG_PATH = "firebase.lan.json";

function writeLanConfig(): string {
  writeFileSync(LAN_CONFIG_PATH, readFileSync("firebase.dev.json", "utf8").replaceAll(LOOPBACK_HOST, "0.0.0.0"));
  return LAN_CONFIG_PATH;
}

async function startDev(isLan: boolean): Promise<void> {
  await prepareEmulators();
  const functionsBuild = await createBuildContext(DEV_FUNCTIONS_BUILD);
  await functionsBuild.watch();

  // Metro runs in the foreground, so that it owns the terminal and can print its QR code.
  const metroCommand = `expo start dev --go ${isLan ? "--lan" : "--localhost"} --port ${PREVIEW_PORT}`;
  const command = `tsx dev/scripts/seedAndSchedule.ts ${metroCommand}`;
  const emulatorArguments = getEmulatorArguments(isLan ? writeLanConfig() : undefined);
  const emulators = spawn("firebase", ["emulators:exec", ...emulatorArguments, command], { stdio: "inherit" });

  // The terminal sends Ctrl-C to the whole process group. This process only waits for the emulators to shut down.
  process.on("SIGINT", () => undefined);
  await once(emulators, "exit");
  await functionsBuild.dispose();
  process.exitCode = emulators.exitCode ?? 1;
}

void startDev(process.argv.includes("--lan"));
