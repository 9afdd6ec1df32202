import { fireEventAsync, screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import type { Adapters } from "@/services/adapters/Adapters";
import { buildProfileInput } from "@/test/builders/registration";
import type { FakeBackend } from "@/test/fakes/createFakeBackend";
import { PICKED_PHOTO_BASE64 } from "@/test/fakes/createFakePhotoPicker";

import { createMemberBackend, OTHER_USER_ID, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const PHOTOS = ["p1", "p2"].map((id) => ({ id, blurredDataUri: "data:image/jpeg;base64,AAAA" }));

function createBackendWithPhotos() {
  const backend = createMemberBackend();
  PHOTOS.forEach((photo, index) =>
    backend.setDocument("photos", photo.id, { ...photo, userId: USER_ID, order: index + 1 }),
  );
  backend.setDocument("profileSummaries", USER_ID, { photos: PHOTOS });
  backend.setDocument("profileSummaries", OTHER_USER_ID, { photos: PHOTOS });
  return backend;
}

async function openEditProfile(adapters: Partial<Adapters> = {}) {
  const backend = createBackendWithPhotos();
  await renderApp(backend, adapters);
  await openScreen("EditProfile");
  return backend;
}

describe("EditProfileScreen", () => {
  it("uploads the picked photo", async () => {
    const backend = await openEditProfile();

    await pressButton("Add photo 3");

    expect(backend.mockCall("uploadProfilePhoto")).toHaveBeenCalledWith({ photoBase64: PICKED_PHOTO_BASE64 });
  });

  it("uploads nothing if the picker is cancelled", async () => {
    const backend = await openEditProfile({ photoPicker: { pickPhoto: async () => null } });

    await pressButton("Add photo 3");

    expect(backend.mockCall("uploadProfilePhoto")).not.toHaveBeenCalled();
  });

  it("says when the phone cannot open the photo", async () => {
    await openEditProfile({ photoPicker: { pickPhoto: () => Promise.reject(new Error("Injected picker failure")) } });

    await pressButton("Add photo 3");

    expect(screen.getByText("We couldn’t open that photo. Try another one.")).toBeOnTheScreen();
  });

  it("shows why the server refused a photo", async () => {
    const backend = await openEditProfile();
    backend.mockCall("uploadProfilePhoto").mockRejectedValue(new ActionError("photoUnreadable", "Injected refusal"));

    await pressButton("Add photo 3");

    expect(screen.getByText("We couldn’t read that photo. Choose another one.")).toBeOnTheScreen();
  });

  it.each([
    ["Make it my first photo", "setFirstProfilePhoto", { photoId: "p2" }],
    ["Replace", "uploadProfilePhoto", { photoBase64: PICKED_PHOTO_BASE64, replacedPhotoId: "p2" }],
    ["Remove", "removeProfilePhoto", { photoId: "p2" }],
  ])("maps the photo option %j to %s", async (label, action, expectedInput) => {
    const backend = await openEditProfile();
    await pressButton("Change photo 2");

    await pressButton(label);

    expect(backend.mockCall(action)).toHaveBeenCalledWith(expectedInput);
  });

  it("disables photo changes offline", async () => {
    await openEditProfile();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Add photo 3" })).toBeDisabled();
  });
});

describe("EditProfileAnswerScreen", () => {
  async function selectSlowPace() {
    const backend = await openEditProfile();
    await pressButton("Pace");
    await fireEventAsync.press(screen.getByRole("radio", { name: "Slow" }));
    return backend;
  }

  it("sends the new answer with the unchanged ones", async () => {
    const backend = await selectSlowPace();

    await pressButton("Save");

    expect(backend.mockCall("updateProfile")).toHaveBeenCalledWith(
      expect.objectContaining(buildProfileInput({ pace: "slow" })),
    );
  });

  it("returns to the list once saved", async () => {
    const backend = await selectSlowPace();
    backend.mockCall("updateProfile").mockResolvedValue(null);

    await pressButton("Save");

    expect(getCurrentRoute()?.name).toBe("EditProfile");
  });

  it("keeps the answer if saving fails", async () => {
    const backend = await selectSlowPace();
    backend.mockCall("updateProfile").mockRejectedValue(new ActionError("timeout", "Injected timeout"));

    await pressButton("Save");

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
    expect(screen.getByRole("radio", { name: "Slow" })).toBeChecked();
  });

  it("asks before it discards a change", async () => {
    await selectSlowPace();

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("MemberProfileScreen", () => {
  async function openProfile(backend: FakeBackend, { userId = OTHER_USER_ID, showsOriginal = false } = {}) {
    await renderApp(backend);
    await openScreen("MemberProfile", { userId, firstName: "Theo", showsOriginal });
  }

  it("requests no original of a member whom the viewer has not met", async () => {
    const backend = createBackendWithPhotos();
    jest.spyOn(backend, "getPhotoSource");

    await openProfile(backend);

    expect(screen.getByLabelText("Softened photo 1 of 2")).toBeOnTheScreen();
    expect(backend.getPhotoSource).not.toHaveBeenCalledWith(expect.objectContaining({ parentId: OTHER_USER_ID }));
  });

  it("requests the originals of a member whom the viewer has met", async () => {
    const backend = createBackendWithPhotos();
    jest.spyOn(backend, "getPhotoSource");

    await openProfile(backend, { showsOriginal: true });

    expect(backend.getPhotoSource).toHaveBeenCalledWith({ kind: "profile", parentId: OTHER_USER_ID, photoId: "p2" });
  });

  it("counts the tastes that the two members share", async () => {
    const backend = createMemberBackend();
    backend.setDocument("profileSummaries", OTHER_USER_ID, { tastes: ["thai", "japanese"] });

    await openProfile(backend);

    expect(screen.getByText("Tastes · 1 in common")).toBeOnTheScreen();
  });

  it("switches the member's own preview to the originals", async () => {
    await openProfile(createBackendWithPhotos(), { userId: USER_ID });

    await fireEventAsync.press(screen.getByRole("tab", { name: "After you meet" }));

    expect(screen.getByLabelText("Photo 1 of 2")).toBeOnTheScreen();
  });

  it("shows a skeleton while it loads", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("profileSummaries", "pending");

    await openProfile(backend);

    expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
  });

  it("offers a retry if the read fails", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("profileSummaries", "internal");

    await openProfile(backend);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("keeps the safety options for a profile that is denied", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("profileSummaries", "permissionDenied");

    await openProfile(backend);

    expect(screen.getByText("This profile isn’t available")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Safety" })).toBeOnTheScreen();
  });

  it("shows a deleted profile as unavailable", async () => {
    await openProfile(createMemberBackend(), { userId: "deleted" });

    expect(screen.getByText("This profile isn’t available")).toBeOnTheScreen();
  });
});
