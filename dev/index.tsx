import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";
import { Platform } from "react-native";

import { App } from "@/app/App";

import { DevFrame } from "./panel/DevFrame";

// Each platform loads only its own set-up, because the phone's native modules cannot be imported in a browser.
const setupPromise =
  Platform.OS === "web"
    ? import("./setUpBrowser").then(({ setUpBrowser }) => setUpBrowser())
    : import("./setUpPhone").then(({ setUpPhone }) => setUpPhone());

function DevApp(): ReactElement {
  const { adapters, isPanelEnabled } = use(setupPromise);
  const app = <App adapters={adapters} />;
  return isPanelEnabled ? <DevFrame adapters={adapters}>{app}</DevFrame> : app;
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
