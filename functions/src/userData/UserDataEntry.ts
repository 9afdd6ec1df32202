import { FieldPath, Filter } from "firebase-admin/firestore";

import type { CollectionName, Documents } from "../../../domain/collections";
import type { User } from "../../../domain/models/user";
import type { ServerContext } from "../core/context";

/** Returns null if no document of the collection can belong to `user`. */
type FilterBuilder = (user: User, context: ServerContext) => Filter | null;

/** One way in which a collection holds a user's data. */
export interface UserDataEntry<Name extends CollectionName> {
  collection: Name;
  buildFilter: FilterBuilder;
  /** Returns what "Download my data" includes for a document. An entry without it is erase-only. */
  exportDocument?(document: Documents[Name], context: ServerContext): unknown;
  /** Erases the files and documents that can be found only through `document`. Runs before `document` is erased. */
  eraseDependents?(document: Documents[Name], userId: string, context: ServerContext): Promise<void>;
  /** Returns what stays of a document that other users keep, or null to delete it. An entry without it deletes. */
  anonymizeDocument?(document: Documents[Name], user: User): Documents[Name] | null;
}

/** Checks `entry` against its collection's document type, and widens it for the registry. */
export function defineEntry<Name extends CollectionName>(entry: UserDataEntry<Name>): UserDataEntry<CollectionName> {
  return entry;
}

export function matchUserIdIn(fieldName: string): FilterBuilder {
  return (user) => Filter.where(fieldName, "==", user.id);
}

export function matchDocumentId(user: User): Filter {
  return Filter.where(FieldPath.documentId(), "==", user.id);
}

export function matchMemberIds(user: User): Filter {
  return Filter.where("memberIds", "array-contains", user.id);
}

export function matchVenueId({ venueId }: User): Filter | null {
  return venueId === null ? null : Filter.where("venueId", "==", venueId);
}
