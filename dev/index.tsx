import { registerRootComponent } from "expo";
import { type ReactElement, Suspense, use } from "react";
import { Platform } from "react-native";

// Each platform loads only its own set-up, because the phone's native modules cannot be imported in a browser.
const setupPromise =
  Platform.OS === "web"
    ? import("./setUpBrowser").then(({ setUpBrowser }) => setUpBrowser())
    : import("./setUpPhone").then(({ setUpPhone }) => setUpPhone());

function DevApp(): ReactElement {
  return use(setupPromise);
}

registerRootComponent(() => (
  <Suspense>
    <DevApp />
  </Suspense>
));
