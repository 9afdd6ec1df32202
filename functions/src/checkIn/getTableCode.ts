import { randomInt } from "node:crypto";

import type { ActionOutput } from "../../../domain/actions";
import {
  isTableCodeCurrent,
  TABLE_CODE_ALPHABET,
  TABLE_CODE_LENGTH,
  TABLE_CODE_LIFETIME_MS,
} from "../../../domain/models/tableCode";
import type { ActionContext } from "../core/context";
import { getCallerVenueId } from "../core/getCallerVenueId";

function generateCode(): string {
  const pickCharacter = (): string => TABLE_CODE_ALPHABET.charAt(randomInt(TABLE_CODE_ALPHABET.length));
  return Array.from({ length: TABLE_CODE_LENGTH }, pickCharacter).join("");
}

/** Returns the venue's current code, and replaces an expired one. Every phone of a venue gets the same code. */
export async function getTableCode(context: ActionContext): Promise<ActionOutput<"getTableCode">> {
  const venueId = getCallerVenueId(context);
  const codeRef = context.getCollection("tableCodes").doc(venueId);
  const nowMs = context.clock.getCurrentTimeMs();

  const { code, validUntil } = await context.firestore.runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(codeRef)).data();
    if (isTableCodeCurrent(storedCode, nowMs)) {
      return storedCode;
    }

    const newCode = { venueId, code: generateCode(), validUntil: nowMs + TABLE_CODE_LIFETIME_MS };
    transaction.set(codeRef, newCode);
    return newCode;
  });
  return { code, validUntil, remainingMs: validUntil - context.clock.getCurrentTimeMs() };
}
