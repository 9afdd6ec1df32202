import { FieldPath, FieldValue } from "firebase-admin/firestore";

import type { ServerContext } from "../core/context";
import { readPages } from "../core/readPages";

/** Removes the first name of `userId` from the documents that other users read. */
export async function removeFirstName(context: ServerContext, userId: string): Promise<void> {
  for (const collection of ["dateRequests", "dates", "conversations"]) {
    const query = context.firestore.collection(collection).where("memberIds", "array-contains", userId);
    for await (const page of readPages(query)) {
      await Promise.all(page.map(({ ref }) => ref.update(new FieldPath("firstNames", userId), FieldValue.delete())));
    }
  }
  for await (const page of readPages(context.getCollection("blocks").where("blockedId", "==", userId))) {
    await Promise.all(page.map(({ ref }) => ref.update({ blockedFirstName: null })));
  }
  // A match's `reason` can contain the name.
  for await (const page of readPages(context.getCollection("matches").where("userB", "==", userId))) {
    await Promise.all(page.map(({ ref }) => ref.delete()));
  }
}
