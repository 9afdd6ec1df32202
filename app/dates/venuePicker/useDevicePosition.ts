import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { useAdapters } from "@/contexts/AdaptersContext";
import type { Coordinates } from "@/domain/geo";
import type { LocationPermission, LocationProvider } from "@/services/adapters/LocationProvider";

interface PositionState {
  status: "loading" | "requestable" | "denied" | "unavailable" | "ready";
  position: Coordinates | null;
}

export interface DevicePosition extends PositionState {
  requestPosition: () => void;
}

const LOADING_STATE: PositionState = { status: "loading", position: null };

async function loadPosition(
  permissionResult: Promise<LocationPermission>,
  locationProvider: LocationProvider,
  reportError: (error: unknown) => void,
): Promise<PositionState> {
  try {
    const permission = await permissionResult;
    if (permission !== "granted") {
      return { status: permission, position: null };
    }
    const position = await locationProvider.getPosition();
    return { status: position === null ? "unavailable" : "ready", position };
  } catch (error) {
    reportError(error);
    return { status: "unavailable", position: null };
  }
}

/** The phone's position, which is never stored or sent. Only `requestPosition` shows the permission prompt. */
export function useDevicePosition(): DevicePosition {
  const { locationProvider, crashReporter } = useAdapters();
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    function refreshPosition(): void {
      void loadPosition(locationProvider.getPermission(), locationProvider, crashReporter.reportError).then(setState);
    }

    refreshPosition();
    // The user can grant the permission in the system settings.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        refreshPosition();
      }
    });
    return () => subscription.remove();
  }, [crashReporter, locationProvider]);

  function requestPosition(): void {
    setState(LOADING_STATE);
    void loadPosition(locationProvider.requestPermission(), locationProvider, crashReporter.reportError).then(setState);
  }

  return { ...state, requestPosition };
}
