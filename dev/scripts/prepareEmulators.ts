import { rmSync } from "node:fs";

import { build, type BuildOptions } from "esbuild";

import { DEV_PROJECT_ID } from "../emulators";
import { DATA_DIRECTORY } from "../server/dataDirectory";

export const DEV_FUNCTIONS_BUILD: BuildOptions = {
  entryPoints: ["dev/functions/index.ts"],
  outfile: "dev/functions/lib/index.js",
  bundle: true,
  platform: "node",
  packages: "external",
};

export function getEmulatorArguments(configPath = "firebase.dev.json"): string[] {
  return [
    "--config",
    configPath,
    "--project",
    DEV_PROJECT_ID,
    "--only",
    "auth,firestore,functions",
    "--log-verbosity",
    "QUIET",
  ];
}

/** Builds the dev functions, discards the files of the last run and sets the environment that the emulators inherit. */
export async function prepareEmulators(): Promise<void> {
  Object.assign(process.env, {
    // Without this, the Admin SDK probes for a cloud metadata server.
    METADATA_SERVER_DETECTION: "none",
    // Without this, the emulator starts one process for each concurrent call.
    FUNCTIONS_EMULATOR_PARALLEL: "4",
    FUNCTIONS_DISCOVERY_TIMEOUT: "60",
  });
  rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  await build(DEV_FUNCTIONS_BUILD);
}
