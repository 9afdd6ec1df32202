import { act } from "@testing-library/react-native";
import { AppState, type AppStateStatus } from "react-native";

/** Moves the app to the background or the foreground. The state outlasts the test, so end in `active`. */
export async function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(appState));
  });
}
