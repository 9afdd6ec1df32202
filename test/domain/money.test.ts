import { assert, constantFrom, integer, property } from "fast-check";

import { formatPrice, formatPriceInput, parsePrice } from "@/domain/money";

describe("parsePrice", () => {
  it.each([
    ["12.50", "EUR", 1250],
    ["12,50", "EUR", 1250],
    ["€ 12.5", "EUR", 1250],
    [" 12,50 € ", "EUR", 1250],
    ["EUR 12", "EUR", 1200],
    [".5", "GBP", 50],
    ["19.99", "GBP", 1999],
    ["800", "JPY", 800],
    ["¥800", "JPY", 800],
    ["1.250", "KWD", 1250],
  ])("parses %j in %s as %i minor units", (input, currency, expectedPriceMinor) => {
    expect(parsePrice(input, currency)).toBe(expectedPriceMinor);
  });

  it.each([
    ["1,250", "EUR"],
    ["1.250,00", "EUR"],
    ["1 250", "EUR"],
    ["-5", "EUR"],
    ["€-5", "EUR"],
    ["0.00", "EUR"],
    ["", "EUR"],
    ["€", "EUR"],
    ["$12", "EUR"],
    ["1e3", "EUR"],
    ["10000000.01", "EUR"],
    ["8.5", "JPY"],
  ])("rejects %j in %s", (input, currency) => {
    expect(parsePrice(input, currency)).toBeNull();
  });

  it("reads back every price that formatPriceInput writes", () => {
    assert(
      property(integer({ min: 1, max: 1_000_000_000 }), constantFrom("EUR", "JPY", "KWD"), (priceMinor, currency) => {
        expect(parsePrice(formatPriceInput(priceMinor, currency), currency)).toBe(priceMinor);
      }),
    );
  });
});

describe("formatPrice", () => {
  it.each([
    [1250, "EUR", "€12.50"],
    [800, "JPY", "¥800"],
    [125_000, "GBP", "£1,250.00"],
  ])("formats %i in %s as %s", (priceMinor, currency, expectedText) => {
    expect(formatPrice(priceMinor, currency)).toBe(expectedText);
  });
});
