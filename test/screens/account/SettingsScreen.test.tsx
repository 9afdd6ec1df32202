import { fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";

import { createMemberBackend, createVenueBackend } from "../support/backends";
import { openScreen, renderApp, setOnline } from "../support/renderApp";

async function openSettings(backend = createMemberBackend()) {
  const adapters = await renderApp(backend);
  await openScreen("Settings");
  return { backend, adapters };
}

describe("SettingsScreen", () => {
  it("pauses introductions", async () => {
    const { backend } = await openSettings();

    await fireEventAsync.press(screen.getByRole("switch", { name: "Pause introductions" }));

    expect(backend.mockCall("setMatchingPaused")).toHaveBeenCalledWith({ paused: true });
  });

  it("shows why a change failed", async () => {
    const { backend } = await openSettings();
    backend.mockCall("setEmailNotifications").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await fireEventAsync.press(screen.getByRole("switch", { name: "Email me" }));

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
  });

  it("shows the offline banner", async () => {
    await openSettings();

    await setOnline(false);

    expect(screen.getByText("You’re offline. Showing what’s saved.")).toBeOnTheScreen();
  });

  it("asks before it signs out", async () => {
    await openSettings();

    await fireEventAsync.press(screen.getByRole("button", { name: "Sign out" }));

    expect(screen.getByText("Sign out?")).toBeOnTheScreen();
  });

  it("offers a venue no member settings", async () => {
    await openSettings(createVenueBackend());

    expect(screen.getByText("Listing")).toBeOnTheScreen();
    expect(screen.queryByText("Membership")).toBeNull();
  });
});
