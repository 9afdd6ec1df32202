import { fireEventAsync, renderAsync, screen } from "@testing-library/react-native";

import { NativePositionPickerMap } from "@/components/native/NativePositionPickerMap";
import { ActionError } from "@/domain/ActionError";
import type { VenueSubmission } from "@/domain/models/review";
import type { Venue } from "@/domain/models/venue";
import { createUserStorage } from "@/services/storage/userStorage";
import { BRISTOL, buildVenue } from "@/test/builders/accounts";
import { buildVenueSubmission, COACH_DETAILS, VENUE_INPUT } from "@/test/builders/partners";
import { PICKED_PHOTO_BASE64 } from "@/test/fakes/createFakePhotoPicker";

import { createAccountBackend, createVenueBackend, USER_ID, VENUE_ID } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { advanceTime, getCurrentRoute, openScreen, renderApp, setOnline } from "../support/renderApp";

jest.mock("react-native-maps", () => {
  const { View } = jest.requireActual("react-native");
  return { __esModule: true, default: View, Marker: View };
});

const storage = createUserStorage(USER_ID);
const VENUE_VALUES = { ...VENUE_INPUT, city: "Bristol", countryCode: "GB", coverPhotoId: null, coverPhotoBase64: null };

async function openApplication(requestedRole: "venue" | "coach", draft?: { stepName: string; values: object }) {
  const backend = createAccountBackend({ requestedRole, onboardedAt: null });
  await storage.writeValue(`${requestedRole}ApplicationDraft`, draft);
  await renderApp(backend);
  await advanceTime(1000);
  return backend;
}

async function pressContinue(stepCount = 1) {
  for (let index = 0; index < stepCount; index++) {
    await pressButton("Continue");
    await advanceTime(1000);
  }
}

describe("VenueApplicationScreen", () => {
  it("stays on a step until its fields are valid", async () => {
    await openApplication("venue");

    await pressContinue();

    expect(screen.getByText("Enter your venue’s name.")).toBeOnTheScreen();
  });

  it("says beside Continue that a choice is missing", async () => {
    await openApplication("venue");
    await fireEventAsync.changeText(screen.getByLabelText("Venue name"), "Little Vine");

    await pressContinue();

    expect(screen.getByText("Check the marked fields.")).toBeOnTheScreen();
  });

  it("keeps an unfinished step across a restart", async () => {
    const backend = await openApplication("venue");
    await fireEventAsync.changeText(screen.getByLabelText("Venue name"), "Little V");

    await screen.unmountAsync();
    await renderApp(backend);

    expect(screen.getByLabelText("Venue name")).toHaveDisplayValue("Little V");
  });

  it("goes back from a resumed step", async () => {
    await openApplication("venue", { stepName: "cover", values: VENUE_VALUES });

    await pressButton("Back");

    expect(getCurrentRoute()?.name).toBe("description");
  });

  it("ignores a draft with a field of the wrong type", async () => {
    await openApplication("venue", { stepName: "preview", values: { ...VENUE_VALUES, name: 7 } });

    expect(screen.getByLabelText("Venue name")).toHaveDisplayValue("");
  });

  it("moves the pin to the centre of a newly chosen city", async () => {
    const backend = await openApplication("venue", { stepName: "address", values: VENUE_VALUES });
    const paris = { id: 7, name: "Paris", regionName: null, countryCode: "FR", countryName: "France", lat: 48, lng: 2 };
    backend.mockCall("searchCities").mockResolvedValue({ cities: [paris] });
    await fireEventAsync.changeText(screen.getByLabelText("City"), "Par");
    await advanceTime(1000);

    await pressButton(/^Paris/);
    await pressContinue(4);
    await pressButton("Send application");

    expect(backend.mockCall("applyAsVenue")).toHaveBeenCalledWith(
      expect.objectContaining({ cityId: 7, lat: 48, lng: 2 }),
    );
  });

  it("sends the chosen cover with the details", async () => {
    const backend = await openApplication("venue", { stepName: "cover", values: VENUE_VALUES });

    await pressButton("Choose a photo");
    await pressContinue();
    await pressButton("Send application");

    expect(backend.mockCall("applyAsVenue")).toHaveBeenCalledWith(
      expect.objectContaining({ ...VENUE_INPUT, coverPhotoBase64: PICKED_PHOTO_BASE64 }),
    );
  });

  it("shows why the application was refused", async () => {
    const backend = await openApplication("venue", { stepName: "preview", values: VENUE_VALUES });
    backend.mockCall("applyAsVenue").mockRejectedValue(new ActionError("positionOutsideCity", "Injected refusal"));

    await pressButton("Send application");

    expect(screen.getByText(/^The pin is too far/)).toBeOnTheScreen();
  });

  it("cannot be sent offline", async () => {
    await openApplication("venue", { stepName: "preview", values: VENUE_VALUES });

    await setOnline(false);

    expect(screen.getByRole("button", { name: "Send application" })).toBeDisabled();
  });

  it.each([
    ["I’m here for something else", "Consent"],
    ["Settings", "Settings"],
  ])("leads from “%s” to the %s route", async (buttonName, routeName) => {
    await openApplication("venue");

    await pressButton(buttonName);

    expect(getCurrentRoute()?.name).toBe(routeName);
  });
});

