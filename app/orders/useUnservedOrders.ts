import { useUser } from "@/contexts/UserContext";
import type { Order } from "@/domain/models/order";
import type { QueryState } from "@/hooks/useCachedSource";
import { useQuery } from "@/hooks/useQuery";
import { buildUnservedOrdersQuery } from "@/services/queries/orderQueries";

export function useUnservedOrders(): QueryState<Order[]> {
  const { venueId } = useUser();
  return useQuery(venueId === null ? null : buildUnservedOrdersQuery(venueId));
}
