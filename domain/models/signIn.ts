import type { EpochMs } from "../time";

/** `contacts/{keyed hash of the normalized contact}` */
export interface ContactRecord {
  /** Null once a suspended account has been erased. */
  userId: string | null;
  /** Set by erasure for a suspended account: a new account with this contact starts suspended. */
  isSuspended: boolean;
}

/** `signInCodes/{keyed hash of the normalized contact}` */
export interface SignInCode {
  /** Null once the code has been used. */
  codeHash: string | null;
  expiresAt: EpochMs;
  attemptCount: number;
  /** When each code of the last 24 hours was sent, oldest first. */
  sentTimes: EpochMs[];
  /** For the TTL policy. */
  deleteAt: Date;
}
