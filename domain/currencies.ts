// ISO 4217 codes, each with the ISO 3166-1 codes of the countries and territories that use it.
const SHARED_CURRENCIES: Record<string, string> = {
  AUD: "AU CC CX KI NF NR TV",
  CHF: "CH LI",
  DKK: "DK FO GL",
  EUR: "AD AT AX BE BG BL CY DE EE ES FI FR GF GP GR HR IE IT LT LU LV MC ME MF MQ MT NL PM PT RE SI SK SM TF VA XK YT",
  GBP: "GB GG GS IM JE",
  ILS: "IL PS",
  MAD: "EH MA",
  NOK: "NO SJ",
  NZD: "CK NU NZ PN TK",
  XAF: "CF CG CM GA GQ TD",
  XCD: "AG AI DM GD KN LC MS VC",
  XCG: "CW SX",
  XOF: "BF BJ CI GW ML NE SN TG",
  XPF: "NC PF WF",
};

// The code of a national currency starts with the code of its country.
const NATIONAL_CURRENCIES = `
  AED AFN ALL AMD AOA ARS AWG AZN BAM BBD BDT BHD BIF BMD BND BOB BRL BSD BTN BWP BYN BZD CAD CDF CLP CNY COP CRC CUP
  CVE CZK DJF DOP DZD EGP ERN ETB FJD FKP GEL GHS GIP GMD GNF GTQ GYD HKD HNL HTG HUF IDR INR IQD IRR ISK JMD JOD JPY
  KES KGS KHR KMF KPW KRW KWD KYD KZT LAK LBP LKR LRD LSL LYD MDL MGA MKD MMK MNT MOP MRU MUR MVR MWK MXN MYR MZN NAD
  NGN NIO NPR OMR PEN PGK PHP PKR PLN PYG QAR RON RSD RUB RWF SAR SBD SCR SDG SEK SGD SHP SLE SOS SRD SSP STN SYP SZL
  THB TJS TMT TND TOP TRY TTD TWD TZS UAH UGX UYU UZS VES VND VUV WST YER ZAR ZMW`
  .trim()
  .split(/\s+/);

/** Returns the currency of a country. Those that are listed nowhere above price in US dollars. */
export function getCountryCurrency(countryCode: string): string {
  const sharedEntry = Object.entries(SHARED_CURRENCIES).find(([, countryCodes]) => countryCodes.includes(countryCode));
  return sharedEntry?.[0] ?? NATIONAL_CURRENCIES.find((currency) => currency.startsWith(countryCode)) ?? "USD";
}
