import { screen } from "@testing-library/react-native";

import type { FakeBackend } from "@/test/fakes/createFakeBackend";

import { renderApp, setOnline } from "./renderApp";

/** Remounts the app with listeners that never deliver, so that it can show only what the phone has stored. */
export async function restartOffline(backend: FakeBackend) {
  const subscribeWithoutData = () => () => undefined;
  await screen.unmountAsync();
  await renderApp({ ...backend, subscribeToDocument: subscribeWithoutData, subscribeToQuery: subscribeWithoutData });
  await setOnline(false);
}
