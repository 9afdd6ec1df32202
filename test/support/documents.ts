import type { CollectionName, Documents } from "@/domain/collections";
import type { NotificationType } from "@/domain/models/notification";
import type { ServerContext } from "@/functions/src/core/context";
import { listData, requireData } from "@/functions/src/core/documents";

/** Throws if the document does not exist. */
export async function getDocument<Name extends CollectionName>(
  server: ServerContext,
  collection: Name,
  documentId: string,
): Promise<Documents[Name]> {
  return requireData(await server.getCollection(collection).doc(documentId).get());
}

export async function listDocuments<Name extends CollectionName>(
  server: ServerContext,
  collection: Name,
): Promise<Documents[Name][]> {
  return listData(await server.getCollection(collection).get());
}

/** Returns the types in alphabetical order. */
export async function listNotificationTypes(server: ServerContext, userId: string): Promise<NotificationType[]> {
  const notifications = listData(await server.getCollection("notifications").where("userId", "==", userId).get());
  return notifications.map(({ type }) => type).sort();
}
