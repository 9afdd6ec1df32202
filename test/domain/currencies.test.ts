import { getCountryCurrency } from "@/domain/currencies";

describe("getCountryCurrency", () => {
  it.each([
    ["GB", "GBP"],
    ["FR", "EUR"],
    ["JP", "JPY"],
    ["LI", "CHF"],
    ["SN", "XOF"],
    ["US", "USD"],
    ["EC", "USD"],
  ])("maps countryCode=%s to %s", (countryCode, expectedCurrency) => {
    expect(getCountryCurrency(countryCode)).toBe(expectedCurrency);
  });
});
