import type { QuerySpec } from "../backend/Backend";

const BLOCK_PAGE_SIZE = 20;

export function buildBlocksQuery(userId: string): QuerySpec<"blocks"> {
  return {
    collection: "blocks",
    filters: [["blockerId", "==", userId]],
    orderBy: ["createdAt", "desc"],
    limit: BLOCK_PAGE_SIZE,
  };
}
