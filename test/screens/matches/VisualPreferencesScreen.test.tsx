import { screen } from "@testing-library/react-native";

import { ActionError } from "@/domain/ActionError";
import type { Quota } from "@/domain/quota";
import { PICKED_PHOTO_BASE64 } from "@/test/fakes/createFakePhotoPicker";

import { createMemberBackend, USER_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { openScreen, renderApp, setOnline } from "../support/renderApp";

async function openVisualPreferences(visualRefCount: number, backend = createMemberBackend()) {
  backend.setDocument("usage", USER_ID, { visualRefCount });
  for (let index = 0; index < visualRefCount; index++) {
    backend.setDocument("visualRefs", `ref${index}`, { id: `ref${index}`, userId: USER_ID, createdAt: index });
  }
  await renderApp(backend);
  await openScreen("VisualPreferences");
  return backend;
}

describe("VisualPreferencesScreen", () => {
  it("says that no face is analysed", async () => {
    await openVisualPreferences(0);

    expect(screen.getByText("No face is analysed")).toBeOnTheScreen();
  });

  it("uploads the picked photo", async () => {
    const backend = await openVisualPreferences(0);

    await pressButton("Add a photo");

    expect(backend.mockCall("uploadVisualRef")).toHaveBeenCalledWith({ photoBase64: PICKED_PHOTO_BASE64 });
  });

  it("shows the limit instead of the picker when none is left", async () => {
    const backend = await openVisualPreferences(1);

    await pressButton("Add a photo");

    expect(screen.getByText("Free includes 1 reference photo.")).toBeOnTheScreen();
    expect(backend.mockCall("uploadVisualRef")).not.toHaveBeenCalled();
  });

  it("shows the limit when the server refuses the upload", async () => {
    const backend = await openVisualPreferences(0);
    const quota: Quota = {
      name: "visualRefs",
      tier: "free",
      limit: 1,
      usedCount: 1,
      remainingCount: 0,
      resetsAt: null,
    };
    backend.mockCall("uploadVisualRef").mockRejectedValue(new ActionError("quotaExceeded", "Injected", { quota }));

    await pressButton("Add a photo");

    expect(screen.getByText("Free includes 1 reference photo.")).toBeOnTheScreen();
  });

  it("deletes the chosen photo after a confirmation", async () => {
    const backend = await openVisualPreferences(2, createMemberBackend("plus"));

    await pressButton("Delete photo 2");
    await pressButton("Delete photo");

    expect(backend.mockCall("deleteVisualRef")).toHaveBeenCalledWith({ visualRefId: "ref1" });
  });

  it("marks the photos over the limit after a downgrade", async () => {
    await openVisualPreferences(3);

    expect(screen.getAllByText("Not in use")).toHaveLength(2);
  });

  it("disables the upload offline", async () => {
    await openVisualPreferences(0);

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Add a photo" })).toBeDisabled();
  });

  it("shows an error when the photos cannot be listed", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("visualRefs", "timeout");

    await openVisualPreferences(0, backend);

    expect(screen.getByText("We couldn’t load this")).toBeOnTheScreen();
  });
});
