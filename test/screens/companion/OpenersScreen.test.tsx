import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { ActionError } from "@/domain/ActionError";
import { getOpenerSetId } from "@/domain/models/companion";
import type { Quota } from "@/domain/quota";
import { HOUR_MS } from "@/domain/time";
import { buildPlannedDate } from "@/test/builders/dates";

import { createMemberBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { openScreen, renderApp, setOnline } from "../support/renderApp";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

async function openOpeners(backend = createMemberBackend()) {
  backend.setDocument("dates", "date-1", buildPlannedDate());
  await renderApp(backend);
  await openScreen("Openers", { dateId: "date-1" });
  return backend.mockCall("draftOpeners");
}

function createBackendWithOpeners(usedCount: number) {
  const backend = createMemberBackend();
  backend.setDocument("openers", getOpenerSetId("date-1", USER_ID), { openers: ["First?", "Second?", "Third?"] });
  backend.setDocument("usage", USER_ID, {
    openers: { count: usedCount, resetsAt: Date.now() + HOUR_MS, timeZone: "Europe/London" },
  });
  return backend;
}

describe("OpenersScreen", () => {
  it("shows stored openers without a request", async () => {
    const draftCall = await openOpeners(createBackendWithOpeners(1));

    expect(screen.getByText("Second?")).toBeOnTheScreen();
    expect(draftCall).not.toHaveBeenCalled();
  });

  it("shows the remaining uses", async () => {
    await openOpeners(createBackendWithOpeners(1));

    expect(screen.getByText("2 of 3 assists left today")).toBeOnTheScreen();
  });

  it("shows no limit for the pro tier", async () => {
    await openOpeners(createMemberBackend("pro"));

    expect(screen.getByText("Unlimited opener assists")).toBeOnTheScreen();
  });

  it("copies an opener", async () => {
    await openOpeners(createBackendWithOpeners(1));

    await pressButton("Copy opener 2");

    expect(setStringAsync).toHaveBeenCalledWith("Second?");
  });

  it("shows a skeleton while it drafts", async () => {
    await openOpeners();

    await pressButton("Draft openers");

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("shows the openers of the response before the listener delivers", async () => {
    const draftCall = await openOpeners();
    draftCall.mockResolvedValue({ openers: ["A?", "B?", "C?"] });

    await pressButton("Draft openers");

    expect(screen.getByText("B?")).toBeOnTheScreen();
  });

  it("keeps the previous openers when the model is unavailable", async () => {
    const draftCall = await openOpeners(createBackendWithOpeners(1));
    draftCall.mockRejectedValue(new ActionError("modelUnavailable", "Injected failure"));

    await pressButton("Draft three new ones");

    expect(screen.getByText("The companion is unavailable, try again")).toBeOnTheScreen();
    expect(screen.getByText("Second?")).toBeOnTheScreen();
  });

  it("repeats the draftId after a failure", async () => {
    const draftCall = await openOpeners();
    draftCall.mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await pressButton("Draft openers");
    await pressButton("Draft openers");

    expect(draftCall.mock.calls[1]).toEqual(draftCall.mock.calls[0]);
  });

  it("uses a new draftId after a success", async () => {
    const draftCall = await openOpeners(createBackendWithOpeners(1));
    draftCall.mockResolvedValue({ openers: ["A?", "B?", "C?"] });

    await pressButton("Draft three new ones");
    await pressButton("Draft three new ones");

    expect(new Set(draftCall.mock.calls.map(([{ draftId }]) => draftId)).size).toBe(2);
  });

  it("shows the limit without a request when no use is left", async () => {
    const draftCall = await openOpeners(createBackendWithOpeners(3));

    await pressButton("Draft three new ones");

    expect(screen.getByRole("button", { name: "See Plus" })).toBeOnTheScreen();
    expect(draftCall).not.toHaveBeenCalled();
  });

  it("shows the limit when the server refuses", async () => {
    const quota: Quota = { name: "openers", tier: "free", limit: 3, usedCount: 3, remainingCount: 0, resetsAt: null };
    const draftCall = await openOpeners();
    draftCall.mockRejectedValue(new ActionError("quotaExceeded", "Injected refusal", { quota }));

    await pressButton("Draft openers");

    expect(screen.getByText("Free includes 3 opener assists a day.")).toBeOnTheScreen();
  });

  it("disables drafting while offline", async () => {
    await openOpeners();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Draft openers" })).toBeDisabled();
  });

  it("offers a retry when the openers fail to load", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("openers", "timeout");

    await openOpeners(backend);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});
