import { getQueryData } from "@/hooks/getQueryData";

import { useUnservedOrders } from "./useUnservedOrders";

export function useUnservedOrderCount(): number {
  return getQueryData(useUnservedOrders())?.length ?? 0;
}
