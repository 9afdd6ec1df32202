import { calculateAge, isValidBirthDate } from "@/domain/age";

describe("calculateAge", () => {
  it.each([
    ["2009-09-24", "2027-09-23", 17],
    ["2009-09-24", "2027-09-24", 18],
    ["2008-02-29", "2026-02-28", 17],
    ["2008-02-29", "2026-03-01", 18],
    ["2008-02-29", "2028-02-29", 20],
  ])("gives birthDate=%s on currentDate=%s the age %i", (birthDate, currentDate, expectedAge) => {
    expect(calculateAge(birthDate, currentDate)).toBe(expectedAge);
  });
});

describe("isValidBirthDate", () => {
  it.each(["1996-05-17", "2008-02-29", "2027-01-14"])("accepts %s", (birthDate) => {
    expect(isValidBirthDate(birthDate, "2027-01-14")).toBe(true);
  });

  it.each(["2007-02-31", "2007-02-29", "1996-13-01", "96-05-17", "2027-01-15", "1900-01-01", ""])(
    "rejects %j",
    (birthDate) => {
      expect(isValidBirthDate(birthDate, "2027-01-14")).toBe(false);
    },
  );
});
