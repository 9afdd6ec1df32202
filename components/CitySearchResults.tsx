import type { ReactElement } from "react";

import type { City } from "@/domain/models/city";
import { useActionQuery } from "@/hooks/useActionQuery";

import { Button } from "./Button";
import { Column } from "./Column";
import { ErrorNotice } from "./ErrorNotice";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { ListSkeleton } from "./ListSkeleton";
import { Notice } from "./Notice";

interface CitySearchResultsProps {
  /** Null while the user is still typing. */
  query: string | null;
  onSelect: (city: City) => void;
}

function formatArea({ regionName, countryName }: City): string {
  return regionName === null ? countryName : `${regionName}, ${countryName}`;
}

export function CitySearchResults({ query, onSelect }: CitySearchResultsProps): ReactElement {
  const search = useActionQuery("searchCities", query === null ? null : { query });

  if (search.status === "loading") {
    return <ListSkeleton />;
  }
  if (search.status === "error") {
    return (
      <Column gap="sm">
        <ErrorNotice error={search.error} />
        <Button label="Search again" variant="secondary" icon="refresh" onPress={search.retryQuery} />
      </Column>
    );
  }
  if (search.data.cities.length === 0) {
    return <Notice icon="search" title="No city found" message="Try its English name, or the nearest larger town." />;
  }
  return (
    <ListGroup>
      {search.data.cities.map((city) => (
        <ListRow
          key={city.id}
          icon="location-outline"
          title={city.name}
          subtitle={formatArea(city)}
          onPress={() => onSelect(city)}
        />
      ))}
    </ListGroup>
  );
}
