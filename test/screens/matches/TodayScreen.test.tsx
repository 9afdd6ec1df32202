import { act, screen } from "@testing-library/react-native";

import { navigationRef } from "@/app/navigation/navigationRef";
import { ActionError } from "@/domain/ActionError";
import type { Match } from "@/domain/models/match";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/domain/time";
import { buildSummary } from "@/test/builders/accounts";
import { buildDateRequest } from "@/test/builders/dates";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend, OTHER_USER_ID, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const MATCH: Match = {
  id: "match1",
  userA: USER_ID,
  userB: OTHER_USER_ID,
  deliveredTo: USER_ID,
  reason: "You both put honesty first.",
  deliveredAt: START_TIME_MS,
  status: "new",
};
const EMPTY_POOL = { status: "noCandidates", retryAfterMs: 15 * MINUTE_MS };
// The server's reads for a `refreshMatches` call that finds nothing due.
const REFRESH_READ_COUNT = 6;

/** A free member who has had today's match, and has answered all but `matches`. */
function createServedBackend(matches: Partial<Match>[], resetDelayMs = 12 * HOUR_MS): FakeBackend {
  const backend = createMemberBackend();
  const counter = { count: 1, resetsAt: START_TIME_MS + resetDelayMs, timeZone: "Europe/London" };
  backend.setDocument("usage", USER_ID, { matches: counter, lastMatchAt: START_TIME_MS });
  backend.mockCall("refreshMatches").mockResolvedValueOnce({ status: "notDue", retryAfterMs: resetDelayMs });
  matches.forEach((fields) => backend.setDocument("matches", fields.id ?? MATCH.id, { ...MATCH, ...fields }));
  return backend;
}

describe("a match card", () => {
  it("shows the candidate, the reason, the shared traits and the countdown", async () => {
    await renderApp(createServedBackend([MATCH]));

    expect(screen.getByText("Theo, 31")).toBeOnTheScreen();
    expect(screen.getByText("You both put honesty first.")).toBeOnTheScreen();
    expect(screen.getByLabelText("You both chose Honesty, Curiosity, Japanese")).toBeOnTheScreen();
    expect(screen.getByText("Your next introduction arrives in 12:00.")).toBeOnTheScreen();
  });

  it("opens the full profile with blurred photos", async () => {
    await renderApp(createServedBackend([MATCH]));

    await pressButton(/See profile/);

    const params = { userId: OTHER_USER_ID, showsOriginal: false };
    expect(getCurrentRoute()).toMatchObject({ name: "MemberProfile", params });
  });

  it("leads to a date request", async () => {
    await renderApp(createServedBackend([MATCH]));

    await pressButton("Request a date");

    const params = { otherUserId: OTHER_USER_ID, firstName: "Theo", matchId: MATCH.id };
    expect(getCurrentRoute()).toMatchObject({ name: "DateRequest", params });
  });

  it("leads to the live request that the candidate has sent", async () => {
    const backend = createServedBackend([MATCH]);
    const request = buildDateRequest({ fromUser: OTHER_USER_ID, toUser: USER_ID, memberIds: [OTHER_USER_ID, USER_ID] });
    backend.setDocument("dateRequests", request.id, request);
    await renderApp(backend);

    await pressButton("See the date request");

    expect(getCurrentRoute()).toMatchObject({ name: "RequestDetail", params: { requestId: request.id } });
  });

  it("passes only after a confirmation", async () => {
    const backend = createServedBackend([MATCH]);
    await renderApp(backend);

    await pressButton("Pass");
    expect(backend.mockCall("passMatch")).not.toHaveBeenCalled();
    await pressButton("Yes, pass");

    expect(backend.mockCall("passMatch")).toHaveBeenCalledWith({ matchId: MATCH.id });
  });

  it("says why it cannot be answered offline", async () => {
    await renderApp(createServedBackend([MATCH]));

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Request a date" })).toBeDisabled();
    expect(screen.getByText("You need a connection to answer.")).toBeOnTheScreen();
  });

  it("is replaced by the countdown when the candidate's summary is missing", async () => {
    await renderApp(createServedBackend([{ userB: "deleted" }]));

    expect(screen.getByText("One a day, chosen with care.")).toBeOnTheScreen();
  });

  it("is replaced by the countdown when the candidate's summary is denied", async () => {
    const backend = createServedBackend([MATCH]);
    backend.setReadFault("profileSummaries", "permissionDenied");

    await renderApp(backend);

    expect(screen.getByText("One a day, chosen with care.")).toBeOnTheScreen();
  });
});

