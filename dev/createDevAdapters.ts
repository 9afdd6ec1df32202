import type { Adapters, DeviceAdapters } from "@/services/adapters/Adapters";
import type { Backend } from "@/services/backend/Backend";

import { createFakeBilling } from "./fakes/createFakeBilling";
import { createFakePush, type FakePush } from "./fakes/createFakePush";

export interface DevAdapters extends Adapters {
  push: FakePush;
}

export function createDevAdapters(backend: Backend, deviceAdapters: DeviceAdapters): DevAdapters {
  return {
    ...deviceAdapters,
    backend,
    billing: createFakeBilling(),
    crashReporter: { reportError: (error) => console.error(error) },
    push: createFakePush(backend),
  };
}
