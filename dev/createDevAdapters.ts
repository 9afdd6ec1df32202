import type { Adapters, DeviceAdapters } from "@/services/adapters/Adapters";
import type { Backend } from "@/services/backend/Backend";

import { createFakeBilling } from "./fakes/createFakeBilling";
import { createFakePush } from "./fakes/createFakePush";

export interface DevSetup {
  adapters: Adapters;
  isPanelEnabled: boolean;
}

export function createDevAdapters(backend: Backend, deviceAdapters: DeviceAdapters): Adapters {
  return {
    ...deviceAdapters,
    backend,
    billing: createFakeBilling(),
    crashReporter: { reportError: (error) => console.error(error) },
    push: createFakePush(backend),
  };
}
