import type { EpochMs } from "../time";

/** `tableCodes/{venueId}` */
export interface TableCode {
  venueId: string;
  code: string;
  validUntil: EpochMs;
}
