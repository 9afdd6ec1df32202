import type { DocumentReference, Firestore } from "firebase-admin/firestore";

/** Returns the JSON of every document by path. It discovers collections itself, at any depth. */
export async function dumpDatabase(parent: Firestore | DocumentReference): Promise<Record<string, string>> {
  const jsonByPath: Record<string, string> = {};
  for (const collection of await parent.listCollections()) {
    const documentRefs = await collection.listDocuments();
    await Promise.all(
      documentRefs.map(async (documentRef) => {
        jsonByPath[documentRef.path] = JSON.stringify((await documentRef.get()).data() ?? null);
        Object.assign(jsonByPath, await dumpDatabase(documentRef));
      }),
    );
  }
  return jsonByPath;
}
