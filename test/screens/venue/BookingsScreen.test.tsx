import { screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { MINUTE_MS } from "@/domain/time";
import { buildPlannedDate } from "@/test/builders/dates";
import { START_TIME_MS } from "@/test/support/startTime";

import { createVenueBackend, VENUE_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, renderApp, setOnline } from "../support/renderApp";

const TONIGHT = Date.parse("2027-01-14T19:00Z");

async function openBookings(...bookings: Partial<PlannedDate>[]) {
  const backend = createVenueBackend();
  for (const booking of bookings.map(buildPlannedDate)) {
    backend.setDocument("dates", booking.id, booking);
  }
  await renderApp(backend);
  return backend;
}

describe("the confirmation queue", () => {
  it("lists a hold for a later day with its countdown", async () => {
    await openBookings({ status: "held", holdExpiresAt: START_TIME_MS + 72 * MINUTE_MS });

    expect(screen.getByText("Sat 16 Jan · 19:00 · Window")).toBeOnTheScreen();
    expect(screen.getByText("01:12 left")).toBeOnTheScreen();
  });

  it("badges the tab with the number of holds", async () => {
    await openBookings({ id: "date-1", status: "held" }, { id: "date-2", status: "held" }, { id: "date-3" });

    expect(screen.getByRole("tab", { name: /^Bookings, 2/ })).toBeOnTheScreen();
  });

  it("drops a hold when it expires", async () => {
    await openBookings({ status: "held", holdExpiresAt: START_TIME_MS + MINUTE_MS });

    await advanceTime(MINUTE_MS);

    expect(screen.queryByText("Maya & Theo")).toBeNull();
  });

  it("confirms once for two taps", async () => {
    const backend = await openBookings({ status: "held" });

    await pressButton("Confirm Maya & Theo");
    await pressButton("Confirm Maya & Theo");

    expect(backend.mockCall("confirmBooking").mock.calls).toEqual([[{ dateId: "date-1" }]]);
  });

  it("shows why a confirmation failed", async () => {
    const backend = await openBookings({ status: "held" });
    backend.mockCall("confirmBooking").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await pressButton("Confirm Maya & Theo");

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
  });

  it("declines after a confirmation", async () => {
    const backend = await openBookings({ status: "held" });

    await pressButton("Decline Maya & Theo");
    await pressButton("Decline booking");

    expect(backend.mockCall("declineBooking").mock.calls).toEqual([[{ dateId: "date-1" }]]);
  });

  it("is disabled offline, with the reason", async () => {
    await openBookings({ status: "held" });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Confirm Maya & Theo" })).toBeDisabled();
    expect(screen.getByText("You’re offline. Reconnect to answer bookings.")).toBeOnTheScreen();
  });
});

describe("the booking list", () => {
  it("groups today's and upcoming bookings by day", async () => {
    await openBookings(
      { id: "date-1", startAt: TONIGHT },
      { id: "date-2", startAt: Date.parse("2027-01-14T09:00Z"), status: "completed" },
      { id: "date-3" },
    );

    expect(screen.getByText("Today · 2 tables")).toBeOnTheScreen();
    expect(screen.getByText("Sat 16 Jan · 1 table")).toBeOnTheScreen();
  });

  it.each<[string, Partial<PlannedDate>]>([
    ["Confirmed", {}],
    ["1 of 2 here", { checkinA: TONIGHT }],
    ["Checked in", { status: "checkedIn" }],
    ["No-show", { status: "noShow" }],
    ["Theo is 10 min late", { runningLateMinutes: { theo: 10 } }],
    ["Maya & Former member", { firstNames: { maya: "Maya" } }],
  ])("shows %j", async (expectedText, overrides) => {
    await openBookings({ startAt: TONIGHT, ...overrides });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("hides a delay once that guest has checked in", async () => {
    await openBookings({ startAt: TONIGHT, runningLateMinutes: { theo: 10 }, checkinB: TONIGHT });

    expect(screen.queryByText(/min late/)).toBeNull();
  });

  it("cancels a booking after a confirmation", async () => {
    const backend = await openBookings({});

    await pressButton(/Maya & Theo/);
    await pressButton("Cancel booking");
    await pressButton("Yes, cancel it");

    expect(backend.mockCall("cancelBooking").mock.calls).toEqual([[{ dateId: "date-1" }]]);
  });

  it("keeps the sheet open while a cancellation is pending", async () => {
    await openBookings({});
    await pressButton(/Maya & Theo/);
    await pressButton("Cancel booking");
    await pressButton("Yes, cancel it");

    await pressButton("Close");

    expect(screen.getByText("Cancel this booking?")).toBeOnTheScreen();
  });

  it("offers no cancellation once a guest has checked in", async () => {
    await openBookings({ startAt: START_TIME_MS, checkinA: START_TIME_MS });

    await pressButton(/Maya & Theo/);

    expect(screen.getByText("Checked in at 12:00")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Cancel booking" })).toBeNull();
  });

  it("shows the empty state", async () => {
    await openBookings();

    expect(screen.getByText("Nothing in the book yet")).toBeOnTheScreen();
  });

  it("offers alerts for new bookings", async () => {
    await openBookings();

    expect(screen.getByRole("button", { name: "Get booking alerts" })).toBeOnTheScreen();
  });

  it("shows a skeleton while it loads", async () => {
    const backend = createVenueBackend();
    backend.setReadFault("dates", "pending");

    await renderApp(backend);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("recovers from a failed read", async () => {
    const backend = createVenueBackend();
    backend.setReadFault("dates", "internal");
    await renderApp(backend);
    backend.setReadFault("dates", null);

    await pressButton("Try again");

    expect(screen.getByText("Nothing in the book yet")).toBeOnTheScreen();
  });
});

describe("a new venue", () => {
  beforeEach(async () => {
    const backend = createVenueBackend();
    backend.setDocument("venues", VENUE_ID, { tables: [], reviewStatus: "pending", isListed: false });
    await renderApp(backend);
  });

  it("sees its listing status and its set-up steps", () => {
    expect(screen.getByText("Your listing is in review")).toBeOnTheScreen();
    expect(screen.getByText("Get ready for guests · 0 of 3")).toBeOnTheScreen();
  });

  it("opens Tables from the first step", async () => {
    await pressButton(/Name your tables/);

    expect(getCurrentRoute()?.name).toBe("Tables");
  });
});
