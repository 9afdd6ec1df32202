import { array, number, object, string } from "yup";

import type { PlannedDate } from "../models/plannedDate";
import { areTimesOverlapping, countRangeDays, MAX_RANGE_DAY_COUNT, MAX_TABLE_COUNT } from "../slotSchedule";
import { addDays, MINUTE_MS } from "../time";
import { type ActionDefinitions, idSchema } from "./actionDefinition";

export const MAX_TABLE_NAME_LENGTH = 24;

/** The most bookings that one closure shows and cancels. */
export const MAX_CLOSURE_BOOKING_COUNT = 50;

// A table id is part of each slot id, which has to satisfy `idSchema` too.
const MAX_TABLE_ID_LENGTH = 36;
const MAX_TIME_COUNT = 12;

export const tableNameSchema = string()
  .trim()
  .required("Give the table a name.")
  .max(MAX_TABLE_NAME_LENGTH, `Use ${MAX_TABLE_NAME_LENGTH} characters or fewer.`);

// Adding zero days normalizes a date that does not exist, such as 31 February, to another.
const calendarDateSchema = string()
  .required()
  .matches(/^\d{4}-\d{2}-\d{2}$/)
  .test("existingDate", (date) => addDays(date, 0) === date);

const wallClockTimeSchema = string()
  .required()
  .matches(/^([01]\d|2[0-3]):[0-5]\d$/);

const dateRangeSchema = object({ fromDate: calendarDateSchema, toDate: calendarDateSchema }).test(
  "rangeLength",
  (range) => countRangeDays(range) >= 1 && countRangeDays(range) <= MAX_RANGE_DAY_COUNT,
);

export const slotScheduleSchema = dateRangeSchema.shape({
  weekdays: array(number().required().integer().min(0).max(6)).required().min(1, "Choose at least one day.").max(7),
  times: array(wallClockTimeSchema)
    .required()
    .min(1, "Choose at least one start time.")
    .max(MAX_TIME_COUNT)
    .test({
      name: "noOverlap",
      message: "Leave two hours between start times.",
      skipAbsent: true,
      test: (times) =>
        times.every((time, index) => times.findIndex((other) => areTimesOverlapping(time, other)) === index),
    }),
  tableIds: array(idSchema).required().min(1, "Choose at least one table.").max(MAX_TABLE_COUNT),
});

const BULK_ACTION = {
  audience: "venue",
  rateLimit: { maxCount: 20, windowMs: MINUTE_MS },
  timeoutMs: MINUTE_MS,
} as const;

export const slotActions = {
  /** Adds the table, or renames it if `tableId` exists. */
  saveTable: {
    audience: "venue",
    schema: object({ tableId: idSchema.max(MAX_TABLE_ID_LENGTH), name: tableNameSchema }),
  },
  removeTable: { ...BULK_ACTION, schema: object({ tableId: idSchema }) },
  previewSlots: { ...BULK_ACTION, schema: slotScheduleSchema },
  publishSlots: { ...BULK_ACTION, schema: slotScheduleSchema },
  removeSlot: { audience: "venue", schema: object({ slotId: idSchema }) },
  previewClosure: { audience: "venue", schema: dateRangeSchema },
  /** `dateIds` are the bookings that the owner has seen. No other booking is cancelled. */
  closeDateRange: {
    ...BULK_ACTION,
    schema: dateRangeSchema.shape({ dateIds: array(idSchema).required().max(MAX_CLOSURE_BOOKING_COUNT) }),
  },
} satisfies ActionDefinitions;

export interface SlotCounts {
  newSlotCount: number;
  /** Slots that are past, already published or would overlap another on their table. */
  skippedSlotCount: number;
}

export interface SlotOutputs {
  previewSlots: SlotCounts;
  publishSlots: SlotCounts;
  previewClosure: { openSlotCount: number; bookings: PlannedDate[] };
  closeDateRange: { hasRemainingBookings: boolean };
}

export type SlotErrorReason =
  "tableNameTaken" | "tooManyTables" | "tableHasBookings" | "tooManySlots" | "slotHasBooking";
