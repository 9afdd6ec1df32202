import type { SlotSchedule } from "@/domain/slotSchedule";

/** One slot on the Window table at 19:00 on 16 January 2027, unless `overrides` say otherwise. */
export function buildSlotSchedule(overrides: Partial<SlotSchedule> = {}): SlotSchedule {
  return {
    fromDate: "2027-01-16",
    toDate: "2027-01-16",
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    times: ["19:00"],
    tableIds: ["window"],
    ...overrides,
  };
}

export function buildTables(tableCount: number) {
  return Array.from({ length: tableCount }, (_, index) => ({ id: `table-${index + 1}`, name: `Table ${index + 1}` }));
}
