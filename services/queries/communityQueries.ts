import type { ArticleTopic } from "@/domain/models/coach";

import type { QuerySpec } from "../backend/Backend";

const PAGE_SIZE = 20;

function buildArticlesQuery(filters: QuerySpec<"articles">["filters"]): QuerySpec<"articles"> {
  return {
    collection: "articles",
    filters: [["isListed", "==", true], ...filters],
    orderBy: ["publishedAt", "desc"],
    limit: PAGE_SIZE,
  };
}

/** A null `topic` selects every topic. */
export function buildListedArticlesQuery(topic: ArticleTopic | null): QuerySpec<"articles"> {
  return buildArticlesQuery(topic === null ? [] : [["topic", "==", topic]]);
}

export function buildCoachArticlesQuery(coachId: string): QuerySpec<"articles"> {
  return buildArticlesQuery([["coachId", "==", coachId]]);
}

export function buildListedCoachesQuery(): QuerySpec<"coaches"> {
  return { collection: "coaches", filters: [["isListed", "==", true]], orderBy: ["name", "asc"], limit: PAGE_SIZE };
}
