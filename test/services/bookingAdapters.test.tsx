import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import * as Location from "expo-location";
import { Platform } from "react-native";

import { NativeVenueMap } from "@/components/native/NativeVenueMap";
import { expoCalendar } from "@/services/adapters/expoCalendar";
import { expoLocationProvider } from "@/services/adapters/expoLocationProvider";

const mockAnimateToRegion = jest.fn();

jest.mock("expo-calendar/legacy", () => ({
  CalendarDialogResultActions: { saved: "saved" },
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.mock("react-native-maps", () => {
  const { useImperativeHandle } = jest.requireActual("react");
  const { View } = jest.requireActual("react-native");

  function MapView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View {...props} testID="map" />;
  }
  return { __esModule: true, default: MapView, Marker: View };
});

function mockResult(mockedFunction: unknown, result: unknown) {
  (mockedFunction as jest.Mock).mockResolvedValue(result);
}

describe("expoCalendar", () => {
  const event = {
    title: "Date",
    location: "Marlowe’s",
    notes: "",
    startAt: 1000,
    endAt: 2000,
    timeZone: "Europe/London",
  };
  let platformMocks: { restore: () => void }[] = [];

  function mockPlatform(os: "ios" | "android", version: string) {
    const versionSpy = jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
    platformMocks = [jest.replaceProperty(Platform, "OS", os), { restore: () => versionSpy.mockRestore() }];
  }

  afterEach(() => platformMocks.forEach((platformMock) => platformMock.restore()));

  it("opens the system editor with the event", async () => {
    mockPlatform("ios", "16.4");
    mockResult(requestCalendarPermissionsAsync, { granted: true });
    mockResult(createEventInCalendarAsync, { action: "saved" });

    await expect(expoCalendar.addEvent(event)).resolves.toBe("saved");
    expect(createEventInCalendarAsync).toHaveBeenCalledWith(
      expect.objectContaining({ title: "Date", startDate: new Date(1000), endDate: new Date(2000) }),
    );
  });

  it("resolves to denied if iOS 16 refuses the permission", async () => {
    mockPlatform("ios", "16.4");
    mockResult(requestCalendarPermissionsAsync, { granted: false });

    await expect(expoCalendar.addEvent(event)).resolves.toBe("denied");
    expect(createEventInCalendarAsync).not.toHaveBeenCalled();
  });

  it.each([
    ["ios", "17.0"],
    ["android", "34"],
  ] as const)("requests no permission on %s %s", async (os, version) => {
    mockPlatform(os, version);
    mockResult(createEventInCalendarAsync, { action: "done" });

    await expect(expoCalendar.addEvent(event)).resolves.toBe("closed");
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe("expoLocationProvider", () => {
  const location = { coords: { latitude: 51.45, longitude: -2.6 } };

  it.each([
    [{ granted: true, canAskAgain: true }, "granted"],
    [{ granted: false, canAskAgain: true }, "requestable"],
    [{ granted: false, canAskAgain: false }, "denied"],
  ])("maps the response %j to %s", async (response, expectedPermission) => {
    mockResult(Location.requestForegroundPermissionsAsync, response);

    await expect(expoLocationProvider.requestPermission()).resolves.toBe(expectedPermission);
  });

  it("reads the permission without a prompt", async () => {
    mockResult(Location.getForegroundPermissionsAsync, { granted: false, canAskAgain: true });

    await expect(expoLocationProvider.getPermission()).resolves.toBe("requestable");
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it("uses a recent position without measuring", async () => {
    mockResult(Location.hasServicesEnabledAsync, true);
    mockResult(Location.getLastKnownPositionAsync, location);

    await expect(expoLocationProvider.getPosition()).resolves.toEqual({ lat: 51.45, lng: -2.6 });
    expect(Location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it("measures the position if none is recent", async () => {
    mockResult(Location.hasServicesEnabledAsync, true);
    mockResult(Location.getLastKnownPositionAsync, null);
    mockResult(Location.getCurrentPositionAsync, location);

    await expect(expoLocationProvider.getPosition()).resolves.toEqual({ lat: 51.45, lng: -2.6 });
  });

  it("resolves to null while location services are off", async () => {
    mockResult(Location.hasServicesEnabledAsync, false);

    await expect(expoLocationProvider.getPosition()).resolves.toBeNull();
  });
});

describe("NativeVenueMap", () => {
  const venues = [
    { id: "north", name: "North", lat: 52, lng: -2 },
    { id: "south", name: "South", lat: 51, lng: -3 },
  ];
  const props = { venues, selectedVenueId: null, onSelectVenue: jest.fn() };

  it("frames every venue", async () => {
    await renderAsync(<NativeVenueMap {...props} />);

    const expectedRegion = { latitude: 51.5, longitude: -2.5, latitudeDelta: 1.9, longitudeDelta: 1.9 };
    expect(screen.getByTestId("map")).toHaveProp("initialRegion", expectedRegion);
  });

  it("reports a tap on a marker", async () => {
    await renderAsync(<NativeVenueMap {...props} />);

    await fireEventAsync.press(screen.getByLabelText("South on the map"));

    expect(props.onSelectVenue).toHaveBeenCalledWith("south");
  });

  it("moves when the venues change", async () => {
    await renderAsync(<NativeVenueMap {...props} />);

    await screen.rerenderAsync(<NativeVenueMap {...props} venues={venues.slice(1)} />);

    expect(mockAnimateToRegion).toHaveBeenLastCalledWith(expect.objectContaining({ latitude: 51, longitude: -3 }));
  });

  it("does not move when the selection changes", async () => {
    await renderAsync(<NativeVenueMap {...props} />);
    mockAnimateToRegion.mockClear();

    await screen.rerenderAsync(<NativeVenueMap {...props} venues={[...venues]} selectedVenueId="south" />);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });
});
