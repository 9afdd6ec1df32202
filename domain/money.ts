// ISO 4217 exponents other than 2. `Intl` is not asked, because its values differ between devices.
const ZERO_DECIMAL_CURRENCIES = "BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF".split(" ");
const THREE_DECIMAL_CURRENCIES = "BHD IQD JOD KWD LYD OMR TND".split(" ");

/** Equals the limit in firestore.rules. */
const MAX_PRICE_MINOR = 1_000_000_000;

function getDecimalCount(currency: string): number {
  if (ZERO_DECIMAL_CURRENCIES.includes(currency)) {
    return 0;
  }
  return THREE_DECIMAL_CURRENCIES.includes(currency) ? 3 : 2;
}

function createPriceFormat(currency: string, locale?: string): Intl.NumberFormat {
  const decimalCount = getDecimalCount(currency);
  return new Intl.NumberFormat(locale, {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

function getCurrencySymbol(currency: string): string {
  const formattedZero = createPriceFormat(currency, "en").format(0);
  return formattedZero.replace(/[\d.\s]/g, "");
}

/**
 * Parses a positive price into minor units, or returns null. `input` may carry the symbol or the code of `currency`.
 * A point or a comma is always the decimal separator, so "1,250" in EUR has too many decimals and is rejected.
 */
export function parsePrice(input: string, currency: string): number | null {
  const match = /^(\D*?)(\d*)(?:[.,](\d+))?(\D*)$/.exec(input);
  if (match === null) {
    return null;
  }
  const [, prefix = "", integerDigits = "", decimalDigits = "", suffix = ""] = match;
  const decimalCount = getDecimalCount(currency);
  const hasValidUnit = ["", currency, getCurrencySymbol(currency)].includes((prefix + suffix).trim());
  if (!hasValidUnit || decimalDigits.length > decimalCount) {
    return null;
  }

  // Joining the digits avoids floating-point multiplication.
  const priceMinor = Number(integerDigits + decimalDigits.padEnd(decimalCount, "0"));
  return priceMinor > 0 && priceMinor <= MAX_PRICE_MINOR ? priceMinor : null;
}

/** "£12.50" or "¥800", in the device's locale. */
export function formatPrice(priceMinor: number, currency: string): string {
  return createPriceFormat(currency).format(priceMinor / 10 ** getDecimalCount(currency));
}

/** "12.50" or "800": the text of a price field, which `parsePrice` reads back. */
export function formatPriceInput(priceMinor: number, currency: string): string {
  const decimalCount = getDecimalCount(currency);
  return (priceMinor / 10 ** decimalCount).toFixed(decimalCount);
}
