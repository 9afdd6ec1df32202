import { fireEventAsync, screen } from "@testing-library/react-native";
import * as reanimated from "react-native-reanimated";

import { SECOND_MS } from "@/domain/time";
import { playSuccessHaptic } from "@/services/haptics";
import { buildConversation } from "@/test/builders/conversations";
import { buildPlannedDate } from "@/test/builders/dates";

import { createMemberBackend, OTHER_USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

jest.mock("@/services/haptics");

const REVEAL_DURATION_MS = 4 * SECOND_MS;

function createRevealBackend() {
  const backend = createMemberBackend();
  const photos = [{ id: "photo-1", blurredDataUri: "data:image/jpeg;base64," }];
  backend.setDocument("dates", "date-1", buildPlannedDate({ status: "completed" }));
  backend.setDocument("profileSummaries", OTHER_USER_ID, { photos });
  backend.setDocument("conversations", "conversation-1", buildConversation());
  return backend;
}

async function openReveal(backend = createRevealBackend()) {
  await renderApp(backend);
  await openScreen("PhotoReveal", { dateId: "date-1" });
}

async function emitPhotoEvent(eventName: "load" | "error") {
  await fireEventAsync(screen.getByTestId("original-photo"), eventName, { nativeEvent: {} });
}

describe("PhotoRevealScreen", () => {
  it("keeps the photo blurred until the original has loaded", async () => {
    await openReveal();

    await advanceTime(REVEAL_DURATION_MS);

    expect(screen.getByLabelText("Theo’s softened photo")).toBeOnTheScreen();
  });

  it("reveals the loaded original with one haptic", async () => {
    await openReveal();

    await emitPhotoEvent("load");
    await advanceTime(REVEAL_DURATION_MS);

    expect(screen.getByText("Here’s Theo")).toBeOnTheScreen();
    expect(playSuccessHaptic).toHaveBeenCalledTimes(1);
  });

  it("reveals immediately under Reduce Motion", async () => {
    const reducedMotionSpy = jest.spyOn(reanimated, "useReducedMotion").mockReturnValue(true);
    await openReveal();

    await emitPhotoEvent("load");
    await advanceTime(0);

    expect(screen.getByText("Here’s Theo")).toBeOnTheScreen();
    reducedMotionSpy.mockRestore();
  });

  it("requests the original again after a failure", async () => {
    const backend = createRevealBackend();
    await openReveal(backend);
    await emitPhotoEvent("error");
    const getPhotoSource = jest.spyOn(backend, "getPhotoSource");

    await pressButton("Try again");

    expect(getPhotoSource).toHaveBeenCalledWith({ kind: "profile", parentId: OTHER_USER_ID, photoId: "photo-1" });
  });

  it("offers a retry when the original has not loaded in 15 seconds", async () => {
    await openReveal();

    await advanceTime(15 * SECOND_MS);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("says that the photo needs a connection", async () => {
    await openReveal();

    await setOnline(false);

    expect(screen.getByText("Theo’s photo will clear as soon as you’re back online.")).toBeOnTheScreen();
  });

  it("says so when the other member has no photo", async () => {
    const backend = createRevealBackend();
    backend.setDocument("profileSummaries", OTHER_USER_ID, { photos: [] });

    await openReveal(backend);

    expect(screen.getByText(/Theo hasn’t added a photo/)).toBeOnTheScreen();
  });

  it("shows no photo when the summary is denied", async () => {
    const backend = createRevealBackend();
    backend.setReadFault("profileSummaries", "permissionDenied");

    await openReveal(backend);

    expect(screen.getByText("No photo to show")).toBeOnTheScreen();
  });

  it("opens the thread", async () => {
    await openReveal();

    await pressButton("Message Theo");

    expect(getCurrentRoute()).toMatchObject({ name: "ChatThread", params: { conversationId: "conversation-1" } });
  });

  it("opens the chat list", async () => {
    await openReveal();

    await pressButton("Go to chats");

    expect(getCurrentRoute()).toMatchObject({ name: "Chats" });
  });

  it("offers no thread for a closed conversation", async () => {
    const backend = createRevealBackend();
    backend.setDocument("conversations", "conversation-1", { open: false });

    await openReveal(backend);

    expect(screen.queryByRole("button", { name: "Message Theo" })).toBeNull();
  });
});
