import { type AnySchema, type InferType, ValidationError } from "yup";

import { ActionError } from "../../../domain/ActionError";

/** Validates `input` and drops the fields that `schema` does not declare. Throws `invalidInput`. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): InferType<Schema> {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup throws a TypeError for some malformed input, such as a key named `constructor` or an object to be trimmed.
    const cause = ValidationError.isError(error) ? `path=${String(error.path)}, rule=${String(error.type)}` : error;
    throw new ActionError("invalidInput", `Invalid input: ${String(cause)}`);
  }
}
