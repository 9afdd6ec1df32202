import { fireEventAsync, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";

import { SlotsScreen } from "@/app/venue/SlotsScreen";
import { ActionError } from "@/domain/ActionError";
import { buildOpenSlot, type Slot } from "@/domain/models/slot";
import type { Venue } from "@/domain/models/venue";
import { buildPlannedDate } from "@/test/builders/dates";
import { buildTables } from "@/test/builders/slots";
import { START_TIME_MS } from "@/test/support/startTime";

import { createVenueBackend, VENUE_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";
import { selectDay } from "../support/selectDay";

const TONIGHT = Date.parse("2027-01-14T19:00Z");

async function pressCheckbox(name: string) {
  await fireEventAsync.press(screen.getByRole("checkbox", { name }));
}

async function openVenueScreen(name: "Tables" | "PublishSlots" | "CloseDates", venue: Partial<Venue> = {}) {
  const backend = createVenueBackend();
  backend.setDocument("venues", VENUE_ID, venue);
  await renderApp(backend);
  await openScreen(name);
  return backend;
}

async function openSlots(slot: Partial<Slot> = {}, backend = createVenueBackend()) {
  const openSlot = buildOpenSlot(VENUE_ID, { id: "window", name: "Window" }, TONIGHT);
  backend.setDocument("slots", "slot-1", { ...openSlot, id: "slot-1", ...slot });
  await renderApp(backend);
  await openScreen("VenueTabs", { screen: "Slots" });
  return backend;
}

describe("TablesScreen", () => {
  it("adds a table and clears the field", async () => {
    const backend = await openVenueScreen("Tables");
    backend.mockCall("saveTable").mockResolvedValue(null);

    await fireEventAsync.changeText(screen.getByLabelText("New table"), " Terrace ");
    await pressButton("Add table");

    expect(backend.mockCall("saveTable")).toHaveBeenCalledWith({ tableId: expect.any(String), name: "Terrace" });
    expect(screen.getByLabelText("New table")).toHaveDisplayValue("");
  });

  it("asks for a name", async () => {
    await openVenueScreen("Tables");

    await pressButton("Add table");

    expect(screen.getByText("Give the table a name.")).toBeOnTheScreen();
  });

  it("keeps a name that the server refuses", async () => {
    const backend = await openVenueScreen("Tables");
    backend.mockCall("saveTable").mockRejectedValue(new ActionError("tableNameTaken", "Injected refusal"));

    await fireEventAsync.changeText(screen.getByLabelText("New table"), "booth");
    await pressButton("Add table");

    expect(screen.getByText("You already have a table with that name.")).toBeOnTheScreen();
    expect(screen.getByLabelText("New table")).toHaveDisplayValue("booth");
  });

  it("states the limit at 30 tables", async () => {
    await openVenueScreen("Tables", { tables: buildTables(30) });

    expect(screen.getByText("You can offer up to 30 tables. Remove one to add another.")).toBeOnTheScreen();
  });

  it("renames a table", async () => {
    const backend = await openVenueScreen("Tables");
    await pressButton("Booth");

    await fireEventAsync.changeText(screen.getByLabelText("Name"), "Snug");
    await pressButton("Save name");

    expect(backend.mockCall("saveTable")).toHaveBeenCalledWith({ tableId: "booth", name: "Snug" });
  });

  it("explains why a booked table cannot be removed", async () => {
    const backend = await openVenueScreen("Tables");
    backend.mockCall("removeTable").mockRejectedValue(new ActionError("tableHasBookings", "Injected refusal"));
    await pressButton("Booth");

    await pressButton("Remove this table");
    await pressButton("Remove table");

    expect(screen.getByText(/^This table has bookings/)).toBeOnTheScreen();
  });
});

describe("SlotsScreen", () => {
  it("shows the slots of the selected day", async () => {
    await openSlots({ startAt: Date.parse("2027-01-16T20:30Z") });

    await selectDay(/16 January/);

    expect(screen.getByRole("button", { name: "Window, 20:30, Open" })).toBeOnTheScreen();
  });

  it("hides an open slot that has started", async () => {
    await openSlots({ startAt: START_TIME_MS });

    expect(screen.getByText("No slots on this day")).toBeOnTheScreen();
  });

  it("removes an open slot after a confirmation", async () => {
    const backend = await openSlots();

    await pressButton("Window, 19:00, Open");
    await pressButton("Remove slot");

    expect(backend.mockCall("removeSlot")).toHaveBeenCalledWith({ slotId: "slot-1" });
  });

  it("opens the confirmation queue from a held slot", async () => {
    await openSlots({ state: "held", dateId: "date-1" });

    await pressButton("Window, 19:00, Held");

    expect(getCurrentRoute()?.name).toBe("Bookings");
  });

  it("shows the guests of a booked slot", async () => {
    const backend = createVenueBackend();
    backend.setDocument("dates", "date-1", buildPlannedDate({ startAt: TONIGHT }));
    await openSlots({ state: "booked", dateId: "date-1" }, backend);

    await pressButton("Window, 19:00, Booked");

    expect(screen.getByRole("heading", { name: "Maya & Theo" })).toBeOnTheScreen();
  });

  it("shows a failed read", async () => {
    const backend = createVenueBackend();
    backend.setReadFault("slots", "internal");

    await openSlots({}, backend);

    expect(screen.getByText("We couldn’t load this")).toBeOnTheScreen();
  });

  it("reloads the selected day on pull to refresh", async () => {
    const backend = createVenueBackend();
    backend.setReadFault("slots", "internal");
    await openSlots({}, backend);
    backend.setReadFault("slots", null);

    await fireEventAsync(screen.UNSAFE_getByType(SlotsScreen).findByType(RefreshControl), "refresh");

    expect(screen.getByRole("button", { name: "Window, 19:00, Open" })).toBeOnTheScreen();
  });
});

describe("PublishSlotsScreen", () => {
  it("publishes 30 days for every table from one start time", async () => {
    const backend = await openVenueScreen("PublishSlots");
    backend.mockCall("previewSlots").mockResolvedValue({ newSlotCount: 60, skippedSlotCount: 0 });

    await pressCheckbox("19:00");
    await pressButton("Preview");
    await pressButton("Publish 60 slots");

    expect(backend.mockCall("publishSlots")).toHaveBeenCalledWith({
      fromDate: "2027-01-14",
      toDate: "2027-02-12",
      weekdays: [1, 2, 3, 4, 5, 6, 0],
      times: ["19:00"],
      tableIds: ["window", "booth"],
    });
  });

  it("keeps the preview open while publishing is pending", async () => {
    const backend = await openVenueScreen("PublishSlots");
    backend.mockCall("previewSlots").mockResolvedValue({ newSlotCount: 60, skippedSlotCount: 0 });
    await pressCheckbox("19:00");
    await pressButton("Preview");
    await pressButton("Publish 60 slots");

    await pressButton("Close");

    expect(screen.getByText("Ready to publish?")).toBeOnTheScreen();
  });

  it("updates the total as days and tables are switched off", async () => {
    await openVenueScreen("PublishSlots");

    await pressCheckbox("19:00");
    await pressCheckbox("Monday");
    await pressCheckbox("Booth");

    expect(screen.getByText("26 slots in all")).toBeOnTheScreen();
  });

  it("disables the start times that overlap a chosen one", async () => {
    await openVenueScreen("PublishSlots");

    await pressCheckbox("19:00");

    expect(screen.getByRole("checkbox", { name: "20:30" })).toBeDisabled();
    expect(screen.getByRole("checkbox", { name: "21:00" })).toBeEnabled();
  });

  it("asks for a start time", async () => {
    await openVenueScreen("PublishSlots");

    await pressButton("Preview");

    expect(screen.getByText("Choose at least one start time.")).toBeOnTheScreen();
  });

  it("states the size limit", async () => {
    await openVenueScreen("PublishSlots", { tables: buildTables(30) });

    await pressCheckbox("18:00");
    await pressCheckbox("20:00");
    await pressButton(/Change dates/);
    await fireEventAsync.press(screen.getByRole("radio", { name: "90 days" }));

    expect(screen.getByText(/^5,400 slots in all. You can publish up to 3,000/)).toBeOnTheScreen();
  });

  it("says so when every slot already exists", async () => {
    const backend = await openVenueScreen("PublishSlots");
    backend.mockCall("previewSlots").mockResolvedValue({ newSlotCount: 0, skippedSlotCount: 60 });

    await pressCheckbox("19:00");
    await pressButton("Preview");

    expect(screen.getByText("Nothing new")).toBeOnTheScreen();
    expect(screen.getByText("60 slots left out")).toBeOnTheScreen();
  });

  it("is disabled offline", async () => {
    await openVenueScreen("PublishSlots");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Preview" })).toBeDisabled();
  });

  it("sends a venue with no tables to Tables", async () => {
    await openVenueScreen("PublishSlots", { tables: [] });

    await pressButton("Add tables");

    expect(getCurrentRoute()?.name).toBe("Tables");
  });
});

describe("CloseDatesScreen", () => {
  async function reviewWeekend(preview = { openSlotCount: 8, bookings: [buildPlannedDate()] }) {
    const backend = await openVenueScreen("CloseDates");
    backend.mockCall("previewClosure").mockResolvedValue(preview);
    await pressCheckbox("Saturday 16 January");
    await pressCheckbox("Sunday 17 January");
    await pressButton("Review closure");
    return backend;
  }

  it("shows the affected bookings before it closes anything", async () => {
    const backend = await reviewWeekend();

    expect(screen.getByText("Maya & Theo")).toBeOnTheScreen();
    expect(backend.mockCall("closeDateRange")).not.toHaveBeenCalled();
  });

  it.each([
    [/^This removes 8 open slots\./, { openSlotCount: 8, bookings: [] }],
    [/^This cancels 1 booking\./, { openSlotCount: 0, bookings: [buildPlannedDate()] }],
  ])("omits a count of zero in %s", async (expectedText, preview) => {
    await reviewWeekend(preview);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("acknowledges only the bookings that it showed", async () => {
    const backend = await reviewWeekend();

    await pressButton("Close and cancel 1 booking");

    expect(backend.mockCall("closeDateRange")).toHaveBeenCalledWith({
      fromDate: "2027-01-16",
      toDate: "2027-01-17",
      dateIds: ["date-1"],
    });
  });

  it("asks for another review if a booking arrived meanwhile", async () => {
    const backend = await reviewWeekend();
    backend.mockCall("closeDateRange").mockResolvedValue({ hasRemainingBookings: true });

    await pressButton("Close and cancel 1 booking");

    expect(screen.getByText(/bookings you haven’t seen/)).toBeOnTheScreen();
  });

  it("says so when there is nothing to close", async () => {
    await reviewWeekend({ openSlotCount: 0, bookings: [] });

    expect(screen.getByText(/nothing to close/)).toBeOnTheScreen();
  });
});
