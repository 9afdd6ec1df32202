import { MAX_PHOTO_COUNT } from "@/domain/profileSchema";

import type { QuerySpec } from "../backend/Backend";

export function buildPhotosQuery(userId: string): QuerySpec<"photos"> {
  return { collection: "photos", filters: [["userId", "==", userId]], limit: MAX_PHOTO_COUNT };
}
