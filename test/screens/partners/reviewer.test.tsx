import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { ActionError } from "@/domain/ActionError";
import { buildSuspension, type Submission } from "@/domain/models/review";
import type { Report } from "@/domain/models/safety";
import { ERASED_USER_ID } from "@/domain/models/user";
import { DAY_MS, HOUR_MS } from "@/domain/time";
import { buildSummary, buildVenue } from "@/test/builders/accounts";
import { ARTICLE_CONTENT, buildSubmission, buildVenueSubmission, COACH_DETAILS } from "@/test/builders/partners";
import { START_TIME_MS } from "@/test/support/startTime";

import { createAccountBackend } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const COACH = buildSubmission({ id: "nadia", kind: "coach", ownerId: "nadia", content: COACH_DETAILS });
const ARTICLE = buildSubmission({ id: "article-1", kind: "article", ownerId: "nadia", content: ARTICLE_CONTENT });
const APPROVED_VENUE = buildVenueSubmission(buildVenue("marlowes", "owner"));
const REPORT: Report = {
  id: "report",
  reporterId: "ana",
  targetUserId: "theo",
  reason: "harassment",
  details: "",
  status: "open",
  createdAt: START_TIME_MS,
  evidence: {
    profile: buildSummary("theo", { firstName: "Theo" }),
    photoIds: ["photo"],
    lateCancellations: [{ cancelledAt: START_TIME_MS, isBlock: true }],
    messages: [{ author: "target", body: "Answer me.", sentAt: START_TIME_MS }],
  },
};

async function renderConsole(...submissions: Submission[]) {
  const backend = createAccountBackend({ role: "reviewer" });
  submissions.forEach((submission) => backend.setDocument("submissions", submission.id, submission));
  await renderApp(backend);
  return backend;
}

async function openSubmission(submission: Submission) {
  const backend = await renderConsole(COACH, submission);
  await openScreen("ReviewSubmission", { submissionId: submission.id });
  return backend;
}

async function openReport(overrides: Partial<Report> = {}) {
  const backend = createAccountBackend({ role: "reviewer" });
  backend.setDocument("reports", REPORT.id, { ...REPORT, ...overrides });
  await renderApp(backend);
  await fireEventAsync.press(screen.getByRole("tab", { name: "Reports, 1 new" }));
  await pressButton(/^Harassment or abuse/);
  await advanceTime(1000);
  return backend;
}

async function toggleSuggestion(name: string) {
  await fireEventAsync.press(screen.getByRole("checkbox", { name }));
}

