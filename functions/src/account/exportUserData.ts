import { FieldPath } from "firebase-admin/firestore";

import type { ActionInput, ActionOutput } from "../../../domain/actions";
import type { ActionContext } from "../core/context";
import { readPages } from "../core/readPages";
import { USER_DATA_REGISTRY } from "../userData/userDataRegistry";

// A page ends with the document that takes it past this length, which keeps it far below a callable's response limit.
const MAX_PAGE_JSON_LENGTH = 1_000_000;

/** Returns one page of the caller's data. The app follows `nextCursor` until it is null. */
export async function exportUserData(
  context: ActionContext,
  { cursor }: ActionInput<"exportUserData">,
): Promise<ActionOutput<"exportUserData">> {
  const records: ActionOutput<"exportUserData">["records"] = [];
  let jsonLength = 0;

  for (const [entryIndex, entry] of USER_DATA_REGISTRY.entries()) {
    const filter = entry.buildFilter(context.user, context);
    if (entryIndex < (cursor?.entryIndex ?? 0) || filter === null || entry.exportDocument === undefined) {
      continue;
    }
    const entryQuery = context.getCollection(entry.collection).where(filter);
    const query =
      entryIndex === cursor?.entryIndex
        ? entryQuery.orderBy(FieldPath.documentId()).startAfter(cursor.documentId)
        : entryQuery;

    for await (const page of readPages(query)) {
      for (const snapshot of page) {
        const data = await entry.exportDocument(snapshot.data(), context);
        records.push({ collection: entry.collection, data });
        jsonLength += JSON.stringify(data).length;
        if (jsonLength > MAX_PAGE_JSON_LENGTH) {
          return { records, nextCursor: { entryIndex, documentId: snapshot.id } };
        }
      }
    }
  }
  return { records, nextCursor: null };
}
