import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import { getFeedbackId } from "@/domain/models/feedback";
import type { DateStatus } from "@/domain/models/plannedDate";
import { buildPlannedDate } from "@/test/builders/dates";

import { createMemberBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const FEEDBACK_ID = getFeedbackId("date-1", USER_ID);
const NOTES_LABEL = "Private notes for your companion";
const ANSWERS = { dateId: "date-1", met: true, rating: 4, again: true, notes: "Very funny" };

async function openFeedback(status: DateStatus, backend = createMemberBackend()) {
  backend.setDocument("dates", "date-1", buildPlannedDate({ status }));
  await renderApp(backend);
  await openScreen("Feedback", { dateId: "date-1" });
  return backend;
}

async function selectOption(name: string) {
  await fireEventAsync.press(screen.getByRole("radio", { name }));
}

async function submitAnswers() {
  await selectOption("We met");
  await selectOption("4 of 5, Really good");
  await selectOption("Yes, gladly");
  await fireEventAsync.changeText(screen.getByLabelText(NOTES_LABEL), ANSWERS.notes);
  await pressButton("Send feedback");
}

describe("FeedbackScreen", () => {
  it("sends the answers", async () => {
    const backend = await openFeedback("completed");

    await submitAnswers();

    expect(backend.mockCall("submitFeedback")).toHaveBeenCalledWith(ANSWERS);
  });

  it("stays open, with no discard prompt, after a block", async () => {
    await openFeedback("completed");
    await fireEventAsync.changeText(screen.getByLabelText(NOTES_LABEL), ANSWERS.notes);

    await pressButton("Safety");
    await pressButton(/Block Theo/);
    await pressButton("Block");

    expect(getCurrentRoute()?.name).toBe("Feedback");
    expect(screen.queryByText("Discard your changes?")).toBeNull();
  });

  it("marks a missing rating", async () => {
    await openFeedback("completed");
    await selectOption("We met");

    await pressButton("Send feedback");

    expect(screen.getByText("Light one to five candles.")).toBeOnTheScreen();
  });

  it("warns before it ends ordering on a checked-in date", async () => {
    const backend = await openFeedback("checkedIn");

    await submitAnswers();

    expect(screen.getByText(/ends the date, and ordering at the table/)).toBeOnTheScreen();
    expect(backend.mockCall("submitFeedback")).not.toHaveBeenCalled();
  });

  it("warns that met=false closes the chat", async () => {
    await openFeedback("completed");

    await selectOption("We didn’t meet");

    expect(screen.getByText("This closes your chat with Theo for good.")).toBeOnTheScreen();
  });

  it("sends met=false with no rating after a confirmation", async () => {
    const backend = await openFeedback("completed");
    await selectOption("We didn’t meet");

    await pressButton("Send feedback");
    await pressButton("Yes, send it");

    expect(backend.mockCall("submitFeedback").mock.calls).toMatchObject([[{ met: false, rating: null }]]);
  });

  it("keeps the notes after a failure", async () => {
    const backend = await openFeedback("completed");
    backend.mockCall("submitFeedback").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await submitAnswers();

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue(ANSWERS.notes);
  });

  it("opens the reveal once the feedback is stored, before the action responds", async () => {
    const backend = await openFeedback("completed");
    await submitAnswers();

    await act(async () => backend.setDocument("feedback", FEEDBACK_ID, { ...ANSWERS, userId: USER_ID }));

    expect(getCurrentRoute()).toMatchObject({ name: "PhotoReveal", params: { dateId: "date-1" } });
  });

  it("opens the reveal once the action responds, before the listener delivers", async () => {
    const backend = await openFeedback("completed");
    backend.mockCall("submitFeedback").mockResolvedValue({ feedback: ANSWERS });

    await submitAnswers();

    expect(getCurrentRoute()).toMatchObject({ name: "PhotoReveal" });
  });

  it("shows stored feedback in place of the form", async () => {
    const backend = createMemberBackend();
    backend.setDocument("feedback", FEEDBACK_ID, { ...ANSWERS, userId: USER_ID });

    await openFeedback("completed", backend);

    expect(screen.getByText("Really good · 4 of 5")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Send feedback" })).toBeNull();
  });

  it("shows no form before check-in", async () => {
    await openFeedback("confirmed");

    expect(screen.getByText("Nothing to tell yet")).toBeOnTheScreen();
  });

  it("disables sending while offline", async () => {
    await openFeedback("completed");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send feedback" })).toBeDisabled();
  });

  it("shows a skeleton while it loads", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("feedback", "pending");

    await openFeedback("completed", backend);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });
});

describe("PreferenceMemoryScreen", () => {
  async function openMemory(backend = createMemberBackend()) {
    await renderApp(backend);
    await openScreen("PreferenceMemory");
    return backend.mockCall("removeMemoryTraits");
  }

  function createBackendWithMemory() {
    const backend = createMemberBackend();
    backend.setDocument("preferenceMemories", USER_ID, { liked: ["humour"], disliked: ["quick"] });
    return backend;
  }

  it("shows an empty state before any feedback", async () => {
    await openMemory();

    expect(screen.getByText("A blank page")).toBeOnTheScreen();
  });

  it("removes one trait", async () => {
    const removeCall = await openMemory(createBackendWithMemory());

    await pressButton("Forget Moves quickly");

    expect(removeCall).toHaveBeenCalledWith({ traits: ["quick"] });
  });

  it("removes every trait after a confirmation", async () => {
    const removeCall = await openMemory(createBackendWithMemory());

    await pressButton("Forget everything");
    await pressButton("Yes, forget it all");

    expect(removeCall).toHaveBeenCalledWith({ traits: expect.arrayContaining(["humour", "quick"]) });
  });

  it("says why a removal fails offline", async () => {
    await openMemory(createBackendWithMemory());
    await setOnline(false);

    await pressButton("Forget Humour");

    expect(screen.getByText("You’re offline. Reconnect and try again.")).toBeOnTheScreen();
  });

  it("offers a retry when the memory fails to load", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("preferenceMemories", "timeout");

    await openMemory(backend);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
