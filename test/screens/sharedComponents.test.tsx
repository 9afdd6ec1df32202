import { refresh } from "@react-native-community/netinfo";
import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { Image } from "expo-image";
import { AccessibilityInfo, Keyboard, Modal } from "react-native";

import { ActionError } from "@/domain/ActionError";

import { createMemberBackend, OTHER_USER_ID } from "./support/backends";
import { pressButton } from "./support/pressButton";
import { advanceTime, openScreen, renderApp, setOnline } from "./support/renderApp";
import { setAppState } from "./support/setAppState";

describe("a confirmation sheet", () => {
  const TITLE = "Delete your account?";

  async function openSheet() {
    const backend = createMemberBackend();
    await renderApp(backend);
    await openScreen("DeleteAccount");
    await pressButton("Delete my account");
    return backend;
  }

  async function pressAndroidBack() {
    await fireEventAsync(screen.getByText(TITLE), "requestClose");
  }

  it("closes on Android Back", async () => {
    await openSheet();

    await pressAndroidBack();

    expect(screen.queryByText(TITLE)).toBeNull();
  });

  it.each([
    ["Android Back", pressAndroidBack],
    ["a tap on the scrim", () => pressButton("Close")],
    ["its cancel button", () => pressButton("Keep my account")],
  ])("ignores %s while its action is pending", async (_description, requestClose) => {
    await openSheet();
    await pressButton("Yes, delete it");

    await requestClose();

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it("dismisses the keyboard when it opens", async () => {
    await renderApp(createMemberBackend());
    await openScreen("DeleteAccount");
    const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();

    await pressButton("Delete my account");

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it("hides its modal when another screen opens", async () => {
    await openSheet();

    await openScreen("Notifications");

    expect(screen.UNSAFE_queryAllByType(Modal).filter(({ props }) => props.visible)).toHaveLength(0);
  });

  it("announces a failure to screen readers", async () => {
    const backend = await openSheet();
    backend.mockCall("requestDeletion").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await pressButton("Yes, delete it");

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("That took too long. Try again.");
  });
});

describe("a toggle", () => {
  const getToggle = () => screen.getByRole("switch", { name: "Pause introductions" });

  async function pressToggle(backend = createMemberBackend()) {
    await renderApp(backend);
    await openScreen("Settings");
    await fireEventAsync.press(getToggle());
  }

  it("shows the requested value while it is being saved", async () => {
    await pressToggle();

    expect(getToggle()).toBeChecked();
  });

  it("returns to the stored value when the save fails", async () => {
    const backend = createMemberBackend();
    backend.mockCall("setMatchingPaused").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await pressToggle(backend);

    expect(getToggle()).not.toBeChecked();
  });
});

describe("the server connection", () => {
  const BANNER_TEXT = "We can’t connect. Showing what’s saved.";

  async function renderDisconnectedApp() {
    const backend = createMemberBackend();
    await renderApp(backend);
    await act(async () => backend.setConnected(false));
    return backend;
  }

  it("shows no banner for a short interruption", async () => {
    await renderDisconnectedApp();

    await advanceTime(7000);

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it("shows a banner after 8 seconds on a network that does not reach the server", async () => {
    await renderDisconnectedApp();

    await advanceTime(8000);

    expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  });

  it("removes the banner once the server responds", async () => {
    const backend = await renderDisconnectedApp();
    await advanceTime(8000);

    await act(async () => backend.setConnected(true));

    expect(screen.queryByText(BANNER_TEXT)).toBeNull();
  });

  it("restarts as soon as the phone is back online", async () => {
    const backend = await renderDisconnectedApp();
    await setOnline(false);
    const restartConnection = jest.spyOn(backend, "restartConnection");

    await setOnline(true);

    expect(restartConnection).toHaveBeenCalledTimes(1);
  });

  it("reads the network state again in the foreground", async () => {
    await renderApp(createMemberBackend());
    await setAppState("background");

    await setAppState("active");

    expect(refresh).toHaveBeenCalledTimes(1);
  });
});

describe("another member's original photo", () => {
  async function openOriginalPhoto() {
    const backend = createMemberBackend();
    const photos = [{ id: "photo1", blurredDataUri: "data:image/jpeg;base64,AA==" }];
    backend.setDocument("profileSummaries", OTHER_USER_ID, { photos });
    await renderApp(backend);
    await openScreen("MemberProfile", { userId: OTHER_USER_ID, firstName: "Theo", showsOriginal: true });
  }

  function findOriginalImage() {
    return screen.UNSAFE_queryAllByType(Image).find(({ props }) => props.recyclingKey === "photo1");
  }

  it("is not cached", async () => {
    await openOriginalPhoto();

    expect(findOriginalImage()?.props.cachePolicy).toBe("none");
  });

  it("is not fetched again after a reconnect", async () => {
    await openOriginalPhoto();
    const loadedSource = findOriginalImage()?.props.source;
    await setOnline(false);

    await setOnline(true);

    expect(findOriginalImage()?.props.source).toBe(loadedSource);
  });

  it("is fetched again after a reconnect if its load failed", async () => {
    await openOriginalPhoto();
    await setOnline(false);
    await act(async () => findOriginalImage()?.props.onError({ error: "Injected load failure" }));
    expect(findOriginalImage()).toBeUndefined();

    await setOnline(true);

    expect(findOriginalImage()).toBeDefined();
  });

  it("is discarded in the background and authorized again in the foreground", async () => {
    await openOriginalPhoto();

    await setAppState("background");
    const backgroundImage = findOriginalImage();
    await setAppState("active");

    expect(backgroundImage).toBeUndefined();
    expect(findOriginalImage()).toBeDefined();
  });
});
