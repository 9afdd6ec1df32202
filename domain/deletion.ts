import { DAY_MS } from "./time";

/** The time from a deletion request to the erasure. */
export const ERASURE_DELAY_MS = 7 * DAY_MS;

/** The longest that an open report against the account postpones the erasure, from the request. */
export const MAX_ERASURE_DELAY_MS = 25 * DAY_MS;

/** The deadline that users are told. The gap after `MAX_ERASURE_DELAY_MS` leaves time for retries. */
export const ERASURE_DEADLINE_MS = 30 * DAY_MS;
