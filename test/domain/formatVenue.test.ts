import { formatPriceBand } from "@/domain/formatVenue";

describe("formatPriceBand", () => {
  it.each([
    ["GBP", "££"],
    ["AUD", "$$"],
    ["CHF", "$$"],
  ])("formats band 2 in %s as %s", (currency, expected) => {
    expect(formatPriceBand({ priceBand: 2, currency })).toBe(expected);
  });
});
