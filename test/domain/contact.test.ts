import { normalizeContact } from "@/domain/contact";

describe("normalizeContact", () => {
  it.each([
    [" User@Example.com ", "user@example.com"],
    ["user+dates@example.com", "user+dates@example.com"],
    ["o'shea@mail.example.co.uk", "o'shea@mail.example.co.uk"],
  ])("normalizes the email address %j to %j", (input, expectedValue) => {
    expect(normalizeContact(input)).toEqual({ kind: "email", value: expectedValue });
  });

  it.each(["+44 020 7946 0958", "+44 20 7946 0958", "+44 (0)20-7946-0958", "\u202A+44 20 7946 0958\u202C"])(
    "normalizes the phone number %j to E.164",
    (input) => {
      expect(normalizeContact(input)).toEqual({ kind: "phone", value: "+442079460958" });
    },
  );

  it.each([
    ["an empty string", ""],
    ["a domain with no top-level part", "user@example"],
    ["two addresses", "a@example.com,b@example.com"],
    ["an address with a second header line", "a@example.com\r\nBcc: b@example.com"],
    ["an address with a display name", "Maya <maya@example.com>"],
    ["an address over 254 characters", `${"a".repeat(250)}@example.com`],
    ["a phone number with no country code", "020 7946 0958"],
    ["an incomplete phone number", "+44 20 79"],
  ])("returns null for %s", (_description, input) => {
    expect(normalizeContact(input)).toBeNull();
  });
});
