import type { ServerContext } from "@/functions/src/core/context";
import type { CityFields } from "@/test/builders/accounts";
import { createFakeClock } from "@/test/fakes/createFakeClock";
import type { TestServer } from "@/test/support/TestServer";

/** Gives `context` a clock that starts at the current time, which factories can set back to create history. */
export function createSeedServer(context: ServerContext, city: CityFields): TestServer {
  return { ...context, clock: createFakeClock(Date.now()), city };
}
