import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import type { Trait } from "@/domain/options";
import { toggleItem } from "@/domain/toggleItem";

interface TraitChipsProps {
  traits: readonly Trait[];
  selectedTraits: Trait[];
  maxCount: number;
  onChange: (selectedTraits: Trait[]) => void;
}

export function TraitChips({ traits, selectedTraits, maxCount, onChange }: TraitChipsProps): ReactElement {
  return (
    <Row isWrapping>
      {traits.map((trait) => (
        <Chip
          key={trait}
          role="checkbox"
          label={TRAIT_LABELS[trait]}
          isSelected={selectedTraits.includes(trait)}
          isDisabled={selectedTraits.length >= maxCount && !selectedTraits.includes(trait)}
          onPress={() => onChange(toggleItem(selectedTraits, trait))}
        />
      ))}
    </Row>
  );
}
