import { getCellId } from "@/domain/geoCells";
import type { Profile, ProfileSummary } from "@/domain/models/profile";
import { buildNewUser, type User } from "@/domain/models/user";
import type { Venue } from "@/domain/models/venue";

const CREATED_AT = Date.parse("2026-12-01T12:00:00Z");

export type CityFields = Pick<Profile, "cityId" | "city" | "countryCode" | "timeZone" | "lat" | "lng">;

export const BRISTOL: CityFields = {
  cityId: 2654675,
  city: "Bristol",
  countryCode: "GB",
  timeZone: "Europe/London",
  lat: 51.45523,
  lng: -2.59665,
};

/** An active, onboarded member unless `overrides` say otherwise. */
export function buildUser(id: string, overrides: Partial<User> = {}): User {
  return {
    ...buildNewUser({ id, email: `${id}@example.com`, phone: null, createdAt: CREATED_AT }),
    status: "active",
    birthDate: "1996-05-17",
    consentedAt: CREATED_AT,
    requestedRole: "member",
    onboardedAt: CREATED_AT,
    ...overrides,
  };
}

/** By default any two profiles are eligible for each other. */
export function buildProfile(userId: string, overrides: Partial<Profile> = {}): Profile {
  return {
    ...BRISTOL,
    userId,
    firstName: "Maya",
    birthDate: "1996-05-17",
    gender: "woman",
    seeking: ["woman", "man", "nonBinary"],
    ageMin: 24,
    ageMax: 60,
    values: ["honesty", "curiosity", "kindness", "creativity", "humour"],
    pace: "steady",
    tastes: ["japanese", "italian", "liveMusic", "hiking"],
    paused: false,
    lateCancellations: [],
    ...overrides,
  };
}

export function buildSummary(userId: string, overrides: Partial<ProfileSummary> = {}): ProfileSummary {
  const { firstName, city, values, pace, tastes } = buildProfile(userId);
  return { userId, firstName, age: 30, city, values, pace, tastes, photos: [], ...overrides };
}

/** An approved, listed venue unless `overrides` say otherwise. */
export function buildVenue(id: string, ownerId: string, overrides: Partial<Venue> = {}): Venue {
  const venue: Omit<Venue, "cellId"> = {
    ...BRISTOL,
    id,
    ownerId,
    name: "Marlowe’s",
    type: "wineBar",
    cuisine: "french",
    priceBand: 2,
    description: "A low-lit wine bar by the harbour, with small plates and quiet corners.",
    address: "12 Harbour Row",
    phone: "+441174960123",
    currency: "GBP",
    coverPhotoId: null,
    tables: [
      { id: "window", name: "Window" },
      { id: "booth", name: "Booth" },
    ],
    reviewStatus: "approved",
    rejectReason: null,
    isListed: true,
    ...overrides,
  };
  return { ...venue, cellId: getCellId(venue) };
}
