import type { Contact, ContactKind } from "@/domain/contact";

export interface AuthRoutes {
  Welcome: undefined;
  SignIn: { kind: ContactKind };
  VerifyCode: { contact: Contact };
  BirthDate: undefined;
  Underage: undefined;
  Consent: undefined;
  Legal: { document: "terms" | "privacy" | "safety" };
}
