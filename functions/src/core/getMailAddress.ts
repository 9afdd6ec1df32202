import type { User } from "../../../domain/models/user";
import type { ServerContext } from "./context";

/** Returns the email address, or the email-to-SMS address for a phone number. Null if no SMS gateway is configured. */
export function getMailAddress(
  { smsAddressTemplate }: ServerContext,
  { email, phone }: Pick<User, "email" | "phone">,
): string | null {
  if (phone === null) {
    return email;
  }
  return smsAddressTemplate?.replace("{phone}", phone.replace("+", "")) ?? null;
}
