import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { ActionError } from "@/domain/ActionError";
import { type CompanionMessage, getCompanionMessageId } from "@/domain/models/companion";
import { buildPlannedDate } from "@/test/builders/dates";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";

import { createMemberBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

async function openCompanion(backend = createMemberBackend()) {
  await renderApp(backend);
  await openScreen("MemberTabs", { screen: "Companion" });
  return backend;
}

function storeMessage(backend: FakeBackend, id: string, fields: Partial<CompanionMessage>) {
  backend.setDocument("companionMessages", id, {
    id,
    userId: USER_ID,
    author: "companion",
    dateId: null,
    createdAt: 1,
    ...fields,
  });
}

async function typeMessage(text: string) {
  await fireEventAsync.changeText(screen.getByLabelText("Tell me anything"), text);
}

async function sendMessage(text: string) {
  await typeMessage(text);
  await pressButton("Send");
}

describe("CompanionScreen", () => {
  it.each([
    ["free", "AI · Standard model"],
    ["pro", "AI · Most capable model"],
  ] as const)("names the model of the %s tier", async (tier, expectedLabel) => {
    await openCompanion(createMemberBackend(tier));

    expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
  });

  it("shows a skeleton while the history loads", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("companionMessages", "pending");

    await openCompanion(backend);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("offers a retry when the history fails to load", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("companionMessages", "timeout");

    await openCompanion(backend);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("shows a pending indicator until the message is stored", async () => {
    const backend = await openCompanion();
    await sendMessage("Hello");
    expect(screen.getByText("Thinking…")).toBeOnTheScreen();
    const [{ clientMessageId }] = backend.mockCall("sendCompanionMessage").mock.lastCall;

    await act(async () =>
      storeMessage(backend, getCompanionMessageId(clientMessageId, USER_ID), { author: "member", body: "Hello" }),
    );

    expect(screen.queryByText("Thinking…")).toBeNull();
  });

  it("keeps the typed text when the model is unavailable", async () => {
    const backend = await openCompanion();
    backend.mockCall("sendCompanionMessage").mockRejectedValue(new ActionError("modelUnavailable", "Injected failure"));

    await sendMessage("Hello");

    expect(screen.getByText("The companion is unavailable, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText("Tell me anything")).toHaveDisplayValue("Hello");
  });

  it("repeats the clientMessageId on a retry", async () => {
    const sendCall = (await openCompanion()).mockCall("sendCompanionMessage");
    sendCall.mockRejectedValue(new ActionError("timeout", "Injected timeout"));
    await sendMessage("Hello");

    await pressButton("Send");

    expect(sendCall.mock.calls[1]).toEqual(sendCall.mock.calls[0]);
  });

  it("disables Send for a message over the length limit", async () => {
    await openCompanion();

    await typeMessage("a".repeat(1001));

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("disables Send while offline", async () => {
    await openCompanion();
    await typeMessage("Hello");

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  });

  it("offers the emergency number for an unsent message while offline", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openCompanion();
    await setOnline(false);
    await typeMessage("I don’t feel safe");

    await pressButton("Call 999");

    expect(openUrl).toHaveBeenCalledWith("tel:999");
  });

  it("opens the report form for a reply", async () => {
    const backend = createMemberBackend();
    storeMessage(backend, "reply-1", { body: "A pause is allowed." });
    await openCompanion(backend);

    await pressButton("Companion: A pause is allowed.");
    await pressButton(/Report this reply/);

    expect(getCurrentRoute()).toMatchObject({ name: "Report", params: { kind: "companion", messageId: "reply-1" } });
  });

  it("clears the chat after a confirmation", async () => {
    const backend = await openCompanion();

    await pressButton("Companion options");
    await pressButton("Clear the chat");
    await pressButton("Yes, clear it");

    expect(backend.mockCall("clearCompanionChat").mock.calls).toEqual([[{ dateId: null }]]);
  });
});

describe("DateCompanionScreen", () => {
  async function openDateCompanion() {
    const backend = createMemberBackend();
    backend.setDocument("dates", "date-1", buildPlannedDate());
    await renderApp(backend);
    await openScreen("DateCompanion", { dateId: "date-1" });
    return backend;
  }

  it("names the date in its greeting", async () => {
    await openDateCompanion();

    expect(screen.getByText(/16 Jan at 19:00: you, Theo and a table at Marlowe’s/)).toBeOnTheScreen();
  });

  it("sends a suggestion with the dateId", async () => {
    const backend = await openDateCompanion();

    await pressButton("Breathe with me");

    expect(backend.mockCall("sendCompanionMessage")).toHaveBeenCalledWith(
      expect.objectContaining({ dateId: "date-1", body: "Breathe with me" }),
    );
  });

  it("asks before Back discards a draft", async () => {
    await openDateCompanion();
    await typeMessage("What if");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});
