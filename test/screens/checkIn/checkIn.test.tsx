import { act, fireEventAsync, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { useKeepAwake } from "expo-keep-awake";

import { NativeCodeScanner } from "@/components/native/NativeCodeScanner";
import { ActionError } from "@/domain/ActionError";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@/domain/time";
import { buildPlannedDate } from "@/test/builders/dates";
import { START_TIME_MS } from "@/test/support/startTime";

import { createMemberBackend, createVenueBackend } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

const mockGetPermission = jest.fn();
const mockRequestPermission = jest.fn();

jest.mock("expo-keep-awake");
jest.mock("expo-camera", () => ({
  CameraView: "CameraView",
  useCameraPermissions: jest.requireActual("expo").createPermissionHook({
    getMethod: () => mockGetPermission(),
    requestMethod: () => mockRequestPermission(),
  }),
}));

const GRANTED = { granted: true, canAskAgain: true };
const REQUESTABLE = { granted: false, canAskAgain: true };
const BLOCKED = { granted: false, canAskAgain: false };

/** Opens check-in with the real camera adapter, for a date that starts now unless `overrides` say otherwise. */
async function openCheckIn(overrides: Partial<PlannedDate> = {}, permission = GRANTED) {
  mockGetPermission.mockResolvedValue(permission);
  const backend = createMemberBackend();
  backend.setDocument("dates", "date-1", buildPlannedDate({ startAt: START_TIME_MS, ...overrides }));
  await renderApp(backend, { CodeScanner: NativeCodeScanner });
  await openScreen("CheckIn", { dateId: "date-1" });
  return backend;
}

async function scanCode(data: string) {
  await fireEventAsync(screen.UNSAFE_getByType(CameraView), "barcodeScanned", { data });
}

async function typeCode(code: string) {
  await pressButton("Type the code instead");
  await fireEventAsync.changeText(screen.getByLabelText("Table code"), code);
  await pressButton("Check in");
}

describe("the camera permission", () => {
  it("is explained before it is requested", async () => {
    await openCheckIn({}, REQUESTABLE);

    expect(screen.getByText(/^We use the camera only to read the table code/)).toBeOnTheScreen();
    expect(mockRequestPermission).not.toHaveBeenCalled();
  });

  it("starts a QR scanner once it is granted", async () => {
    await openCheckIn({}, REQUESTABLE);
    mockRequestPermission.mockResolvedValue(GRANTED);

    await pressButton("Open the camera");

    expect(screen.UNSAFE_getByType(CameraView)).toHaveProp("barcodeScannerSettings", { barcodeTypes: ["qr"] });
  });

  it("leads to typing when it is denied", async () => {
    await openCheckIn({}, REQUESTABLE);
    mockRequestPermission.mockResolvedValue(REQUESTABLE);

    await pressButton("Open the camera");

    expect(screen.getByLabelText("Table code")).toBeOnTheScreen();
  });

  it("leads straight to typing when it is blocked", async () => {
    await openCheckIn({}, BLOCKED);

    expect(screen.getByLabelText("Table code")).toBeOnTheScreen();
    expect(screen.getByText("Camera access is off")).toBeOnTheScreen();
  });
});

describe("scanning", () => {
  it("makes one attempt for five scan events", async () => {
    const backend = await openCheckIn();
    backend.mockCall("checkIn").mockRejectedValue(new ActionError("wrongTableCode", "Injected refusal"));

    for (let eventIndex = 0; eventIndex < 5; eventIndex++) {
      await scanCode("ABCD2345");
    }

    expect(backend.mockCall("checkIn").mock.calls).toEqual([[{ dateId: "date-1", code: "ABCD2345" }]]);
  });

  it("makes a new attempt for a new code", async () => {
    const backend = await openCheckIn();
    backend.mockCall("checkIn").mockRejectedValue(new ActionError("wrongTableCode", "Injected refusal"));

    await scanCode("ABCD2345");
    await scanCode("WXYZ6789");

    expect(backend.mockCall("checkIn")).toHaveBeenLastCalledWith({ dateId: "date-1", code: "WXYZ6789" });
  });

  it("retries the same code on request after a timeout", async () => {
    const backend = await openCheckIn();
    backend.mockCall("checkIn").mockRejectedValue(new ActionError("timeout", "Injected timeout"));
    await scanCode("ABCD2345");

    await pressButton("Scan again");
    await scanCode("ABCD2345");

    expect(backend.mockCall("checkIn")).toHaveBeenCalledTimes(2);
  });

  it("makes no attempt for another kind of QR code", async () => {
    const backend = await openCheckIn();

    await scanCode("https://example.com/menu");

    expect(screen.getByText("That isn’t a Candlelit table code.")).toBeOnTheScreen();
    expect(backend.mockCall("checkIn")).not.toHaveBeenCalled();
  });

  it("leads to typing when the camera fails to start", async () => {
    await openCheckIn();

    await fireEventAsync(screen.UNSAFE_getByType(CameraView), "mountError");

    expect(screen.getByText("We couldn’t start your camera.")).toBeOnTheScreen();
  });

  it("stops offline, with the reason", async () => {
    await openCheckIn();

    await setOnline(false);

    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
    expect(screen.getByText(/^You need a connection to check in/)).toBeOnTheScreen();
  });
});

describe("typing", () => {
  it("ignores case and hyphens", async () => {
    const backend = await openCheckIn();

    await typeCode("abcd-2345");

    expect(backend.mockCall("checkIn")).toHaveBeenCalledWith({ dateId: "date-1", code: "ABCD2345" });
  });

  it("asks for the whole code", async () => {
    await openCheckIn();

    await typeCode("abcd");

    expect(screen.getByText("Enter all 8 letters and numbers.")).toBeOnTheScreen();
  });

  it("keeps a code that the server refuses", async () => {
    const backend = await openCheckIn();
    backend.mockCall("checkIn").mockRejectedValue(new ActionError("wrongTableCode", "Injected refusal"));

    await typeCode("abcd-2345");

    expect(screen.getByText(/^That isn’t the current code/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Table code")).toHaveDisplayValue("abcd-2345");
  });
});

describe("the check-in status", () => {
  it.each<[string, Partial<PlannedDate>]>([
    ["Not confirmed yet", { status: "held" }],
    ["Check-in opens at 12:01", { startAt: START_TIME_MS + 31 * MINUTE_MS }],
    ["You’re checked in", { checkinA: START_TIME_MS }],
    ["Check-in has closed", { startAt: START_TIME_MS - 31 * MINUTE_MS }],
    ["You missed this date", { startAt: START_TIME_MS - 45 * MINUTE_MS }],
    ["Theo didn’t check in", { status: "noShow", checkinA: START_TIME_MS }],
    ["This date has finished", { status: "completed" }],
    ["No table is booked", { status: "cancelled" }],
  ])("shows %j", async (expectedTitle, overrides) => {
    await openCheckIn(overrides);

    expect(screen.getByRole("heading", { name: expectedTitle })).toBeOnTheScreen();
  });

  it("becomes the scanner when check-in opens", async () => {
    await openCheckIn({ startAt: START_TIME_MS + 31 * MINUTE_MS });

    await advanceTime(MINUTE_MS);

    expect(screen.getByText("Scan the table code")).toBeOnTheScreen();
  });

  it("leads to the menu once the other member has checked in", async () => {
    const backend = await openCheckIn({ checkinA: START_TIME_MS });
    await act(async () => backend.setDocument("dates", "date-1", { status: "checkedIn", checkinB: START_TIME_MS }));

    await pressButton("See the menu");

    expect(getCurrentRoute()).toMatchObject({ name: "TableMenu", params: { dateId: "date-1" } });
  });
});

describe("TableCodeScreen", () => {
  /** The first code expires in 31 seconds. `validUntil` is an hour off, as it is for a phone whose clock is wrong. */
  async function openTableCode(backend = createVenueBackend()) {
    backend
      .mockCall("getTableCode")
      .mockResolvedValueOnce({ code: "ABCD2345", validUntil: START_TIME_MS - HOUR_MS, remainingMs: 31 * SECOND_MS })
      .mockResolvedValue({ code: "WXYZ6789", validUntil: START_TIME_MS - HOUR_MS, remainingMs: 10 * MINUTE_MS });
    await renderApp(backend);
    await openScreen("VenueTabs", { screen: "TableCode" });
    return backend;
  }

  it("shows the QR code, its text and the countdown", async () => {
    await openTableCode();

    expect(screen.getByRole("img", { name: "QR code for check-in" })).toBeOnTheScreen();
    expect(screen.getByText("ABCD-2345")).toBeOnTheScreen();
    expect(screen.getByText("New code in 0:30")).toBeOnTheScreen();
  });

  it("keeps the display on", async () => {
    await openTableCode();

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("rotates when the code expires", async () => {
    await openTableCode();

    await advanceTime(30 * SECOND_MS);

    expect(screen.getByText("WXYZ-6789")).toBeOnTheScreen();
  });

  it("hides a code that expires offline", async () => {
    await openTableCode();
    await setOnline(false);

    await advanceTime(30 * SECOND_MS);

    expect(screen.queryByText("ABCD-2345")).toBeNull();
    expect(screen.getByText("You’re offline. Reconnect and try again.")).toBeOnTheScreen();
  });

  it("fetches the next code on reconnect", async () => {
    await openTableCode();
    await setOnline(false);
    await advanceTime(30 * SECOND_MS);

    await setOnline(true);

    expect(screen.getByText("WXYZ-6789")).toBeOnTheScreen();
  });

  it("does not rotate behind another tab", async () => {
    const backend = await openTableCode();
    await openScreen("VenueTabs", { screen: "Bookings" });

    await advanceTime(MINUTE_MS);

    expect(backend.mockCall("getTableCode")).toHaveBeenCalledTimes(1);
  });

  it("shows the progress of an arriving pair", async () => {
    const backend = createVenueBackend();
    backend.setDocument("dates", "date-1", buildPlannedDate({ startAt: START_TIME_MS, checkinA: START_TIME_MS }));

    await openTableCode(backend);

    expect(screen.getByText("1 of 2 here")).toBeOnTheScreen();
  });
});
