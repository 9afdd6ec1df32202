import { addEventListener, type NetInfoState } from "@react-native-community/netinfo";
import { CommonActions } from "@react-navigation/native";
import { act, renderAsync } from "@testing-library/react-native";

import { App } from "@/app/App";
import { navigationRef } from "@/app/navigation/navigationRef";
import type { Routes } from "@/app/navigation/routes";
import { createFakeBilling } from "@/dev/fakes/createFakeBilling";
import { createFakeCalendar } from "@/dev/fakes/createFakeCalendar";
import { createFakeLocationProvider } from "@/dev/fakes/createFakeLocationProvider";
import { createFakePush } from "@/dev/fakes/createFakePush";
import { FakeCodeScanner } from "@/dev/fakes/FakeCodeScanner";
import { FakePositionPickerMap } from "@/dev/fakes/FakePositionPickerMap";
import { FakeVenueMap } from "@/dev/fakes/FakeVenueMap";
import type { Adapters } from "@/services/adapters/Adapters";
import type { Backend } from "@/services/backend/Backend";
import { createFakePhotoPicker } from "@/test/fakes/createFakePhotoPicker";

// Longer than a stack transition.
const TRANSITION_MS = 1000;

/** Advances the fake timers by `durationMs` and renders the result. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `backend`, with a fake for every adapter that `overrides` does not give. */
export async function renderApp(backend: Backend, overrides: Partial<Adapters> = {}) {
  const adapters: Adapters = {
    backend,
    billing: createFakeBilling(),
    calendar: createFakeCalendar(),
    crashReporter: { reportError: jest.fn() },
    fileSharer: { shareJsonFile: jest.fn().mockResolvedValue(undefined), deleteSharedFiles: jest.fn() },
    locationProvider: createFakeLocationProvider(),
    photoPicker: createFakePhotoPicker(),
    push: createFakePush(backend),
    CodeScanner: FakeCodeScanner,
    PositionPickerMap: FakePositionPickerMap,
    VenueMap: FakeVenueMap,
    ...overrides,
  };
  await renderAsync(<App adapters={adapters} />);
  await advanceTime(0);
  return adapters;
}

export async function openScreen<Name extends keyof Routes>(name: Name, params?: Routes[Name]) {
  await act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await advanceTime(TRANSITION_MS);
}

export function getCurrentRoute() {
  return navigationRef.getCurrentRoute();
}

export async function setOnline(isConnected: boolean) {
  await act(async () => {
    jest.mocked(addEventListener).mock.calls.forEach(([listener]) => listener({ isConnected } as NetInfoState));
  });
}
