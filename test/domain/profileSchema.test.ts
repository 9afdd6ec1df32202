import { TASTES } from "@/domain/options";
import { profileSchema } from "@/domain/profileSchema";
import { buildProfileInput } from "@/test/builders/registration";

describe("profileSchema", () => {
  it.each(["李", "Ольга", "O’Shea", "D'Arcy", "Anne-Marie", "Mary Jo", "प्रिया", "a".repeat(30)])(
    "accepts the first name %s unchanged",
    (firstName) => {
      expect(profileSchema.validateSync(buildProfileInput({ firstName })).firstName).toBe(firstName);
    },
  );

  it.each(["https://maya.example", "maya.example", "@maya", "maya_96", "07700 900123"])(
    "rejects the first name %s with the reason",
    (firstName) => {
      expect(() => profileSchema.validateSync(buildProfileInput({ firstName }))).toThrow(
        "No links, handles or numbers.",
      );
    },
  );

  it.each([
    ["a blank first name", { firstName: "  " }],
    ["a first name of 31 letters", { firstName: "a".repeat(31) }],
    ["an unknown gender", { gender: "other" }],
    ["an empty seeking list", { seeking: [] }],
    ["an ageMin of 17", { ageMin: 17 }],
    ["an ageMax below ageMin", { ageMin: 30, ageMax: 29 }],
    ["an ageMax of 100", { ageMax: 100 }],
    ["four values", { values: ["honesty", "family", "faith", "nature"] }],
    ["a repeated value", { values: ["honesty", "honesty", "family", "faith", "nature"] }],
    ["free text as a taste", { tastes: ["call me"] }],
    ["no taste", { tastes: [] }],
    ["eleven tastes", { tastes: TASTES.slice(0, 11) }],
  ])("rejects %s", (_description, overrides) => {
    expect(profileSchema.isValidSync({ ...buildProfileInput(), ...overrides })).toBe(false);
  });
});
