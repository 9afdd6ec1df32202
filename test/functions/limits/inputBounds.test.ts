import fc from "fast-check";
import { array, mixed, object, type SchemaFieldDescription, string } from "yup";

import { ActionError } from "@/domain/ActionError";
import { ACTIONS } from "@/domain/actions";
import { MAX_ORDER_LINE_COUNT } from "@/domain/actions/orderActions";
import { parseInput } from "@/functions/src/core/parseInput";

const ACTION_SCHEMAS = Object.entries(ACTIONS).map(([action, { schema }]) => ({ action, schema }));

/** An anchored pattern with no open-ended quantifier has a longest match. */
function isBoundedPattern(pattern: unknown): boolean {
  return pattern instanceof RegExp && /^\^.*\$$/.test(pattern.source) && !/[*+]|,\}/.test(pattern.source);
}

function listUnboundedPaths(description: SchemaFieldDescription | undefined, path = "input"): string[] {
  if (description === undefined || !("tests" in description)) {
    return [path];
  }
  if ("fields" in description) {
    return Object.entries(description.fields).flatMap(([name, field]) => listUnboundedPaths(field, `${path}.${name}`));
  }

  const { type, oneOf, tests } = description;
  const isBounded =
    ["number", "boolean"].includes(type) ||
    oneOf.length > 0 ||
    tests.some(({ name, params }) => name === "max" || name === "length" || isBoundedPattern(params?.regex));
  const itemTypes = ["innerType" in description ? description.innerType : undefined].flat();
  const itemPaths = type === "array" ? itemTypes.flatMap((item) => listUnboundedPaths(item, `${path}[]`)) : [];
  return isBounded ? itemPaths : [path, ...itemPaths];
}

describe("listUnboundedPaths", () => {
  it("finds each kind of unbounded field", () => {
    const schema = object({
      text: string(),
      word: string().matches(/^\w+$/),
      anything: mixed(),
      lines: array(object({ name: string(), code: string().max(8) })),
      untypedItems: array().max(3),
    });

    expect(listUnboundedPaths(schema.describe())).toEqual([
      "input.text",
      "input.word",
      "input.anything",
      "input.lines",
      "input.lines[].name",
      "input.untypedItems[]",
    ]);
  });
});

describe.each(ACTION_SCHEMAS)("the schema of $action", ({ schema }) => {
  function getOutcome(input: unknown): string {
    try {
      parseInput(schema, input);
      return "accepted";
    } catch (error) {
      return error instanceof ActionError ? error.reason : String(error);
    }
  }

  it("bounds every string and array", () => {
    expect(listUnboundedPaths(schema.describe())).toEqual([]);
  });

  it("refuses malformed JSON values with invalidInput only", () => {
    const fieldName = fc.constantFrom("constructor", ...Object.keys(schema.fields));
    const property = fc.property(fc.dictionary(fieldName, fc.jsonValue({ maxDepth: 2 })), (input) => {
      expect(["accepted", "invalidInput"]).toContain(getOutcome(input));
    });

    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe("parseInput", () => {
  it.each([
    ["a long array", { items: Array.from({ length: 1000 }, () => ({})) }],
    ["many short arrays", { items: Array.from({ length: 40 }, () => Array.from({ length: 40 }, () => 0)) }],
  ])("refuses %s before the schema casts it", (_description, input) => {
    const { schema } = ACTIONS.payOrder;
    const validateSync = jest.spyOn(schema, "validateSync");

    expect(() => parseInput(schema, input)).toThrow("MAX_VALUE_COUNT=1000");
    expect(validateSync).not.toHaveBeenCalled();
  });

  it("accepts the largest order", () => {
    const items = Array.from({ length: MAX_ORDER_LINE_COUNT }, (_, index) => ({ menuItemId: `item-${index}`, qty: 1 }));
    const input = { orderId: "order", dateId: "date", items, expectedTotalMinor: 750, paymentMethodId: "card" };

    expect(parseInput(ACTIONS.payOrder.schema, input)).toEqual(input);
  });
});
