import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";

import { ErrorBoundary } from "@/components/ErrorBoundary";
import { DAY_MS } from "@/domain/time";
import { buildUser } from "@/test/builders/accounts";

import { createMemberBackend, USER_ID } from "./support/backends";
import { advanceTime, openScreen, renderApp, setOnline } from "./support/renderApp";

const STORED_PROFILE_KEY = `user/${USER_ID}/cache/profiles/${USER_ID}`;

/** Runs the app once, so that the phone has stored the member's documents. */
async function runAndQuitApp() {
  await renderApp(createMemberBackend());
  await openScreen("Settings");
  await screen.unmountAsync();
}

function createUnreachableBackend() {
  const backend = createMemberBackend();
  backend.setReadFault("users", "pending");
  backend.setReadFault("profiles", "pending");
  return backend;
}

describe("the query cache", () => {
  it("paints a screen after a restart without any response from the server", async () => {
    await runAndQuitApp();

    await renderApp(createUnreachableBackend());
    await openScreen("Settings");

    expect(screen.getByText("Bristol · Takes things steady")).toBeOnTheScreen();
  });

  it("deletes a stored document once the server denies access to it", async () => {
    await runAndQuitApp();
    const backend = createMemberBackend();
    backend.setReadFault("profiles", "permissionDenied");

    await renderApp(backend);
    await openScreen("Settings");

    expect(await AsyncStorage.getItem(STORED_PROFILE_KEY)).toBeNull();
  });

  it("deletes a stored document that has not been refreshed for 30 days", async () => {
    await runAndQuitApp();
    jest.setSystemTime(Date.now() + 31 * DAY_MS);

    await renderApp(createUnreachableBackend());

    expect(await AsyncStorage.getItem(STORED_PROFILE_KEY)).toBeNull();
  });

  it("stores each value with the format version", async () => {
    await runAndQuitApp();

    expect(JSON.parse(String(await AsyncStorage.getItem(STORED_PROFILE_KEY)))).toMatchObject({ formatVersion: 1 });
  });

  it("ignores a value that was stored in another format", async () => {
    const storedValue = { formatVersion: 0, value: { data: buildUser(USER_ID), storedAt: Date.now() } };
    await AsyncStorage.setItem(`user/${USER_ID}/cache/users/${USER_ID}`, JSON.stringify(storedValue));

    await renderApp(createUnreachableBackend());

    expect(screen.queryByRole("tab", { name: "Today" })).toBeNull();
  });

  it("keeps nothing of a user after another signs in", async () => {
    const backend = createMemberBackend();
    backend.setDocument("users", "noor", buildUser("noor", { status: "registering" }));
    await renderApp(backend);

    await act(() => backend.signOut());
    await act(async () => backend.setUserId("noor"));

    expect(await AsyncStorage.getAllKeys()).toEqual(["user/noor/cache/users/noor"]);
  });
});

describe("LaunchScreen", () => {
  it("shows while the account loads", async () => {
    await renderApp(createUnreachableBackend());

    expect(screen.getByRole("progressbar")).toBeOnTheScreen();
  });

  it("offers a retry after 15 seconds", async () => {
    await renderApp(createUnreachableBackend());

    await advanceTime(15_000);

    expect(screen.getByText("That took too long. Try again.")).toBeOnTheScreen();
  });

  it("says so when the phone is offline with nothing stored", async () => {
    await renderApp(createUnreachableBackend());

    await setOnline(false);
    await advanceTime(1000);

    expect(screen.getByText("You’re offline. Reconnect and try again.")).toBeOnTheScreen();
  });
});

describe("ErrorBoundary", () => {
  async function renderFailingChild() {
    jest.mocked(console.error).mockImplementation(() => undefined);
    const onError = jest.fn();
    const Child = jest.fn((): null => {
      throw new Error("Injected render error");
    });
    await renderAsync(
      <ErrorBoundary onError={onError}>
        <Child />
      </ErrorBoundary>,
    );
    return { onError, Child };
  }

  it("reports a render error", async () => {
    const { onError } = await renderFailingChild();

    expect(onError).toHaveBeenCalledWith(new Error("Injected render error"));
  });

  it("renders its children again on retry", async () => {
    const { Child } = await renderFailingChild();
    Child.mockReturnValue(null);

    await fireEventAsync.press(screen.getByRole("button", { name: "Try again" }));

    expect(screen.queryByText("Something went wrong")).toBeNull();
  });
});
