import type { MenuItem } from "@/domain/models/order";
import type { Venue } from "@/domain/models/venue";
import { combineQueries } from "@/hooks/combineQueries";
import type { QueryState } from "@/hooks/useCachedSource";
import { useQuery } from "@/hooks/useQuery";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";
import { buildMenuItemsQuery } from "@/services/queries/orderQueries";

export interface Menu {
  venue: Venue;
  menuItems: MenuItem[];
}

export function useMenu(venueId: string | null): QueryState<Menu> {
  return combineQueries<Menu>({
    venue: useRequiredDocument("venues", venueId),
    menuItems: useQuery(venueId === null ? null : buildMenuItemsQuery(venueId)),
  });
}
