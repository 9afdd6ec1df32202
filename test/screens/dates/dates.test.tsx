import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Share } from "react-native";

import type { Cancellation, PlannedDate } from "@/domain/models/plannedDate";
import { ERASED_USER_ID } from "@/domain/models/user";
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { playSuccessHaptic } from "@/services/haptics";
import { buildConversation } from "@/test/builders/conversations";
import { buildDateRequest, buildPlannedDate } from "@/test/builders/dates";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend, OTHER_USER_ID, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";
import { restartOffline } from "../support/restartOffline";

jest.mock("@/services/haptics");

const COMPLETED: Partial<PlannedDate> = { status: "completed", startAt: START_TIME_MS - DAY_MS };

const FORMER_MEMBER: Partial<PlannedDate> = { firstNames: { maya: "Maya" } };

function buildCancellation(reason: Cancellation["reason"], cancelledBy: string | null = null): Partial<PlannedDate> {
  return { status: "cancelled", cancellation: { reason, cancelledBy, cancelledAt: START_TIME_MS } };
}

function createDateBackend(overrides: Partial<PlannedDate> = {}) {
  const backend = createMemberBackend();
  backend.setDocument("dates", "date-1", buildPlannedDate(overrides));
  return backend;
}

describe("DateDetailScreen", () => {
  async function openDate(backend = createDateBackend()) {
    const { calendar } = await renderApp(backend);
    await openScreen("DateDetail", { dateId: "date-1" });
    return { backend, calendar };
  }

  it("shows a skeleton while the date loads", async () => {
    const backend = createDateBackend();
    backend.setReadFault("dates", "pending");

    await openDate(backend);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it.each<[string, Partial<PlannedDate>]>([
    ["Theo has arrived and is waiting for you.", { startAt: START_TIME_MS, checkinB: START_TIME_MS }],
    ["Waiting for Theo", { startAt: START_TIME_MS, checkinA: START_TIME_MS }],
    ["Theo is running 10 minutes late.", { runningLateMinutes: { theo: 10 } }],
    ["Theo and the venue know you’re 5 minutes late.", { runningLateMinutes: { maya: 5 } }],
    ["Check-in closed at 11:55", { startAt: START_TIME_MS - 35 * MINUTE_MS }],
    ["Theo didn’t check in", { status: "noShow", checkinA: START_TIME_MS }],
    ["You missed this date", { status: "noShow", checkinB: START_TIME_MS }],
    ["Neither of you checked in", { status: "noShow" }],
    ["You cancelled this date", buildCancellation("memberCancelled", USER_ID)],
    ["Theo cancelled this date", buildCancellation("memberCancelled", OTHER_USER_ID)],
    [
      "A former member cancelled this date",
      { ...buildCancellation("memberCancelled", OTHER_USER_ID), ...FORMER_MEMBER },
    ],
    ["You & a former member", FORMER_MEMBER],
    ["The venue couldn’t take your booking", buildCancellation("venueDeclined")],
    ["The venue had to cancel your table", buildCancellation("venueCancelled")],
    ["The venue didn’t confirm in time", buildCancellation("holdExpired")],
  ])("shows “%s”", async (expectedText, overrides) => {
    await openDate(createDateBackend(overrides));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each<[string, RegExp, Partial<PlannedDate>]>([
    ["MemberProfile", /You & Theo/, {}],
    ["VenueDetail", /12 Harbour Row/, {}],
    ["Openers", /3 of 3 left today/, {}],
    ["DateCompanion", /Calm my nerves/, {}],
    ["CheckIn", /^Check in$/, { startAt: START_TIME_MS }],
    ["TableMenu", /Order at your table/, { status: "checkedIn", startAt: START_TIME_MS }],
    ["Feedback", /Give feedback/, COMPLETED],
    ["PhotoReveal", /Their photo/, COMPLETED],
    ["Chats", /Your chats/, COMPLETED],
  ])("links to %s", async (expectedRouteName, buttonName, overrides) => {
    await openDate(createDateBackend(overrides));

    await pressButton(buttonName);

    expect(getCurrentRoute()?.name).toBe(expectedRouteName);
  });

  it("links a pair’s second date to their conversation", async () => {
    const backend = createDateBackend(COMPLETED);
    backend.setDocument("conversations", "conversation-1", buildConversation({ dateId: "first-date" }));
    await openDate(backend);

    await pressButton(/Chat with Theo/);

    expect(getCurrentRoute()).toMatchObject({ name: "ChatThread", params: { conversationId: "conversation-1" } });
  });

  it("counts a hold down", async () => {
    await openDate(createDateBackend({ status: "held" }));

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("01:59")).toBeOnTheScreen();
  });

  it("plays a haptic when the venue confirms", async () => {
    const { backend } = await openDate(createDateBackend({ status: "held" }));

    await act(async () => backend.setDocument("dates", "date-1", { status: "confirmed" }));

    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it.each([
    [null, "Pick another table"],
    ["date-2", "See your new table"],
  ])("follows a released date’s request with dateId=%s", async (dateId, expectedLabel) => {
    const backend = createDateBackend(buildCancellation("venueDeclined"));
    backend.setDocument("dateRequests", "request-1", buildDateRequest({ status: "accepted", dateId }));

    await openDate(backend);

    expect(screen.getByRole("button", { name: expectedLabel })).toBeOnTheScreen();
  });

  it("offers only Today after a date with an erased member", async () => {
    await openDate(
      createDateBackend({ status: "noShow", memberIds: [USER_ID, ERASED_USER_ID], firstNames: { maya: "Maya" } }),
    );

    expect(screen.getByRole("button", { name: "Back to Today" })).toBeOnTheScreen();
  });

  it("cancels after a confirmation", async () => {
    const { backend } = await openDate();

    await pressButton(/Cancel date/);
    await pressButton("Cancel the date");

    expect(backend.mockCall("cancelDate")).toHaveBeenCalledWith({ dateId: "date-1" });
  });

  it("warns before a late cancellation", async () => {
    await openDate(createDateBackend({ startAt: START_TIME_MS + 3 * HOUR_MS - 1 }));

    await pressButton(/Cancel date/);

    expect(screen.getByText("This is a late cancellation")).toBeOnTheScreen();
  });

  it("offers no cancellation once the other member has checked in", async () => {
    await openDate(createDateBackend({ startAt: START_TIME_MS, checkinB: START_TIME_MS }));

    expect(screen.queryByText("Cancel date")).toBeNull();
  });

  it("offers no delay announcement more than 4 hours before the start", async () => {
    await openDate(createDateBackend({ startAt: START_TIME_MS + 4 * HOUR_MS + MINUTE_MS }));

    expect(screen.queryByText("Running late")).toBeNull();
  });

  it("announces a delay", async () => {
    const { backend } = await openDate(createDateBackend({ startAt: START_TIME_MS + 4 * HOUR_MS }));

    await pressButton("Running late");
    await fireEventAsync.press(screen.getByRole("radio", { name: "20 minutes" }));
    await pressButton("Let them know");

    expect(backend.mockCall("setRunningLate")).toHaveBeenCalledWith({ dateId: "date-1", minutes: 20 });
  });

  it("shares the first name, venue and time", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await openDate();

    await pressButton("Share");

    expect(shareSpy).toHaveBeenCalledWith({
      message: "I’m meeting Theo at Marlowe’s, 12 Harbour Row, on Saturday 16 January at 19:00.",
    });
  });

  it.each([
    ["saved", "Added to your calendar."],
    ["denied", "Allow calendar access in your phone’s Settings, then try again."],
  ] as const)("reports the calendar result %s", async (result, expectedText) => {
    const { calendar } = await openDate();
    jest.spyOn(calendar, "addEvent").mockResolvedValue(result);

    await pressButton("Add to calendar");

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("disables check-in while offline", async () => {
    await openDate(createDateBackend({ startAt: START_TIME_MS }));

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Check in" })).toBeDisabled();
  });
});

describe("DatesScreen", () => {
  async function openDatesTab(backend = createMemberBackend()) {
    await renderApp(backend);
    await openScreen("MemberTabs", { screen: "Dates" });
  }

  it.each([
    ["Requests", "No open requests"],
    ["Upcoming", "No table booked yet"],
    ["Past", "It’s all ahead of you"],
  ])("shows the empty state of %s", async (segment, expectedTitle) => {
    await openDatesTab();

    await fireEventAsync.press(screen.getByRole("tab", { name: segment }));

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("shows a failed read", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("dates", "timeout");

    await openDatesTab(backend);

    expect(screen.getByText("We couldn’t load this")).toBeOnTheScreen();
  });

  it("counts only the requests that wait for the member", async () => {
    const backend = createMemberBackend();
    backend.setDocument("dateRequests", "sent", buildDateRequest({ id: "sent" }));
    backend.setDocument(
      "dateRequests",
      "received",
      buildDateRequest({ id: "received", fromUser: "theo", toUser: "maya" }),
    );
    backend.setDocument("dateRequests", "accepted", buildDateRequest({ id: "accepted", status: "accepted" }));

    await openDatesTab(backend);

    expect(screen.getByRole("tab", { name: "Dates, 2 new" })).toBeOnTheScreen();
  });

  it("lists live requests before ended ones, and none that has a date", async () => {
    const backend = createMemberBackend();
    backend.setDocument("dateRequests", "ended", buildDateRequest({ id: "ended", status: "declined" }));
    backend.setDocument("dateRequests", "live", buildDateRequest({ id: "live", status: "accepted" }));
    backend.setDocument(
      "dateRequests",
      "booked",
      buildDateRequest({ id: "booked", status: "accepted", dateId: "date-1" }),
    );

    await openDatesTab(backend);

    expect(screen.getAllByRole("button", { name: /^You asked/ }).map(({ props }) => props.accessibilityLabel)).toEqual([
      "You asked Theo, Sat 16 Jan · Wine bar, Pick a table",
      "You asked Theo, Today · Wine bar, Declined",
    ]);
  });
});

describe("dates after a restart with no network", () => {
  async function openSegment(name: string) {
    await openScreen("MemberTabs", { screen: "Dates" });
    await fireEventAsync.press(screen.getByRole("tab", { name }));
  }

  async function openListItem(name: RegExp) {
    await pressButton(name);
    await advanceTime(2 * SECOND_MS);
  }

  it.each<[string, Partial<PlannedDate>]>([
    ["Upcoming", {}],
    ["Past", COMPLETED],
  ])("opens a date that only the %s list has shown", async (segment, overrides) => {
    const backend = createDateBackend(overrides);
    await renderApp(backend);
    await openSegment(segment);

    await restartOffline(backend);
    await openSegment(segment);
    await openListItem(/^Theo at Marlowe’s/);

    expect(screen.getByText("12 Harbour Row")).toBeOnTheScreen();
  });

  it.each([
    ["pending", "Waiting for Theo"],
    ["declined", "Theo said no this time"],
  ] as const)("opens a %s request that only the list has shown", async (status, expectedTitle) => {
    const backend = createMemberBackend();
    backend.setDocument("dateRequests", "request-1", buildDateRequest({ status }));
    await renderApp(backend);
    await openSegment("Requests");

    await restartOffline(backend);
    await openSegment("Requests");
    await openListItem(/^You asked Theo/);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it("shows a confirmation that arrived after the date was last opened", async () => {
    const backend = createDateBackend({ status: "held" });
    await renderApp(backend);
    await openScreen("DateDetail", { dateId: "date-1" });
    await screen.unmountAsync();
    backend.setDocument("dates", "date-1", { status: "confirmed" });
    await renderApp(backend);

    await restartOffline(backend);
    await openScreen("DateDetail", { dateId: "date-1" });

    expect(screen.getByRole("button", { name: "Check in" })).toBeOnTheScreen();
  });
});

describe("NextStepCard", () => {
  it.each<[string, Partial<PlannedDate>]>([
    ["CheckIn", { startAt: START_TIME_MS }],
    ["DateDetail", { startAt: START_TIME_MS, checkinA: START_TIME_MS }],
    ["TableMenu", { status: "checkedIn", startAt: START_TIME_MS }],
    ["Feedback", COMPLETED],
  ])("leads from Today to %s", async (expectedRouteName, overrides) => {
    await renderApp(createDateBackend(overrides));

    await pressButton(/^Next step:/);

    expect(getCurrentRoute()).toMatchObject({ name: expectedRouteName, params: { dateId: "date-1" } });
  });

  it("disappears once feedback is given", async () => {
    const backend = createDateBackend(COMPLETED);
    backend.setDocument("feedback", "date-1_maya", { dateId: "date-1", userId: USER_ID });

    await renderApp(backend);

    expect(screen.queryByText("Next step")).toBeNull();
  });
});
