import type { EpochMs } from "../../../domain/time";

export interface Clock {
  getCurrentTimeMs: () => EpochMs;
}

export const systemClock: Clock = { getCurrentTimeMs: () => Date.now() };
