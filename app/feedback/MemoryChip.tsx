import type { ReactElement } from "react";

import { Chip } from "@/components/Chip";
import { TRAIT_LABELS } from "@/domain/optionLabels";
import type { Trait } from "@/domain/options";
import { useAction } from "@/hooks/useAction";
import { useShowErrorToast } from "@/hooks/useShowErrorToast";

interface MemoryChipProps {
  trait: Trait;
}

/** A remembered trait, which a tap removes. */
export function MemoryChip({ trait }: MemoryChipProps): ReactElement {
  const { runAction, isPending } = useAction("removeMemoryTraits");
  const showErrorToast = useShowErrorToast();

  return (
    <Chip
      label={TRAIT_LABELS[trait]}
      accessibilityLabel={`Forget ${TRAIT_LABELS[trait]}`}
      icon="close"
      isDisabled={isPending}
      onPress={() => runAction({ traits: [trait] }, { onError: showErrorToast })}
    />
  );
}
