import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ShopfrontIllustration } from "@/components/illustrations/ShopfrontIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryList } from "@/components/QueryList";
import { VENUE_TYPE_LABELS } from "@/domain/optionLabels";
import { VENUE_TYPES } from "@/domain/options";
import type { VenueFilter } from "@/services/queries/venueDirectoryQueries";

import { FilterBar } from "./FilterBar";
import { PriceFilter } from "./PriceFilter";
import { useNearbyVenues } from "./useNearbyVenues";
import { VenueDirectoryCard } from "./VenueDirectoryCard";

const EMPTY_FILTER: VenueFilter = { type: null, priceBand: null };

/** Fills a `Screen` that does not scroll. */
export function VenueDirectory(): ReactElement {
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const venues = useNearbyVenues(filter);
  const isFiltered = filter.type !== null || filter.priceBand !== null;

  return (
    <>
      <FilterBar
        label="Kind of place"
        values={VENUE_TYPES}
        valueLabels={VENUE_TYPE_LABELS}
        selectedValue={filter.type}
        onChange={(type) => setFilter({ ...filter, type })}
      >
        <PriceFilter priceBand={filter.priceBand} onChange={(priceBand) => setFilter({ ...filter, priceBand })} />
      </FilterBar>
      <QueryList
        query={venues}
        renderItem={(venue) => <VenueDirectoryCard venue={venue} />}
        getItemKey={({ id }) => id}
        skeleton={<ListSkeleton leading="thumbnail" />}
        emptyState={
          <EmptyState
            illustration={<ShopfrontIllustration />}
            title={isFiltered ? "Nowhere like that" : "No venues near you yet"}
            message={
              isFiltered
                ? "Try another price or kind of place."
                : "Places around your city appear here once we’ve reviewed them."
            }
          >
            {isFiltered && (
              <Button label="Show all venues" variant="secondary" onPress={() => setFilter(EMPTY_FILTER)} />
            )}
          </EmptyState>
        }
      />
    </>
  );
}