describe("the queues", () => {
  it("counts only pending submissions", async () => {
    await renderConsole(COACH, APPROVED_VENUE);

    expect(screen.getByRole("tab", { name: "Coaches, 1 new" })).toBeOnTheScreen();
    expect(screen.queryByRole("tab", { name: "Venues, 1 new" })).toBeNull();
  });

  it("lists the oldest first", async () => {
    const pendingVenue = { ...APPROVED_VENUE, reviewStatus: "pending" } as const;
    await renderConsole(
      { ...pendingVenue, id: "newer", submittedAt: START_TIME_MS - HOUR_MS },
      { ...pendingVenue, id: "older", submittedAt: START_TIME_MS - 2 * DAY_MS },
    );

    const [firstBadge, secondBadge] = screen.getAllByText(/^Waiting \d/);

    expect(firstBadge).toHaveTextContent("Waiting 2 days");
    expect(secondBadge).toHaveTextContent("Waiting 1 hour");
  });

  it("shows the empty state", async () => {
    await renderConsole(APPROVED_VENUE);

    expect(screen.getByText("All caught up")).toBeOnTheScreen();
  });

  it("offers a retry if a queue cannot load", async () => {
    const backend = createAccountBackend({ role: "reviewer" });
    backend.setReadFault("submissions", "internal");

    await renderApp(backend);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("leads from an approved venue to the suspension of its owner", async () => {
    await renderConsole(APPROVED_VENUE);
    await fireEventAsync.press(screen.getByRole("tab", { name: "Approved" }));
    await pressButton(/^Marlowe’s/);

    await pressButton(/^Suspend Marlowe’s/);

    expect(getCurrentRoute()).toMatchObject({ name: "SuspendUser", params: { userId: "owner", reportId: null } });
  });
});

describe("ReviewSubmissionScreen", () => {
  it("approves the revision on screen", async () => {
    const backend = await openSubmission(COACH);

    await pressButton("Approve");

    expect(backend.mockCall("approveSubmission")).toHaveBeenCalledWith({ submissionId: "nadia", revisionId: "first" });
  });

  it("withholds the decision when a new revision arrives", async () => {
    const backend = await openSubmission(COACH);

    await act(async () => backend.setDocument("submissions", "nadia", { revisionId: "second" }));

    expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
  });

  it("approves a new revision once it is acknowledged", async () => {
    const backend = await openSubmission(COACH);
    await act(async () => backend.setDocument("submissions", "nadia", { revisionId: "second" }));

    await pressButton("Read the new version");
    await pressButton("Approve");

    expect(backend.mockCall("approveSubmission")).toHaveBeenCalledWith({ submissionId: "nadia", revisionId: "second" });
  });

  it("shows only the lines that an edit changed", async () => {
    await openSubmission({
      ...ARTICLE,
      approvedContent: { ...ARTICLE_CONTENT, body: "Same.\n\nOld." },
      content: { ...ARTICLE_CONTENT, body: "Same.\n\nNew." },
    });

    const changedLines = screen.getAllByLabelText(/^(Added|Removed): /);

    expect(changedLines.map(({ props }) => props["aria-label"])).toEqual(["Removed: Old.", "Added: New."]);
  });

  it("shows the address behind each link of an article", async () => {
    await openSubmission(ARTICLE);

    expect(screen.getByText("https://example.com/breathing")).toBeOnTheScreen();
  });

  it("shows why an approval failed", async () => {
    const backend = await openSubmission(COACH);
    backend.mockCall("approveSubmission").mockRejectedValue(new ActionError("alreadyDecided", "Injected refusal"));

    await pressButton("Approve");

    expect(screen.getByText("This has already been decided or withdrawn.")).toBeOnTheScreen();
  });

  it("cannot reject while an approval is pending", async () => {
    await openSubmission(COACH);

    await pressButton("Approve");

    expect(screen.getByRole("button", { name: "Reject" })).toBeDisabled();
  });

  it("says why a cached submission cannot be decided", async () => {
    const backend = await openSubmission(COACH);
    await screen.unmountAsync();
    backend.setReadFault("submissions", "pending");
    await renderApp(backend);

    await openScreen("ReviewSubmission", { submissionId: COACH.id });

    expect(screen.getByText(/^This is a saved copy/)).toBeOnTheScreen();
  });

  it("cannot decide offline", async () => {
    await openSubmission(COACH);

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Approve" })).toBeDisabled();
  });
});

describe("RejectSubmissionScreen", () => {
  it("requires a reason", async () => {
    await openSubmission(COACH);
    await pressButton("Reject");

    await pressButton("Reject and send reason");

    expect(screen.getByText("Give a reason.")).toBeOnTheScreen();
  });

  it("removes a suggested reason on a second tap", async () => {
    await openSubmission(COACH);
    await pressButton("Reject");
    await fireEventAsync.changeText(screen.getByLabelText("Reason"), "Nearly there.");

    await toggleSuggestion("Promises");
    await toggleSuggestion("Promises");

    expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Nearly there.");
  });

  it("sends the typed and the suggested reason with the revision", async () => {
    const backend = await openSubmission(COACH);
    await pressButton("Reject");

    await fireEventAsync.changeText(screen.getByLabelText("Reason"), "Nearly there.");
    await toggleSuggestion("Promises");
    await pressButton("Reject and send reason");

    expect(backend.mockCall("rejectSubmission")).toHaveBeenCalledWith({
      submissionId: "nadia",
      revisionId: "first",
      reason: "Nearly there. Please don’t promise results.",
    });
  });
});

describe("ReviewReportScreen", () => {
  it("shows the copied evidence", async () => {
    await openReport();

    expect(screen.getByText("Answer me.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Photo 1 of Theo")).toBeOnTheScreen();
    expect(screen.getByText("1 in all, 1 by blocking someone")).toBeOnTheScreen();
  });

  it("dismisses after a confirmation", async () => {
    const backend = await openReport();

    await pressButton("Dismiss");
    await pressButton("Dismiss report");

    expect(backend.mockCall("dismissReport")).toHaveBeenCalledWith({ reportId: "report" });
  });

  it("suspends the reported member with a reason", async () => {
    const backend = await openReport();

    await pressButton("Suspend");
    await toggleSuggestion("Scam");
    await pressButton("Suspend account");

    expect(backend.mockCall("suspendUser")).toHaveBeenCalledWith({
      userId: "theo",
      reportId: "report",
      reason: "Scam or spam.",
    });
  });

  it.each([
    ["the companion", null],
    ["an erased account", ERASED_USER_ID],
  ])("offers no suspension for a report about %s", async (_description, targetUserId) => {
    await openReport({ targetUserId, evidence: { profile: null, photoIds: [], lateCancellations: [], messages: [] } });

    expect(screen.getByText("There’s no account to suspend.")).toBeOnTheScreen();
  });
});

describe("SuspendedUsersScreen", () => {
  it("shows the empty state", async () => {
    await renderConsole();

    await pressButton("Suspended accounts");

    expect(screen.getByText("Nobody is suspended")).toBeOnTheScreen();
  });

  it("lifts an inherited suspension after a confirmation", async () => {
    const backend = createAccountBackend({ role: "reviewer" });
    backend.setDocument("suspensions", "theo", buildSuspension({ userId: "theo", suspendedAt: START_TIME_MS }));
    await renderApp(backend);
    await openScreen("SuspendedUsers");

    await pressButton("Lift suspension of New account");
    await pressButton("Yes, lift it");

    expect(backend.mockCall("liftSuspension")).toHaveBeenCalledWith({ userId: "theo" });
  });
});

describe("SuspendedScreen", () => {
  it("opens an email to support", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await renderApp(createAccountBackend({ status: "suspended" }));

    await pressButton("Contact support");

    expect(openUrl).toHaveBeenCalledWith(expect.stringMatching(/^mailto:/));
  });

  it("leads to Settings", async () => {
    await renderApp(createAccountBackend({ status: "suspended" }));

    await pressButton("Sign out or delete account");

    expect(getCurrentRoute()?.name).toBe("Settings");
  });
});
