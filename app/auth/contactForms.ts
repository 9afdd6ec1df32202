import type { ComponentType } from "react";
import { object, type ObjectSchema, string } from "yup";

import { SealedLetterIllustration } from "@/components/illustrations/SealedLetterIllustration";
import { TextMessageIllustration } from "@/components/illustrations/TextMessageIllustration";
import type { TextFieldProps } from "@/components/TextField";
import { type ContactKind, normalizeContact } from "@/domain/contact";

interface ContactForm {
  title: string;
  message: string;
  Illustration: ComponentType;
  fieldProps: TextFieldProps;
  /** Yields the normalized contact. */
  schema: ObjectSchema<{ contact: string }>;
}

function buildContactSchema(kind: ContactKind, errorMessage: string): ContactForm["schema"] {
  return object({
    contact: string()
      .defined()
      .transform((input: string) => normalizeContact(input)?.value ?? input)
      .test("contact", errorMessage, (contact) => normalizeContact(contact)?.kind === kind),
  });
}

export const CONTACT_FORMS: Record<ContactKind, ContactForm> = {
  email: {
    title: "What’s your email?",
    message: "We’ll send you a code to sign in or join. There’s no password to remember.",
    Illustration: SealedLetterIllustration,
    fieldProps: {
      label: "Email address",
      placeholder: "you@example.com",
      hint: "Other members never see it.",
      inputMode: "email",
      autoComplete: "email",
    },
    schema: buildContactSchema("email", "Enter an email address, like you@example.com."),
  },
  phone: {
    title: "What’s your number?",
    message: "We’ll text you a code to sign in or join. There’s no password to remember.",
    Illustration: TextMessageIllustration,
    fieldProps: {
      label: "Phone number",
      placeholder: "+44 20 7946 0958",
      hint: "Start with + and your country code. Other members never see it.",
      inputMode: "tel",
      autoComplete: "tel",
    },
    schema: buildContactSchema("phone", "Enter your full number, starting with + and your country code."),
  },
};
