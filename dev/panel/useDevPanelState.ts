import { useCallback, useEffect, useState } from "react";

import type { Backend } from "@/services/backend/Backend";

import type { DevCommand, DevPanelState } from "./DevPanelState";

const POLL_INTERVAL_MS = 2000;
const COMMAND_TIMEOUT_MS = 300_000;

interface DevPanelConnection {
  state: DevPanelState | null;
  errorMessage: string | null;
  runCommand: (command: DevCommand) => Promise<void>;
}

export function useDevPanelState(backend: Backend): DevPanelConnection {
  const [state, setState] = useState<DevPanelState | null>(null);
  const [failure, setFailure] = useState<{ command: DevCommand; message: string } | null>(null);

  const runCommand = useCallback(
    (command: DevCommand) =>
      backend.callFunction("handleDevCommand", command, COMMAND_TIMEOUT_MS).then(
        (response) => {
          setState(response as DevPanelState);
          setFailure((lastFailure) => (lastFailure?.command === command ? null : lastFailure));
        },
        (error: unknown) => setFailure({ command, message: `${command} failed: ${String(error)}` }),
      ),
    [backend],
  );

  useEffect(() => {
    void runCommand("getState");
    const timer = setInterval(() => void runCommand("getState"), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [runCommand]);

  return { state, errorMessage: failure?.message ?? null, runCommand };
}
