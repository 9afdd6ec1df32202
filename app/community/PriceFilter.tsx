import { type ReactElement, useState } from "react";

import { Chip } from "@/components/Chip";
import { RadioList } from "@/components/RadioList";
import { Sheet } from "@/components/Sheet";

// Price bands start at 1.
const ANY_PRICE_OPTION = { value: 0, title: "Any price" };

const PRICE_OPTIONS = [
  ANY_PRICE_OPTION,
  { value: 1, title: "Inexpensive" },
  { value: 2, title: "Mid-range" },
  { value: 3, title: "Upmarket" },
  { value: 4, title: "Special occasion" },
];

interface PriceFilterProps {
  /** Null selects every price band. */
  priceBand: number | null;
  onChange: (priceBand: number | null) => void;
}

export function PriceFilter({ priceBand, onChange }: PriceFilterProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedOption = PRICE_OPTIONS.find(({ value }) => value === priceBand) ?? ANY_PRICE_OPTION;

  function selectOption(value: number): void {
    onChange(value === ANY_PRICE_OPTION.value ? null : value);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Chip
        label={selectedOption.title}
        accessibilityLabel={`Price: ${selectedOption.title}`}
        icon="options-outline"
        isSelected={priceBand !== null}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} title="What’s your budget?">
        <RadioList label="Price" options={PRICE_OPTIONS} selectedValue={selectedOption.value} onChange={selectOption} />
      </Sheet>
    </>
  );
}
