import { tmpdir } from "node:os";
import path from "node:path";

/** Holds the files and the sent mail of the running emulators. Every start of the emulators empties it. */
export const DATA_DIRECTORY = path.join(tmpdir(), "candlelit-dev");
