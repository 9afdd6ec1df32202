import type { ActionOutput } from "@/domain/actions";

import type { Backend } from "./backend/Backend";
import { callAction } from "./backend/callAction";

type ExportPage = ActionOutput<"exportUserData">;

/** Fetches every page of the signed-in user's data, as one JSON object with a list for each collection. */
export async function fetchUserDataJson(backend: Backend): Promise<string> {
  const recordsByCollection: Record<string, unknown[]> = {};
  let cursor: ExportPage["nextCursor"] = null;

  do {
    const page: ExportPage = await callAction(backend, "exportUserData", { cursor });
    for (const { collection, data } of page.records) {
      (recordsByCollection[collection] ??= []).push(data);
    }
    cursor = page.nextCursor;
  } while (cursor !== null);

  return JSON.stringify(recordsByCollection, null, 2);
}
