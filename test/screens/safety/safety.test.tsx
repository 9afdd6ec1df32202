import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { SafetyRoutes } from "@/app/safety/SafetyRoutes";
import { ActionError } from "@/domain/ActionError";
import { ERASED_USER_ID } from "@/domain/models/user";
import { buildPlannedDate } from "@/test/builders/dates";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend, OTHER_USER_ID, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { getCurrentRoute, openScreen, renderApp } from "../support/renderApp";

const MEMBER_TARGET: SafetyRoutes["Report"] = { kind: "member", userId: OTHER_USER_ID, firstName: "Theo" };

describe("SafetyButton", () => {
  async function openSafetySheet({ otherUserId = OTHER_USER_ID, countryCode = "GB" } = {}) {
    const backend = createMemberBackend();
    backend.setDocument("profiles", USER_ID, { countryCode });
    backend.setDocument("dates", "date-1", buildPlannedDate({ memberIds: [USER_ID, otherUserId] }));
    await renderApp(backend);
    await openScreen("DateDetail", { dateId: "date-1" });
    await pressButton("Safety");
    return backend;
  }

  it.each([
    ["GB", "999"],
    ["US", "911"],
    ["AU", "000"],
    ["DE", "112"],
  ])("dials the emergency number of countryCode=%s", async (countryCode, expectedNumber) => {
    const openUrlSpy = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openSafetySheet({ countryCode });

    await pressButton(`Emergency: call ${expectedNumber}`);

    expect(openUrlSpy).toHaveBeenCalledWith(`tel:${expectedNumber}`);
  });

  it("blocks after a confirmation", async () => {
    const backend = await openSafetySheet();

    await pressButton(/Block Theo/);
    await pressButton("Block");

    expect(backend.mockCall("blockUser").mock.calls).toEqual([[{ userId: OTHER_USER_ID }]]);
  });

  it("opens the report form", async () => {
    await openSafetySheet();

    await pressButton(/Report Theo/);

    expect(getCurrentRoute()).toMatchObject({ name: "Report", params: MEMBER_TARGET });
  });

  it("offers no report or block for an erased member", async () => {
    await openSafetySheet({ otherUserId: ERASED_USER_ID });

    expect(screen.getByText("Safety standards")).toBeOnTheScreen();
    expect(screen.queryByText(/^(Report|Block) /)).toBeNull();
  });
});

describe("ReportScreen", () => {
  async function openReport(target: SafetyRoutes["Report"] = MEMBER_TARGET) {
    const backend = createMemberBackend();
    await renderApp(backend);
    await openScreen("Report", target);
    return backend;
  }

  async function submitReport(details = "") {
    await fireEventAsync.press(screen.getByRole("radio", { name: "I felt unsafe" }));
    await fireEventAsync.changeText(screen.getByLabelText("Anything else? (optional)"), details);
    await pressButton("Send report");
  }

  it("needs a reason", async () => {
    await openReport();

    await pressButton("Send report");

    expect(screen.getByText("Choose what happened.")).toBeOnTheScreen();
  });

  it("refuses details over 1,000 characters", async () => {
    await openReport();

    await submitReport("a".repeat(1001));

    expect(screen.getByText("Keep it to 1,000 characters or fewer.")).toBeOnTheScreen();
  });

  it("reports a member", async () => {
    const backend = await openReport();

    await submitReport("He followed me.");

    expect(backend.mockCall("reportUser")).toHaveBeenCalledWith({
      userId: OTHER_USER_ID,
      reason: "feltUnsafe",
      details: "He followed me.",
    });
  });

  it("reports a reply of the companion", async () => {
    const backend = await openReport({ kind: "companion", messageId: "message-1" });

    await submitReport();

    expect(backend.mockCall("reportCompanionMessage")).toHaveBeenCalledWith({
      messageId: "message-1",
      reason: "feltUnsafe",
      details: "",
    });
  });

  it("keeps the details after a failure", async () => {
    const backend = await openReport();
    backend.mockCall("reportUser").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await submitReport("He followed me.");

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("He followed me.")).toBeOnTheScreen();
  });

  it("offers to block the member afterwards", async () => {
    const backend = await openReport();
    backend.mockCall("reportUser").mockResolvedValue(null);
    await submitReport();

    await pressButton("Block");

    expect(backend.mockCall("blockUser")).toHaveBeenCalledWith({ userId: OTHER_USER_ID });
  });
});

describe("BlockedUsersScreen", () => {
  it("shows an empty state", async () => {
    await renderApp(createMemberBackend());

    await openScreen("BlockedUsers");

    expect(screen.getByText("You haven’t blocked anyone")).toBeOnTheScreen();
  });

  it.each([
    ["Theo", "Unblock Theo"],
    [null, "Unblock Former member"],
  ])("unblocks a member with blockedFirstName=%s", async (blockedFirstName, buttonName) => {
    const backend = createMemberBackend();
    backend.setDocument("blocks", "maya_theo", {
      blockerId: USER_ID,
      blockedId: OTHER_USER_ID,
      blockedFirstName,
      createdAt: START_TIME_MS,
    });
    await renderApp(backend);
    await openScreen("BlockedUsers");

    await pressButton(buttonName);
    await pressButton("Yes, unblock");

    expect(backend.mockCall("unblockUser")).toHaveBeenCalledWith({ userId: OTHER_USER_ID });
  });
});
