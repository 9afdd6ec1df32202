import { boolean, type InferType, number, object } from "yup";

import type { CollectionName } from "../collections";
import type { AccountStatus } from "../models/user";
import { MINUTE_MS } from "../time";
import { type ActionDefinitions, emptyInputSchema, idSchema } from "./actionDefinition";

const STATUSES_BEFORE_DELETION: AccountStatus[] = ["registering", "active", "underage", "suspended"];

const exportCursorSchema = object({ entryIndex: number().required().integer().min(0), documentId: idSchema })
  .nullable()
  .default(null);

export const accountActions = {
  setEmailNotifications: { audience: "account", schema: object({ isEnabled: boolean().required() }) },
  setMatchingPaused: { audience: "member", schema: object({ paused: boolean().required() }) },
  exportUserData: {
    audience: "account",
    schema: object({ cursor: exportCursorSchema }),
    allowedStatuses: STATUSES_BEFORE_DELETION,
    timeoutMs: MINUTE_MS,
  },
  requestDeletion: {
    audience: "account",
    schema: emptyInputSchema,
    allowedStatuses: STATUSES_BEFORE_DELETION,
    timeoutMs: MINUTE_MS,
  },
} satisfies ActionDefinitions;

export interface AccountOutputs {
  exportUserData: {
    records: { collection: CollectionName; data: unknown }[];
    nextCursor: InferType<typeof exportCursorSchema>;
  };
}
