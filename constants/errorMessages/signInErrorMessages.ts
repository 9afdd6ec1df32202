import type { SignInErrorReason } from "@/domain/actions/signInActions";

export const signInErrorMessages: Record<SignInErrorReason, string> = {
  contactInvalid: "That doesn’t look like an email address or a phone number.",
  phoneSignInUnavailable: "We can’t send codes by text at the moment. Use your email instead.",
  signInCodeRecentlySent: "We’ve only just sent you a code. Give it half a minute to arrive.",
  signInCodeLimitReached: "You’ve asked for a lot of codes.",
  signInCodeSendFailed: "We couldn’t send your code. Check what you entered and try again.",
  signInCodeIncorrect: "That code isn’t right.",
  signInCodeExpired: "That code has expired. Ask for a new one.",
  signInAttemptsExhausted: "Too many wrong tries. Ask for a new code.",
  birthDateInvalid: "That date doesn’t look right. Check the day, month and year.",
};
