import { type ReactElement, useState } from "react";
import { Keyboard } from "react-native";

import { MAX_CITY_QUERY_LENGTH, MIN_CITY_QUERY_LENGTH } from "@/domain/actions/profileActions";
import type { City } from "@/domain/models/city";
import { useDebouncedValue } from "@/hooks/useDebouncedValue";

import { CitySearchResults } from "./CitySearchResults";
import { Column } from "./Column";
import { TextField } from "./TextField";

const DEBOUNCE_DELAY_MS = 300;

interface CitySearchFieldProps {
  /** The name of the selected city, or "" if there is none. */
  cityName: string;
  /** Called with the chosen result, and with null when the user edits the text. */
  onChange: (city: City | null) => void;
  errorMessage?: string;
}

export function CitySearchField({ cityName, onChange, errorMessage }: CitySearchFieldProps): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const query = typedText?.trim() ?? "";
  const debouncedQuery = useDebouncedValue(query, DEBOUNCE_DELAY_MS);

  function handleChangeText(text: string): void {
    setTypedText(text);
    onChange(null);
  }

  function handleSelect(city: City): void {
    Keyboard.dismiss();
    setTypedText(null);
    onChange(city);
  }

  return (
    <Column gap="md">
      <TextField
        label="City"
        placeholder="Search for a city or town"
        value={typedText ?? cityName}
        onChangeText={handleChangeText}
        errorMessage={errorMessage}
        maxLength={MAX_CITY_QUERY_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        textContentType="addressCity"
        returnKeyType="search"
        selectTextOnFocus
      />
      {query.length >= MIN_CITY_QUERY_LENGTH && (
        <CitySearchResults query={query === debouncedQuery ? query : null} onSelect={handleSelect} />
      )}
    </Column>
  );
}
