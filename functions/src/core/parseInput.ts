import { type AnySchema, type InferType, ValidationError } from "yup";

import { ActionError } from "../../../domain/ActionError";

/** Validates `input` and drops the fields that `schema` does not declare. Throws `invalidInput`. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): InferType<Schema> {
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    if (ValidationError.isError(error)) {
      throw new ActionError("invalidInput", `Invalid input: path=${String(error.path)}, rule=${String(error.type)}`);
    }
    throw error;
  }
}
