export interface DevLogin {
  userId: string;
  label: string;
}

export type DevCommand = "getState" | "seedCity" | "startDateNow";

/** What `handleDevCommand` returns after every command. */
export interface DevPanelState {
  /** The newest sign-in codes, newest first. */
  sentCodes: { to: string; code: string }[];
  /** Accounts registered through the app, and the members and venues in the caller's requests and dates. */
  relatedLogins: DevLogin[];
  /** The caller's city, if it has no venue in range. */
  unseededCity: string | null;
  hasConfirmedDate: boolean;
}
