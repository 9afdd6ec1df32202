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
  codeHash: string | null;
  expiresAt: EpochMs;
  attemptCount: number;
  sentTimes: EpochMs[];
}
