import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { createFakeLocationProvider } from "@/dev/fakes/createFakeLocationProvider";
import { ActionError } from "@/domain/ActionError";
import type { VenueAvailability } from "@/domain/actions/bookingActions";
import type { DateRequest } from "@/domain/models/dateRequest";
import type { Adapters } from "@/services/adapters/Adapters";
import { BRISTOL, buildVenue } from "@/test/builders/accounts";
import { buildDateRequest, buildPlannedDate } from "@/test/builders/dates";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

function buildAvailability(name: string, latOffset: number): VenueAvailability {
  return {
    venue: buildVenue(name, "owner", { name, lat: BRISTOL.lat + latOffset }),
    slots: [{ slotId: `${name}-slot`, startAt: Date.parse("2027-01-16T19:00:00Z") }],
  };
}

const CENTRAL = buildAvailability("Central", 0.001);
const SUBURBAN = buildAvailability("Suburban", 0.05);

/** Each call of `listAvailableSlots` takes the next of `pages`, and stays pending after the last. */
function createPickerBackend(
  pages: { venues: VenueAvailability[]; nextCursor?: string }[],
  request: Partial<DateRequest> = {},
) {
  const backend = createMemberBackend();
  backend.setDocument("dateRequests", "request-1", buildDateRequest({ status: "accepted", ...request }));
  pages.forEach((page) => backend.mockCall("listAvailableSlots").mockResolvedValueOnce({ nextCursor: null, ...page }));
  return backend;
}

async function openPicker(
  backend = createPickerBackend([{ venues: [SUBURBAN, CENTRAL] }]),
  adapters: Partial<Adapters> = {},
) {
  await renderApp(backend, adapters);
  await openScreen("VenuePicker", { requestId: "request-1" });
  return backend;
}

async function selectCentralSlot() {
  await fireEventAsync.press(screen.getByRole("radio", { name: "19:00 at Central" }));
}

