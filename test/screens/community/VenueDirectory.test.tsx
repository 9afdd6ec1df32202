import { fireEventAsync, screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { Venue } from "@/domain/models/venue";
import { buildVenue } from "@/test/builders/accounts";
import { buildMenuItem } from "@/test/builders/orders";

import { createMemberBackend } from "../support/backends";
import { pressButton } from "../support/pressButton";
import { openScreen, renderApp } from "../support/renderApp";

const CAFE: Partial<Venue> = { name: "Fern & Flour", type: "cafe", priceBand: 1 };

// 55 km north of Bristol, in the same geographic cell.
const DISTANT_LATITUDE = 51.95;

/** The directory holds Marlowe’s and `otherVenues`. */
async function openDirectory(otherVenues: Partial<Venue>[] = [], backend = createMemberBackend()) {
  [{}, ...otherVenues].forEach((overrides, index) => {
    backend.setDocument("venues", `venue-${index}`, buildVenue(`venue-${index}`, "owner", overrides));
  });
  await renderApp(backend);
  await openScreen("MemberTabs", { screen: "Community" });
  await fireEventAsync.press(screen.getByRole("tab", { name: "Venues" }));
}

async function pressRadio(name: string) {
  await fireEventAsync.press(screen.getByRole("radio", { name }));
}

describe("VenueDirectory", () => {
  it.each<[string, Partial<Venue>]>([
    ["an unlisted venue", { isListed: false }],
    ["a venue beyond 40 km", { lat: DISTANT_LATITUDE }],
  ])("omits %s", async (_description, overrides) => {
    await openDirectory([{ ...CAFE, ...overrides }]);

    expect(screen.getByText("Marlowe’s")).toBeOnTheScreen();
    expect(screen.queryByText("Fern & Flour")).toBeNull();
  });

  it("loads past a page that holds only distant venues", async () => {
    await openDirectory(Array.from({ length: 20 }, () => ({ name: "Anchor", lat: DISTANT_LATITUDE })));

    expect(screen.getByText("Marlowe’s")).toBeOnTheScreen();
  });

  it("filters by type", async () => {
    await openDirectory([CAFE]);

    await pressRadio("Café");

    expect(screen.getByText("Fern & Flour")).toBeOnTheScreen();
    expect(screen.queryByText("Marlowe’s")).toBeNull();
  });

  it("filters by price", async () => {
    await openDirectory([CAFE]);

    await pressButton("Price: Any price");
    await pressRadio("Mid-range");

    expect(screen.getByText("Marlowe’s")).toBeOnTheScreen();
    expect(screen.queryByText("Fern & Flour")).toBeNull();
  });

  it("clears a filter that matches nothing", async () => {
    await openDirectory();
    await pressRadio("Pub");

    await pressButton("Show all venues");

    expect(screen.getByText("Marlowe’s")).toBeOnTheScreen();
  });

  it("shows a failed read", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("venues", "internal");

    await openDirectory([], backend);

    expect(screen.getByText("We couldn’t load this")).toBeOnTheScreen();
  });
});

describe("VenueDetailScreen", () => {
  it("shows the menu", async () => {
    const backend = createMemberBackend();
    backend.setDocument("menuItems", "house-red", buildMenuItem("house-red", "venue-0"));
    await openDirectory([], backend);

    await pressButton(/Marlowe’s/);

    expect(screen.getByText("House red")).toBeOnTheScreen();
  });

  it("says that an unlisted venue is gone", async () => {
    const backend = createMemberBackend();
    backend.setReadFault("venues", "permissionDenied");
    await renderApp(backend);

    await openScreen("VenueDetail", { venueId: "venue-0" });

    expect(screen.getByText("This venue isn’t on Candlelit any more.")).toBeOnTheScreen();
  });

  it("dials the venue", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    await openDirectory();
    await pressButton(/Marlowe’s/);

    await pressButton(/\+44 117 496 0123/);

    expect(openUrl).toHaveBeenCalledWith("tel:+441174960123");
  });
});
