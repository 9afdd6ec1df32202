import type { ReactElement } from "react";

import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Section } from "@/components/Section";
import type { TimeWindow } from "@/domain/models/dateRequest";
import { MAX_WINDOW_COUNT, MIN_WINDOW_COUNT } from "@/domain/requestRules";

import { ProposedWindowRow } from "./ProposedWindowRow";

interface ProposedWindowsProps {
  windows: TimeWindow[];
  timeZone: string;
  onRemove: (window: TimeWindow) => void;
}

export function ProposedWindows({ windows, timeZone, onRemove }: ProposedWindowsProps): ReactElement {
  return (
    <Section title={windows.length < MAX_WINDOW_COUNT ? "Your times · add two or three" : "Your three times"}>
      <ListGroup>
        {windows.map((window) => (
          <ProposedWindowRow
            key={`${window.start}-${window.end}`}
            window={window}
            timeZone={timeZone}
            onRemove={() => onRemove(window)}
          />
        ))}
        {windows.length < MIN_WINDOW_COUNT && (
          <ListRow
            icon="arrow-up"
            title={windows.length === 0 ? "Pick a day, then a time" : "Pick one more"}
            subtitle={windows.length === 0 ? "We’ll count the free tables" : "So there’s a choice"}
          />
        )}
      </ListGroup>
    </Section>
  );
}
