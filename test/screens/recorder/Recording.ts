import type { ActionName } from "@/domain/actions";
import type { CollectionName } from "@/domain/collections";
import type { PhotoLocator } from "@/domain/models/photoKind";
import type { EpochMs } from "@/domain/time";

export interface Visit {
  label: string;
  /** Null is signed out. */
  userId: string | null;
  /** The tabs and segments to press after the launch, by the start of their labels. */
  tabLabels?: string[];
  /** The route to open after the launch. */
  route?: [name: string, params?: object];
}

export interface RecorderInput {
  nowMs: EpochMs;
  documents: [path: string, fields: object][];
  visits: Visit[];
}

export interface RecordedQuery {
  collection: CollectionName;
  filters: [string, FirebaseFirestore.WhereFilterOp, unknown][];
  orderBy?: [string, "asc" | "desc"];
  limit: number;
}

/** What the last step of a visit asked of the backend: the launch, a press on a tab or the opening of a route. */
export interface VisitRequests extends Visit {
  documents: [collection: CollectionName, documentId: string][];
  queries: RecordedQuery[];
  actions: { action: ActionName; input: object }[];
  photos: PhotoLocator[];
}

export interface Recording {
  visits: VisitRequests[];
  /** The routes and the `build…Query` functions that no visit reached. */
  unvisitedNames: string[];
}
