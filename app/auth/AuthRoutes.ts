export interface AuthRoutes {
  Welcome: undefined;
  SignIn: { kind: "email" | "phone" };
  VerifyCode: { contact: string };
  BirthDate: undefined;
  Underage: undefined;
  Consent: undefined;
  Legal: { document: "terms" | "privacy" | "safety" };
}
