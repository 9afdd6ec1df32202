import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEventAsync, screen } from "@testing-library/react-native";

import { createAccountBackend, createMemberBackend, USER_ID } from "../support/backends";
import { openScreen, renderApp, setOnline } from "../support/renderApp";

async function openDeleteAccount() {
  const backend = createMemberBackend();
  const adapters = await renderApp(backend);
  await openScreen("DeleteAccount");
  return { backend, adapters };
}

describe("DeleteAccountScreen", () => {
  it("states the date by which the data is erased", async () => {
    await openDeleteAccount();

    expect(screen.getByText("By 13 February 2027")).toBeOnTheScreen();
  });

  it("sends nothing before the confirmation", async () => {
    const { backend } = await openDeleteAccount();

    await fireEventAsync.press(screen.getByRole("button", { name: "Delete my account" }));

    expect(backend.mockCall("requestDeletion")).not.toHaveBeenCalled();
  });

  it("requests deletion once after a double tap on the confirmation", async () => {
    const { backend } = await openDeleteAccount();
    await fireEventAsync.press(screen.getByRole("button", { name: "Delete my account" }));

    await fireEventAsync.press(screen.getByRole("button", { name: "Yes, delete it" }));
    await fireEventAsync.press(screen.getByRole("button", { name: "Yes, delete it" }));

    expect(backend.mockCall("requestDeletion")).toHaveBeenCalledTimes(1);
  });

  it("is disabled offline", async () => {
    await openDeleteAccount();

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Delete my account" })).toBeDisabled();
  });

  it("shares every page of the export as one file", async () => {
    const { backend, adapters } = await openDeleteAccount();
    backend
      .mockCall("exportUserData")
      .mockResolvedValueOnce({
        records: [{ collection: "messages", data: 1 }],
        nextCursor: { entryIndex: 1, documentId: "a" },
      })
      .mockResolvedValueOnce({ records: [{ collection: "messages", data: 2 }], nextCursor: null });

    await fireEventAsync.press(screen.getByText("Download my data"));

    expect(adapters.fileSharer.shareJsonFile).toHaveBeenCalledWith(
      "candlelit-data.json",
      JSON.stringify({ messages: [1, 2] }, null, 2),
    );
  });
});

describe("DeletionPendingScreen", () => {
  it("shows the request date plus 30 days", async () => {
    await renderApp(createAccountBackend({ status: "deleting", deletionRequestedAt: Date.parse("2027-01-10T12:00Z") }));

    expect(screen.getByText(/erased by 9 February 2027/)).toBeOnTheScreen();
  });

  it("wipes the phone's storage when the account starts deleting", async () => {
    const { backend } = await openDeleteAccount();

    await act(async () =>
      backend.setDocument("users", USER_ID, { status: "deleting", deletionRequestedAt: Date.now() }),
    );

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe("LateCancellationsScreen", () => {
  it("says when there are none", async () => {
    await renderApp(createMemberBackend());

    await openScreen("LateCancellations");

    expect(screen.getByText("None so far")).toBeOnTheScreen();
  });

  it("lists each by date", async () => {
    const backend = createMemberBackend();
    backend.setDocument("profiles", USER_ID, { lateCancellations: [{ cancelledAt: Date.now(), isBlock: false }] });
    await renderApp(backend);

    await openScreen("LateCancellations");

    expect(screen.getByText("14 January 2027")).toBeOnTheScreen();
  });
});
