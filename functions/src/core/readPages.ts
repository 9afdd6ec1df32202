import type { DocumentData, Query, QueryDocumentSnapshot } from "firebase-admin/firestore";

const PAGE_SIZE = 100;

/** Yields every result of `query`, a page at a time. The caller may change or delete the documents of a page. */
export async function* readPages<Data extends DocumentData>(
  query: Query<Data, Data>,
): AsyncGenerator<QueryDocumentSnapshot<Data, Data>[]> {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    yield page.docs;
    if (page.size < PAGE_SIZE) {
      return;
    }
    page = await query.limit(PAGE_SIZE).startAfter(page.docs.at(-1)).get();
  }
}
