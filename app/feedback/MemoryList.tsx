import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { CompanionBubble } from "@/components/CompanionBubble";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import type { TraitPreferences } from "@/domain/models/feedback";
import { TRAITS } from "@/domain/preferenceMemory";
import { useAction } from "@/hooks/useAction";

import { MemorySection } from "./MemorySection";

export function MemoryList({ liked, disliked }: TraitPreferences): ReactElement {
  const removal = useAction("removeMemoryTraits");
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <CompanionBubble text="Here’s what I’ve noticed. Tap anything you’d like me to forget." />
      <MemorySection
        icon="heart-outline"
        title="You enjoyed"
        subtitle="I look for a little more of this"
        traits={liked}
      />
      <MemorySection
        icon="moon-outline"
        title="Less of a fit"
        subtitle="I look for a little less of this"
        traits={disliked}
      />
      <Button label="Forget everything" variant="text" onPress={() => setIsConfirming(true)} />
      <ConfirmationSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title="Forget everything?"
        message="Your introductions will rest on your profile alone until your next feedback. This can’t be undone."
        confirmLabel="Yes, forget it all"
        onConfirm={() => removal.runAction({ traits: TRAITS })}
        task={removal}
      />
    </>
  );
}
