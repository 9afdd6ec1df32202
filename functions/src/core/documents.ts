import type { DocumentData, DocumentSnapshot, QuerySnapshot } from "firebase-admin/firestore";

import { ActionError } from "../../../domain/ActionError";

/** Returns the data of `snapshot`. Throws `notFound` if the document does not exist. */
export function requireData<Data>(snapshot: DocumentSnapshot<Data>): Data {
  const data = snapshot.data();
  if (data === undefined) {
    throw new ActionError("notFound", `No document at path=${snapshot.ref.path}`);
  }
  return data;
}

export function listData<Data extends DocumentData>(snapshot: QuerySnapshot<Data, Data>): Data[] {
  return snapshot.docs.map((document) => document.data());
}
