import { string } from "yup";

import { ActionError } from "../../../domain/ActionError";
import { type Contact, MAX_CONTACT_LENGTH, normalizeContact } from "../../../domain/contact";
import type { User } from "../../../domain/models/user";
import type { ServerContext } from "../core/context";
import { createKeyedHash } from "../core/createKeyedHash";

export const contactInputSchema = string().trim().required().max(MAX_CONTACT_LENGTH);

export function parseContact(input: string): Contact {
  const contact = normalizeContact(input);
  if (contact === null) {
    throw new ActionError("contactInvalid", "contact is neither an email address nor an international phone number");
  }
  return contact;
}

export function getContactFields({ kind, value }: Contact): Pick<User, "email" | "phone"> {
  return kind === "email" ? { email: value, phone: null } : { email: null, phone: value };
}

/** The contact is part of the hash, so that equal codes of two contacts have different hashes. */
export function hashSignInCode(context: ServerContext, contact: Contact, code: string): string {
  return createKeyedHash(context, `signInCode:${contact.value}:${code}`);
}
