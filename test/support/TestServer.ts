import type { ServerContext } from "@/functions/src/core/context";

import type { CityFields } from "../builders/accounts";
import type { FakeClock } from "../fakes/createFakeClock";

/** The server context that factories work on, in handler tests, end-to-end tests, the seed and the benchmarks. */
export interface TestServer extends ServerContext {
  clock: FakeClock;
  /** Where factories put members and venues by default. */
  city: CityFields;
}
