import { parsePhoneNumberFromString } from "libphonenumber-js";

export type ContactKind = "email" | "phone";

export interface Contact {
  kind: ContactKind;
  value: string;
}

export const MAX_CONTACT_LENGTH = 254;

// A dot-atom address (RFC 5322). It excludes the characters with which a mail header could name a second recipient.
const EMAIL_PATTERN = /^[\w#$&'*+/=?^`{|}~-]+(\.[\w#$&'*+/=?^`{|}~-]+)*@([a-z0-9-]+\.)+[a-z][a-z0-9-]+$/;

// The Contacts app wraps a copied phone number in invisible text-direction marks.
const FORMAT_CHARACTER_PATTERN = /\p{Cf}/gu;

/** Returns a lower-case email address or an E.164 phone number, or null if `input` is neither. */
export function normalizeContact(input: string): Contact | null {
  const text = input.replace(FORMAT_CHARACTER_PATTERN, "").trim();
  if (text.length > MAX_CONTACT_LENGTH) {
    return null;
  }

  if (text.includes("@")) {
    const address = text.toLowerCase();
    return EMAIL_PATTERN.test(address) ? { kind: "email", value: address } : null;
  }

  const phoneNumber = parsePhoneNumberFromString(text, { extract: false });
  return phoneNumber?.isValid() ? { kind: "phone", value: phoneNumber.number } : null;
}
