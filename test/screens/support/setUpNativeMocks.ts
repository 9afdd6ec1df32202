import "react-native-gesture-handler/jestSetup";

import { format } from "node:util";

import AsyncStorage from "@react-native-async-storage/async-storage";

import { START_TIME_MS } from "@/test/support/startTime";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
}));
jest.mock("@gorhom/bottom-sheet", () => ({ __esModule: true, ...jest.requireActual("@gorhom/bottom-sheet/mock") }));
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-keyboard-controller", () => jest.requireActual("react-native-keyboard-controller/jest"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// FlashList's own Jest set-up replaces the list with an export that this version lacks, so only its layout mock is used.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
  ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

// On import, @react-navigation/stack reads this deprecated export, for which React Native warns once.
jest.spyOn(console, "warn").mockImplementationOnce(() => undefined);
void jest.requireActual("react-native").InteractionManager;

let consoleProblems: string[] = [];

beforeEach(async () => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: START_TIME_MS });
  await AsyncStorage.clear();
  consoleProblems = [];
  for (const method of ["warn", "error"] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => consoleProblems.push(format(...values)));
  }
});

afterEach(() => {
  expect(consoleProblems).toEqual([]);
});
