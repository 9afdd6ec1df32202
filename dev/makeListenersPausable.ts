import type { Backend, Unsubscribe } from "@/services/backend/Backend";

function startPausableListener(startListener: () => Unsubscribe): Unsubscribe {
  const controller = new AbortController();
  const options = { signal: controller.signal };
  let stopListener = startListener();

  window.addEventListener("pauselisteners", () => stopListener(), options);
  window.addEventListener("resumelisteners", () => (stopListener = startListener()), options);
  return () => {
    controller.abort();
    stopListener();
  };
}

/**
 * Lets an end-to-end test stop every listener before it drops the page's connection. The emulator never notices a
 * dropped connection, and would rerun that page's queries on every later write.
 */
export function makeListenersPausable(backend: Backend): Backend {
  return {
    ...backend,
    subscribeToDocument: (...parameters) => startPausableListener(() => backend.subscribeToDocument(...parameters)),
    subscribeToQuery: (...parameters) => startPausableListener(() => backend.subscribeToQuery(...parameters)),
  };
}