describe("CoachApplicationScreen", () => {
  it("requires a topic", async () => {
    await openApplication("coach", { stepName: "topics", values: { ...COACH_DETAILS, topics: [] } });

    await pressContinue();

    expect(screen.getByText("Choose at least one.")).toBeOnTheScreen();
  });

  it("sends the chosen topics with the details", async () => {
    const backend = await openApplication("coach", { stepName: "topics", values: COACH_DETAILS });

    await fireEventAsync.press(screen.getByRole("checkbox", { name: "First dates" }));
    await pressContinue(2);
    await pressButton("Send application");

    expect(backend.mockCall("applyAsCoach")).toHaveBeenCalledWith({ ...COACH_DETAILS, topics: ["conversation"] });
  });

  it("removes the draft once the application is accepted", async () => {
    const backend = await openApplication("coach", { stepName: "preview", values: COACH_DETAILS });
    backend.mockCall("applyAsCoach").mockResolvedValue(undefined);

    await pressButton("Send application");

    expect(await storage.readValue("coachApplicationDraft")).toBeUndefined();
  });
});

async function renderVenue(venueOverrides: Partial<Venue> = {}, submissionOverrides: Partial<VenueSubmission> = {}) {
  const backend = createVenueBackend();
  const venue = buildVenue(VENUE_ID, USER_ID, venueOverrides);
  backend.setDocument("venues", VENUE_ID, venue);
  backend.setDocument("submissions", VENUE_ID, { ...buildVenueSubmission(venue), ...submissionOverrides });
  await renderApp(backend);
  return backend;
}

describe("VenueListingScreen", () => {
  it("opens from the notice on Bookings and shows the reason for a rejection", async () => {
    await renderVenue({ reviewStatus: "rejected", rejectReason: "Check the address.", isListed: false });

    await pressButton(/^Your listing needs changes/);

    expect(screen.getByText("Check the address.")).toBeOnTheScreen();
  });

  it("has no notice on Bookings once the venue is approved", async () => {
    await renderVenue();

    expect(screen.queryByText(/^Your listing/)).toBeNull();
  });

  it("discards a pending edit after a confirmation", async () => {
    const backend = await renderVenue({}, { reviewStatus: "pending" });
    await openScreen("VenueListing");

    await pressButton("Discard this edit");
    await pressButton("Discard edit");

    expect(backend.mockCall("discardRevision")).toHaveBeenCalledWith({ submissionId: VENUE_ID });
  });

  it("shows a skeleton while it loads", async () => {
    (await renderVenue()).setReadFault("submissions", "pending");

    await openScreen("VenueListing");

    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
  });

  it("offers a retry if it cannot load", async () => {
    (await renderVenue()).setReadFault("submissions", "internal");

    await openScreen("VenueListing");

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });
});

describe("EditVenueListingScreen", () => {
  it("cannot send an unchanged listing", async () => {
    await renderVenue();

    await openScreen("EditVenueListing");

    expect(screen.getByRole("button", { name: "Send for review" })).toBeDisabled();
  });

  it("keeps the cover when only text changes", async () => {
    const backend = await renderVenue({ coverPhotoId: "cover" });
    await openScreen("EditVenueListing");

    await fireEventAsync.changeText(screen.getByLabelText("Venue name"), "Kit’s");
    await pressButton("Send for review");

    expect(backend.mockCall("submitVenueListing")).toHaveBeenCalledWith(
      expect.objectContaining({ name: "Kit’s", keepsCover: true, coverPhotoBase64: null }),
    );
  });

  it("removes the cover", async () => {
    const backend = await renderVenue({ coverPhotoId: "cover" });
    await openScreen("EditVenueListing");

    await pressButton("Remove photo");
    await pressButton("Send for review");

    expect(backend.mockCall("submitVenueListing")).toHaveBeenCalledWith(expect.objectContaining({ keepsCover: false }));
  });

  it("asks before it discards changes", async () => {
    await renderVenue();
    await openScreen("EditVenueListing");
    await fireEventAsync.changeText(screen.getByLabelText("Venue name"), "Kit’s");

    await pressButton("Back");

    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });
});

describe("NativePositionPickerMap", () => {
  it("puts the pin at the position", async () => {
    await renderAsync(<NativePositionPickerMap position={BRISTOL} onChange={jest.fn()} />);

    expect(screen.getByLabelText("Your venue")).toHaveProp("coordinate", { latitude: 51.45523, longitude: -2.59665 });
  });

  it.each([
    ["press", "Map of your venue’s position"],
    ["poiClick", "Map of your venue’s position"],
    ["dragEnd", "Your venue"],
  ])("reports the coordinates of a %s event", async (eventName, label) => {
    const onChange = jest.fn();
    await renderAsync(<NativePositionPickerMap position={BRISTOL} onChange={onChange} />);

    const nativeEvent = { coordinate: { latitude: 51.46, longitude: -2.6 } };
    await fireEventAsync(screen.getByLabelText(label), eventName, { nativeEvent });

    expect(onChange).toHaveBeenCalledWith({ lat: 51.46, lng: -2.6 });
  });
});
