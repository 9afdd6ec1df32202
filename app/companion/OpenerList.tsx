import type { ReactElement } from "react";

import { CompanionBubble } from "@/components/CompanionBubble";
import { EmptyState } from "@/components/EmptyState";
import { OpenerCardsIllustration } from "@/components/illustrations/OpenerCardsIllustration";

import { OpenerCard } from "./OpenerCard";
import { OpenersSkeleton } from "./OpenersSkeleton";

interface OpenerListProps {
  openers: string[];
  otherFirstName: string;
  isDrafting: boolean;
}

export function OpenerList({ openers, otherFirstName, isDrafting }: OpenerListProps): ReactElement {
  if (isDrafting) {
    return (
      <>
        <CompanionBubble text="Let me think…" isFlickering />
        <OpenersSkeleton />
      </>
    );
  }

  if (openers.length === 0) {
    return (
      <EmptyState
        illustration={<OpenerCardsIllustration />}
        title="Three ways to begin"
        message={`Your companion drafts three questions for the table, from what you and ${otherFirstName} care about.`}
      />
    );
  }

  return (
    <>
      <CompanionBubble text="Say them your own way." />
      {openers.map((opener, index) => (
        <OpenerCard key={opener} text={opener} index={index} />
      ))}
    </>
  );
}
