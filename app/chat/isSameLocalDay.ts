import dayjs from "dayjs";

import type { EpochMs } from "@/domain/time";

/** Compares calendar days in the device's time zone. */
export function isSameLocalDay(leftMs: EpochMs, rightMs: EpochMs): boolean {
  return dayjs(leftMs).isSame(rightMs, "day");
}