describe("the list of matches", () => {
  it("has a card for each of today's matches", async () => {
    const backend = createServedBackend([MATCH, { id: "match2", userB: "sam" }]);
    backend.setDocument("profileSummaries", "sam", buildSummary("sam", { firstName: "Sam" }));

    await renderApp(backend);

    expect(screen.getAllByRole("button", { name: "Request a date" })).toHaveLength(2);
    expect(screen.getByLabelText("Introduction 1 of 2")).toBeOnTheScreen();
  });

  it("keeps an earlier match until it is 7 days old", async () => {
    await renderApp(createServedBackend([{ deliveredAt: START_TIME_MS - 7 * DAY_MS + MINUTE_MS }]));
    expect(screen.getByText("Last day to answer")).toBeOnTheScreen();

    await advanceTime(MINUTE_MS);

    expect(screen.queryByText("Earlier")).toBeNull();
  });

  it("omits an earlier match whose candidate's summary is missing", async () => {
    await renderApp(createServedBackend([{ userB: "deleted", deliveredAt: START_TIME_MS - DAY_MS }]));

    expect(screen.queryByText("Earlier")).toBeNull();
  });

  it("says that an opened match has ended when its candidate's summary is missing", async () => {
    await renderApp(createServedBackend([{ userB: "deleted" }]));

    await openScreen("MatchDetail", { matchId: MATCH.id });

    expect(screen.getByText("This introduction has ended")).toBeOnTheScreen();
  });

  it("loads a seventh match on request", async () => {
    const matches = [1, 2, 3, 4, 5, 6, 7].map((index) => ({ id: `m${index}`, deliveredAt: START_TIME_MS - DAY_MS }));
    await renderApp(createServedBackend(matches));

    await pressButton("Show earlier introductions");

    expect(screen.getAllByText("Theo, 31")).toHaveLength(7);
  });

  it("closes an opened earlier match once it is answered", async () => {
    const backend = createServedBackend([{ deliveredAt: START_TIME_MS - DAY_MS }]);
    await renderApp(backend);
    await pressButton(/Theo, 31/);
    expect(getCurrentRoute()?.name).toBe("MatchDetail");

    await act(async () => backend.setDocument("matches", MATCH.id, { status: "passed" }));

    expect(getCurrentRoute()?.name).toBe("Today");
  });

  it("paints from the phone's storage after a restart", async () => {
    const backend = createServedBackend([MATCH]);
    await renderApp(backend);
    await advanceTime(MINUTE_MS);
    await screen.unmountAsync();
    for (const collection of ["matches", "profileSummaries", "profiles", "usage", "plans"] as const) {
      backend.setReadFault(collection, "pending");
    }

    await renderApp(backend);

    expect(screen.getByText("Theo, 31")).toBeOnTheScreen();
  });

  it("shows a skeleton while it loads", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("matches", "pending");

    await renderApp(backend);

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("loads again after an error", async () => {
    const backend = createServedBackend([MATCH]);
    backend.setReadFault("matches", "timeout");
    await renderApp(backend);
    backend.setReadFault("matches", null);

    await pressButton("Try again");

    expect(screen.getByText("Theo, 31")).toBeOnTheScreen();
  });
});

describe("the next delivery", () => {
  it("is requested when the countdown ends", async () => {
    const backend = createServedBackend([], 2 * MINUTE_MS);
    await renderApp(backend);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText("00:01")).toBeOnTheScreen();
    expect(backend.mockCall("refreshMatches")).toHaveBeenCalledTimes(1);

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Choosing with care")).toBeOnTheScreen();
    expect(backend.mockCall("refreshMatches")).toHaveBeenCalledTimes(2);
  });

  it("counts down by the server's answer when the phone's clock runs ahead", async () => {
    const backend = createMemberBackend();
    backend.mockCall("refreshMatches").mockResolvedValue({ status: "notDue", retryAfterMs: 5 * MINUTE_MS });

    await renderApp(backend);

    expect(screen.getByText("00:05")).toBeOnTheScreen();
  });

  it("is requested again after the member has edited their preferences", async () => {
    const backend = createMemberBackend();
    backend.mockCall("refreshMatches").mockResolvedValue(EMPTY_POOL);
    await renderApp(backend);
    await pressButton("Edit preferences");
    backend.mockCall("refreshMatches").mockClear();

    await act(async () => navigationRef.goBack());

    expect(backend.mockCall("refreshMatches")).toHaveBeenCalledTimes(1);
  });

  it("waits for a connection", async () => {
    const backend = createServedBackend([], MINUTE_MS);
    await renderApp(backend);
    await setOnline(false);
    await advanceTime(MINUTE_MS);
    expect(screen.getByText("An introduction is due")).toBeOnTheScreen();

    await setOnline(true);

    expect(backend.mockCall("refreshMatches")).toHaveBeenCalledTimes(2);
  });

  it("can be retried after a failure", async () => {
    const backend = createMemberBackend();
    backend.mockCall("refreshMatches").mockRejectedValue(new ActionError("timeout", "Injected timeout"));
    await renderApp(backend);
    backend.mockCall("refreshMatches").mockResolvedValue(EMPTY_POOL);

    await pressButton("Try again");

    expect(screen.getByText("Nobody new just yet")).toBeOnTheScreen();
  });

  it("can be resumed while paused", async () => {
    const backend = createMemberBackend();
    backend.setDocument("profiles", USER_ID, { paused: true });
    await renderApp(backend);

    await pressButton("Resume introductions");

    expect(backend.mockCall("setMatchingPaused")).toHaveBeenCalledWith({ paused: false });
  });
});

describe("opening Today", () => {
  it("costs at most 40 reads with a week of Pro matches and nothing due", async () => {
    const matches = Array.from({ length: 42 }, (_, index) => ({ id: `match${index}`, userB: `candidate${index}` }));
    const backend = createServedBackend(matches);
    const documentListeners = jest.spyOn(backend, "subscribeToDocument");
    const queryListeners = jest.spyOn(backend, "subscribeToQuery");

    await renderApp(backend);

    const queryResults = await Promise.all(queryListeners.mock.calls.map(([spec]) => backend.fetchQuery(spec)));
    const queryReadCount = queryResults.reduce((sum, documents) => sum + Math.max(1, documents.length), 0);
    expect(documentListeners.mock.calls.length + queryReadCount + REFRESH_READ_COUNT).toBeLessThanOrEqual(40);
  });
});
