import { useEffect, useReducer, useState } from "react";

interface Timeout {
  hasTimedOut: boolean;
  restartTimeout: () => void;
}

/** Times out `timeoutMs` after `operationKey` last changed. A null `operationKey` never times out. */
export function useTimeout(operationKey: string | null, timeoutMs: number): Timeout {
  const [hasElapsed, setHasElapsed] = useState(false);
  const [restartCount, restartTimeout] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (operationKey === null) {
      return;
    }
    const timer = setTimeout(() => setHasElapsed(true), timeoutMs);
    return () => {
      clearTimeout(timer);
      setHasElapsed(false);
    };
  }, [operationKey, restartCount, timeoutMs]);

  return { hasTimedOut: operationKey !== null && hasElapsed, restartTimeout };
}
