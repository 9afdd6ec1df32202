import type { Backend, Unsubscribe } from "@/services/backend/Backend";

const RECHECK_INTERVAL_MS = 4000;

/**
 * Restarts a document listener periodically while its document does not exist. With concurrent commits the emulator can
 * report a document as missing at a time after its creation, and the SDK then drops the creation as outdated.
 */
export function recheckMissingDocuments(backend: Backend): Backend {
  return {
    ...backend,
    subscribeToDocument(collection, documentId, { onData, onError }) {
      let isMissing = false;

      function startListener(): Unsubscribe {
        isMissing = false;
        return backend.subscribeToDocument(collection, documentId, {
          onData(data) {
            isMissing = data === null;
            onData(data);
          },
          onError,
        });
      }

      let stopListener = startListener();
      const timer = setInterval(() => {
        if (isMissing) {
          stopListener();
          stopListener = startListener();
        }
      }, RECHECK_INTERVAL_MS);

      return () => {
        clearInterval(timer);
        stopListener();
      };
    },
  };
}
