const PERSONAL_DATA_PATTERNS = {
  url: /\b(?:https?|file|content):\/\/\S+/g,
  // Validation and JSON errors quote the input.
  quotedValue: /"[^"]*"/g,
  emailAddress: /[\w.+-]+@[\w.-]+/g,
  phoneNumber: /\+\d[\d ()-]{5,}\d/g,
  // A UUID, a hash or a Firestore id. The digit tells it from a long function name.
  identifier: /(?=[\w-]*\d)[\w-]{20,}/g,
};

/** Replaces each part of an error message that could identify a user. */
export function redactPersonalData(message: string): string {
  return Object.values(PERSONAL_DATA_PATTERNS).reduce((text, pattern) => text.replace(pattern, "[redacted]"), message);
}
