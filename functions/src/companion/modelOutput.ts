import { string, type StringSchema } from "yup";

const LINK_PATTERN = /https?:\/\/|www\./i;
const MARKDOWN_EMPHASIS_PATTERN = /[*`]/g;

/** Validates model text that a member will read: not empty, at most `maxLength` long, with no link or Markdown emphasis. */
export function buildModelTextSchema(maxLength: number): StringSchema<string> {
  return string()
    .transform((value: unknown) => (typeof value === "string" ? value.replace(MARKDOWN_EMPHASIS_PATTERN, "") : value))
    .trim()
    .required()
    .max(maxLength)
    .test("hasNoLink", (text) => !LINK_PATTERN.test(text));
}

/** Parses the JSON object in `text`, ignoring the code fence or preamble that models often add. Throws if there is none. */
export function parseJsonObject(text: string): unknown {
  return JSON.parse(text.slice(text.indexOf("{"), text.lastIndexOf("}") + 1));
}
