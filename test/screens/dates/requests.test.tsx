import { fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import type { DateRequest } from "@/domain/models/dateRequest";
import type { Quota } from "@/domain/quota";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildDateRequest, buildWindows } from "@/test/builders/dates";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend, OTHER_USER_ID, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";
import { selectDay } from "../support/selectDay";

const RECEIVED = { fromUser: OTHER_USER_ID, toUser: USER_ID };

function buildQuotaError(name: Quota["name"], limit: number) {
  const quota: Quota = {
    name,
    tier: "free",
    limit,
    usedCount: limit,
    remainingCount: 0,
    resetsAt: START_TIME_MS + DAY_MS,
  };
  return new ActionError("quotaExceeded", "Injected quota error", { quota });
}

describe("DateRequestScreen", () => {
  async function openForm(backend = createMemberBackend()) {
    await renderApp(backend);
    await openScreen("DateRequest", { otherUserId: OTHER_USER_ID, firstName: "Theo", matchId: "match-1" });
    return backend;
  }

  async function togglePresets(...names: string[]) {
    for (const name of names) {
      await fireEventAsync.press(screen.getByRole("checkbox", { name }));
    }
  }

  it("sends the chosen windows and venue type", async () => {
    const backend = await openForm();
    await selectDay(/17 January/);
    await togglePresets("18:00–21:00");
    await selectDay(/16 January/);
    await togglePresets("18:00–21:00");
    await fireEventAsync.press(screen.getByRole("radio", { name: "Wine bar" }));

    await pressButton("Send request");

    expect(backend.mockCall("sendDateRequest")).toHaveBeenCalledWith({
      otherUserId: OTHER_USER_ID,
      matchId: "match-1",
      windows: buildWindows(),
      venueType: "wineBar",
    });
  });

  it("needs two windows", async () => {
    await openForm();
    await togglePresets("15:00–18:00", "18:00–21:00");

    await pressButton(/^Remove .+ 15:00–18:00/);

    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
  });

  it("allows no fourth window", async () => {
    await openForm();

    await togglePresets("12:00–15:00", "15:00–18:00", "18:00–21:00");

    expect(screen.getByRole("button", { name: "Other time" })).toBeDisabled();
  });

  it("disables a preset that starts in under 6 hours", async () => {
    await openForm();

    await selectDay(/14 January/);

    expect(screen.getByRole("checkbox", { name: "15:00–18:00" })).toBeDisabled();
  });

  it("builds a custom window across midnight in the city’s time zone", async () => {
    const backend = createMemberBackend();
    backend.setDocument("profiles", USER_ID, { timeZone: "America/New_York" });
    await openForm(backend);

    await pressButton("Other time");
    await pressButton("Late");
    await pressButton("Start later");
    await pressButton(/^Add 22:30/);

    const expectedWindow = { start: Date.parse("2027-01-15T22:30-05:00"), end: Date.parse("2027-01-16T01:30-05:00") };
    expect(backend.mockCall("countAvailableSlots")).toHaveBeenCalledWith({
      requestId: null,
      windows: [expectedWindow],
    });
  });

  it("explains why a custom window is too soon", async () => {
    await openForm();
    await selectDay(/14 January/);

    await pressButton("Other time");
    await pressButton("Morning");

    expect(screen.getByText("Each time needs to start at least 6 hours from now.")).toBeOnTheScreen();
  });

  it.each([
    [0, false, "No tables free yet"],
    [1, false, "1 table free"],
    [40, true, "40+ tables free"],
  ])("describes count=%i with isLowerBound=%s", async (count, isLowerBound, expectedText) => {
    const backend = await openForm();
    backend.mockCall("countAvailableSlots").mockResolvedValue({ counts: [count], isLowerBound });

    await togglePresets("18:00–21:00");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("shows the limit before the member fills in the form", async () => {
    const backend = createMemberBackend();
    backend.setDocument("usage", USER_ID, { requestSentTimes: [START_TIME_MS, START_TIME_MS, START_TIME_MS] });

    await openForm(backend);

    expect(screen.getByText("Free includes 3 date requests a week.")).toBeOnTheScreen();
  });

  it("shows the limit that the server reports", async () => {
    const backend = await openForm();
    backend.mockCall("sendDateRequest").mockRejectedValue(buildQuotaError("requests", 2));
    await togglePresets("15:00–18:00", "18:00–21:00");

    await pressButton("Send request");

    expect(screen.getByText("Free includes 2 date requests a week.")).toBeOnTheScreen();
  });

  it("keeps the windows after a failure", async () => {
    const backend = await openForm();
    backend.mockCall("sendDateRequest").mockRejectedValue(new ActionError("timeout", "Injected timeout"));
    await togglePresets("15:00–18:00", "18:00–21:00");

    await pressButton("Send request");

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(2);
  });

  it("disables sending while offline", async () => {
    await openForm();
    await togglePresets("15:00–18:00", "18:00–21:00");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send request" })).toBeDisabled();
  });
});

describe("RequestDetailScreen", () => {
  async function openRequest(overrides: Partial<DateRequest>, backend = createMemberBackend()) {
    backend.setDocument("dateRequests", "request-1", buildDateRequest(overrides));
    await renderApp(backend);
    await openScreen("RequestDetail", { requestId: "request-1" });
    return backend;
  }

  function createEligibilityBackend(canAskAgain: boolean) {
    const backend = createMemberBackend();
    backend.mockCall("getRequestEligibility").mockResolvedValue({ canAskAgain, liveRequestId: null });
    return backend;
  }

  it("accepts the chosen window", async () => {
    const backend = await openRequest(RECEIVED);

    await fireEventAsync.press(screen.getByRole("radio", { name: /17 Jan/ }));
    await pressButton("Accept and pick a table");

    expect(backend.mockCall("acceptDateRequest")).toHaveBeenCalledWith({ requestId: "request-1", windowIndex: 1 });
  });

  it("opens the venue picker after accepting", async () => {
    const backend = await openRequest(RECEIVED);
    backend.mockCall("acceptDateRequest").mockResolvedValue(null);

    await pressButton("Accept and pick a table");

    expect(getCurrentRoute()?.name).toBe("VenuePicker");
  });

  it("does not navigate if the member left before the response", async () => {
    const backend = await openRequest(RECEIVED);
    backend.mockCall("acceptDateRequest").mockReturnValue(new Promise((resolve) => setTimeout(resolve, 5000)));
    await pressButton("Accept and pick a table");

    await pressButton("Back");
    await advanceTime(5000);

    expect(getCurrentRoute()?.name).toBe("Today");
  });

  it("preselects the first window that can still be booked", async () => {
    await openRequest({ ...RECEIVED, windows: buildWindows(START_TIME_MS + HOUR_MS) });

    expect(screen.getByRole("radio", { name: /Too late to book/ })).toBeDisabled();
    expect(screen.getByRole("radio", { name: /15 Jan/ })).toBeChecked();
  });

  it("shows the planned-date limit", async () => {
    const backend = await openRequest(RECEIVED);
    backend.mockCall("acceptDateRequest").mockRejectedValue(buildQuotaError("plannedDates", 1));

    await pressButton("Accept and pick a table");

    expect(screen.getByText("Free includes 1 planned date a week.")).toBeOnTheScreen();
  });

  it("declines after a confirmation", async () => {
    const backend = await openRequest(RECEIVED);

    await pressButton("Decline");
    await pressButton("Decline request");

    expect(backend.mockCall("declineDateRequest")).toHaveBeenCalledWith({ requestId: "request-1" });
  });

  it("withdraws after a confirmation", async () => {
    const backend = await openRequest({});

    await pressButton("Withdraw request");
    await pressButton("Withdraw");

    expect(backend.mockCall("cancelDateRequest")).toHaveBeenCalledWith({ requestId: "request-1" });
  });

  it.each<[Partial<DateRequest>, string]>([
    [{ status: "accepted" }, "It’s a date with Theo"],
    [{ status: "accepted", releaseReason: "venueDeclined" }, "The venue couldn’t take your booking"],
    [{ status: "accepted", dateId: "date-1", isLive: false }, "Your date with Theo"],
    [{ status: "declined" }, "Theo said no this time"],
    [{ status: "declined", ...RECEIVED }, "You declined this request"],
    [{ status: "cancelled" }, "This request was cancelled"],
    [{ status: "pending", expiresAt: START_TIME_MS }, "This request has expired"],
  ])("describes a request with %j", async (overrides, expectedTitle) => {
    await openRequest(overrides);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("asks again with no match id if the server allows it", async () => {
    await openRequest({ status: "expired" }, createEligibilityBackend(true));

    await pressButton("Ask again");

    expect(getCurrentRoute()).toMatchObject({
      name: "DateRequest",
      params: { otherUserId: OTHER_USER_ID, matchId: null },
    });
  });

  it("offers Today if the server allows no new request", async () => {
    await openRequest({ status: "declined" }, createEligibilityBackend(false));

    await pressButton("Back to Today");

    expect(getCurrentRoute()?.name).toBe("Today");
  });

  it("links an ended request to the pair’s newer one", async () => {
    const backend = createMemberBackend();
    backend.setDocument("dateRequests", "request-2", buildDateRequest({ id: "request-2" }));
    await openRequest({ status: "expired" }, backend);

    await pressButton("See your new plans");

    expect(getCurrentRoute()?.params).toEqual({ requestId: "request-2" });
  });
});
