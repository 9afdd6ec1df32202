import { browserLocalPersistence } from "firebase/auth";
import type { ReactElement } from "react";

import { App } from "@/app/App";
import { expoPhotoPicker } from "@/services/adapters/expoPhotoPicker";

import { connectToEmulators } from "./connectToEmulators";
import { createDevAdapters } from "./createDevAdapters";
import { browserFileSharer } from "./fakes/browserFileSharer";
import { createFakeCalendar } from "./fakes/createFakeCalendar";
import { createFakeLocationProvider } from "./fakes/createFakeLocationProvider";
import { FakeCodeScanner } from "./fakes/FakeCodeScanner";
import { FakePositionPickerMap } from "./fakes/FakePositionPickerMap";
import { FakeVenueMap } from "./fakes/FakeVenueMap";
import { makeListenersPausable } from "./makeListenersPausable";
import { AppWithDevPanel } from "./panel/AppWithDevPanel";
import { ADAPTERS_EVENT_NAME, DESKTOP_PREVIEW_WIDTH, DesktopPreview } from "./panel/DesktopPreview";
import { signInAsUser } from "./signInAsUser";

// Text fields on a phone have no focus ring and grow with their content.
const PHONE_INPUT_CSS = "input, textarea { outline: none; min-width: 0 } textarea { field-sizing: content }";

/**
 * Replaces the phone's features with fakes. For end-to-end tests, `?userId=<id>` signs in as that user and
 * `?panel=off` hides the dev panel.
 */
export async function setUpBrowser(): Promise<ReactElement> {
  document.head.append(Object.assign(document.createElement("style"), { textContent: PHONE_INPUT_CSS }));

  const url = new URL(window.location.href);
  const isPanelEnabled = url.searchParams.get("panel") !== "off";
  if (isPanelEnabled && window.innerWidth >= DESKTOP_PREVIEW_WIDTH) {
    return <DesktopPreview />;
  }

  const backend = makeListenersPausable(connectToEmulators(url.hostname, browserLocalPersistence));
  const userId = url.searchParams.get("userId");
  if (userId !== null) {
    await signInAsUser(backend, userId);
    url.searchParams.delete("userId");
    window.history.replaceState(null, "", url);
  }

  const adapters = createDevAdapters(backend, {
    calendar: createFakeCalendar(),
    fileSharer: browserFileSharer,
    locationProvider: createFakeLocationProvider(),
    photoPicker: expoPhotoPicker,
    CodeScanner: FakeCodeScanner,
    PositionPickerMap: FakePositionPickerMap,
    VenueMap: FakeVenueMap,
  });
  window.parent.dispatchEvent(new CustomEvent(ADAPTERS_EVENT_NAME, { detail: adapters }));
  return isPanelEnabled ? <AppWithDevPanel adapters={adapters} /> : <App adapters={adapters} />;
}
