import { type EpochMs, MINUTE_MS } from "../time";

/** Omits 0, 1, I, L and O, which are easily confused. */
export const TABLE_CODE_ALPHABET = "ABCDEFGHJKMNPQRSTUVWXYZ23456789";

export const TABLE_CODE_LENGTH = 8;

export const TABLE_CODE_LIFETIME_MS = 10 * MINUTE_MS;

/** `tableCodes/{venueId}` */
export interface TableCode {
  venueId: string;
  code: string;
  /** The first instant at which the code is refused. */
  validUntil: EpochMs;
}

/** Ignores case, whitespace and hyphens, including the dashes that a keyboard substitutes for a hyphen. */
export function normalizeTableCode(input: string): string {
  return input.replace(/[\s\u2010-\u2015-]/g, "").toUpperCase();
}

/** "ABCD-2345". */
export function formatTableCode(code: string): string {
  return `${code.slice(0, TABLE_CODE_LENGTH / 2)}-${code.slice(TABLE_CODE_LENGTH / 2)}`;
}

export function isTableCodeCurrent(tableCode: TableCode | undefined, nowMs: EpochMs): tableCode is TableCode {
  return tableCode !== undefined && nowMs < tableCode.validUntil;
}
