import { type AnySchema, type InferType, ValidationError } from "yup";

import { ActionError } from "../../../domain/ActionError";

/** About ten times the largest valid input, which is an order with every line used. */
const MAX_VALUE_COUNT = 1000;

/** yup casts every element of an array before it checks the length, which blocks the instance for seconds. */
function assertValueCount(input: unknown): void {
  const values = [input];
  for (const value of values) {
    const children: unknown[] = typeof value === "object" && value !== null ? Object.values(value) : [];
    if (values.length + children.length > MAX_VALUE_COUNT) {
      throw new ActionError("invalidInput", `Input has more than MAX_VALUE_COUNT=${MAX_VALUE_COUNT} values`);
    }
    values.push(...children);
  }
}

/** Validates `input` and drops the fields that `schema` does not declare. Throws `invalidInput`. */
export function parseInput<Schema extends AnySchema>(schema: Schema, input: unknown): InferType<Schema> {
  assertValueCount(input);
  try {
    return schema.validateSync(input, { stripUnknown: true });
  } catch (error) {
    // yup throws a TypeError for some malformed input, such as a key named `constructor` or an object to be trimmed.
    const cause = ValidationError.isError(error) ? `path=${String(error.path)}, rule=${String(error.type)}` : error;
    throw new ActionError("invalidInput", `Invalid input: ${String(cause)}`);
  }
}
