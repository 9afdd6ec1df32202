/** The time at which handler tests and screen tests start: a Thursday noon in Bristol. */
export const START_TIME_MS = Date.parse("2027-01-14T12:00:00Z");
