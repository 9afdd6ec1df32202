import type { ColorName } from "@/constants/colors";
import type { ActionOutput } from "@/domain/actions";
import type { QueryState } from "@/hooks/useCachedSource";

/** Describes the number of free tables in the window at `windowIndex`, as the subtitle props of a row. */
export function describeAvailability(
  query: QueryState<ActionOutput<"countAvailableSlots">>,
  windowIndex: number,
): { subtitle: string; subtitleColor: ColorName } {
  if (query.status !== "ready") {
    const subtitle = query.status === "loading" ? "Counting tables…" : "Couldn’t count the tables";
    return { subtitle, subtitleColor: "textMuted" };
  }
  const { counts, isLowerBound } = query.data;
  const count = counts[windowIndex] ?? 0;
  if (count === 0) {
    return { subtitle: isLowerBound ? "No tables found so far" : "No tables free yet", subtitleColor: "primary" };
  }
  const noun = count === 1 && !isLowerBound ? "table" : "tables";
  return { subtitle: `${count}${isLowerBound ? "+" : ""} ${noun} free`, subtitleColor: "success" };
}