describe("VenuePickerScreen", () => {
  it("shows a skeleton while tables load", async () => {
    await openPicker(createPickerBackend([]));

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("retries a failed search", async () => {
    const backend = createPickerBackend([]);
    backend
      .mockCall("listAvailableSlots")
      .mockRejectedValueOnce(new ActionError("timeout", "Injected timeout"))
      .mockResolvedValueOnce({ venues: [CENTRAL], nextCursor: null });
    await openPicker(backend);

    await pressButton("Try again");

    expect(screen.getByRole("radio", { name: "19:00 at Central" })).toBeOnTheScreen();
  });

  it("holds the selected slot with no map", async () => {
    const backend = await openPicker(undefined, { VenueMap: () => null });
    await selectCentralSlot();

    await pressButton("Hold the table for 19:00");

    expect(backend.mockCall("holdSlot")).toHaveBeenCalledWith({ requestId: "request-1", slotId: "Central-slot" });
  });

  it("opens the date after a hold", async () => {
    const backend = await openPicker();
    backend.mockCall("holdSlot").mockResolvedValue({ dateId: "date-1" });
    await selectCentralSlot();

    await pressButton("Hold the table for 19:00");

    expect(getCurrentRoute()).toMatchObject({ name: "DateDetail", params: { dateId: "date-1" } });
  });

  it("removes a slot that was just taken", async () => {
    const backend = await openPicker(createPickerBackend([{ venues: [CENTRAL, SUBURBAN] }, { venues: [SUBURBAN] }]));
    backend.mockCall("holdSlot").mockRejectedValue(new ActionError("slotTaken", "Injected conflict"));
    await selectCentralSlot();

    await pressButton("Hold the table for 19:00");

    expect(screen.getByText("That table was just taken. Pick another.")).toBeOnTheScreen();
    expect(screen.queryByRole("radio", { name: "19:00 at Central" })).toBeNull();
  });

  it("leads to the date when the other member holds first", async () => {
    const backend = await openPicker();

    await act(async () => backend.setDocument("dateRequests", "request-1", { dateId: "date-1" }));

    expect(screen.getByRole("button", { name: "See your date" })).toBeOnTheScreen();
  });

  it("searches the requested type first and every type on demand", async () => {
    const backend = await openPicker();

    await fireEventAsync.press(screen.getByRole("tab", { name: "All places" }));

    expect(backend.mockCall("listAvailableSlots").mock.calls).toMatchObject([
      [{ venueType: "wineBar" }],
      [{ venueType: null }],
    ]);
  });

  it("falls back to other types if the requested one has no table", async () => {
    await openPicker(createPickerBackend([{ venues: [] }, { venues: [CENTRAL] }]));

    expect(screen.getByText("No wine bars have a table then, but these places do.")).toBeOnTheScreen();
  });

  it("continues past an empty page", async () => {
    const backend = await openPicker(createPickerBackend([{ venues: [], nextCursor: "cursor-1" }]));

    expect(backend.mockCall("listAvailableSlots")).toHaveBeenLastCalledWith({
      requestId: "request-1",
      venueType: "wineBar",
      cursor: "cursor-1",
    });
  });

  it("appends the next page", async () => {
    await openPicker(createPickerBackend([{ venues: [CENTRAL], nextCursor: "cursor-1" }, { venues: [SUBURBAN] }]));

    await pressButton("More places");

    expect(screen.getAllByRole("radio")).toHaveLength(2);
  });

  it("cancels and asks again if no table is free", async () => {
    const backend = await openPicker(createPickerBackend([{ venues: [] }, { venues: [] }]));
    backend.mockCall("cancelDateRequest").mockResolvedValue(null);

    await pressButton("Cancel and ask again");
    await pressButton("Yes, offer new times");

    expect(getCurrentRoute()).toMatchObject({ name: "DateRequest", params: { otherUserId: "theo", matchId: null } });
  });

  it("says why the last table was released", async () => {
    await openPicker(createPickerBackend([{ venues: [CENTRAL] }], { releaseReason: "venueCancelled" }));

    expect(screen.getByText("The venue had to cancel your table")).toBeOnTheScreen();
  });

  it("offers tables for an expired hold that the server has not released yet", async () => {
    const backend = createPickerBackend([{ venues: [CENTRAL] }], { dateId: "date-1" });
    backend.setDocument("dates", "date-1", buildPlannedDate({ status: "held", holdExpiresAt: START_TIME_MS }));

    await openPicker(backend);

    expect(screen.getByRole("radio", { name: "19:00 at Central" })).toBeOnTheScreen();
  });

  it("sorts from the city centre if location is denied", async () => {
    const locationProvider = {
      ...createFakeLocationProvider(SUBURBAN.venue),
      getPermission: async () => "denied" as const,
    };

    await openPicker(undefined, { locationProvider });

    expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName("19:00 at Central");
  });

  it("sorts from the phone’s position if location is granted", async () => {
    const locationProvider = createFakeLocationProvider(SUBURBAN.venue);
    await locationProvider.requestPermission();

    await openPicker(createPickerBackend([{ venues: [CENTRAL, SUBURBAN] }]), { locationProvider });

    expect(screen.getAllByRole("radio")[0]).toHaveAccessibleName("19:00 at Suburban");
  });

  it("does not prompt for location when it opens", async () => {
    const locationProvider = createFakeLocationProvider();

    await openPicker(undefined, { locationProvider });

    await expect(locationProvider.getPermission()).resolves.toBe("requestable");
  });

  it("says so if the phone has no position", async () => {
    await openPicker(undefined, { locationProvider: createFakeLocationProvider(null) });

    await pressButton("Near me");

    expect(screen.getByText("We couldn’t find you, so distances are from your city centre.")).toBeOnTheScreen();
  });

  it("disables the hold while offline", async () => {
    await openPicker();
    await selectCentralSlot();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Hold the table for 19:00" })).toBeDisabled();
  });
});
