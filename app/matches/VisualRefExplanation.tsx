import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";

export function VisualRefExplanation(): ReactElement {
  return (
    <Section title="How they’re used">
      <ListGroup>
        <ListRow icon="git-compare-outline" title="Only to break a tie" subtitle="Values, pace and taste come first." />
        <ListRow
          icon="scan-outline"
          title="No face is analysed"
          subtitle="We compare composition and texture, with colour and brightness removed, so skin tone can’t be a filter."
        />
        <ListRow
          icon="lock-closed-outline"
          title="Only you see them"
          subtitle="They never go to other members or the AI model."
        />
      </ListGroup>
    </Section>
  );
}
