import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { FieldError } from "@/components/FieldError";
import { ListGroup } from "@/components/ListGroup";
import { Row } from "@/components/Row";
import { Sheet } from "@/components/Sheet";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { formatLongDate, formatTime } from "@/domain/formatTime";
import type { TimeWindow } from "@/domain/models/dateRequest";
import { isSameWindow, MAX_WINDOW_DURATION_MS, MIN_WINDOW_DURATION_MS, validateWindow } from "@/domain/requestRules";
import { type CalendarDate, getLocalDate, HOUR_MS } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

import { formatTimeRange } from "../formatDateText";
import { buildTimeWindow } from "./buildTimeWindow";
import { TimeStepper } from "./TimeStepper";

const START_HOURS_BY_LABEL = { Morning: 9, Evening: 19, Late: 22 };
const LATEST_START_HOUR = 23.5;
const DEFAULT_DURATION_HOURS = 3;

interface CustomWindowSheetProps {
  isOpen: boolean;
  date: CalendarDate;
  timeZone: string;
  existingWindows: TimeWindow[];
  onAdd: (window: TimeWindow) => void;
  onClose: () => void;
}

export function CustomWindowSheet({
  isOpen,
  date,
  timeZone,
  existingWindows,
  onAdd,
  onClose,
}: CustomWindowSheetProps): ReactElement {
  const nowMs = useNow();
  const [startHour, setStartHour] = useState(START_HOURS_BY_LABEL.Evening);
  const [durationHours, setDurationHours] = useState(DEFAULT_DURATION_HOURS);

  const window = buildTimeWindow(date, startHour, durationHours, timeZone);
  const isDuplicate = existingWindows.some((existingWindow) => isSameWindow(existingWindow, window));
  const errorReason = isDuplicate ? "windowDuplicated" : validateWindow(window, nowMs);

  function addWindow(): void {
    onClose();
    onAdd(window);
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={formatLongDate(window.start, timeZone)}
      message="When could the date begin? A wider stretch finds more tables."
    >
      <Row isWrapping>
        {Object.entries(START_HOURS_BY_LABEL).map(([label, hour]) => (
          <Chip key={label} label={label} isSelected={hour === startHour} onPress={() => setStartHour(hour)} />
        ))}
      </Row>
      <ListGroup>
        <TimeStepper
          label="Start"
          displayedTime={formatTime(window.start, timeZone)}
          hours={startHour}
          minHours={0}
          maxHours={LATEST_START_HOUR}
          onChange={setStartHour}
        />
        <TimeStepper
          label="End"
          hint={getLocalDate(window.end, timeZone) === date ? undefined : "Next day"}
          displayedTime={formatTime(window.end, timeZone)}
          hours={durationHours}
          minHours={MIN_WINDOW_DURATION_MS / HOUR_MS}
          maxHours={MAX_WINDOW_DURATION_MS / HOUR_MS}
          onChange={setDurationHours}
        />
      </ListGroup>
      {isOpen && errorReason !== null && <FieldError message={ERROR_MESSAGES[errorReason]} />}
      <Button
        label={`Add ${formatTimeRange(window, timeZone)}`}
        isDisabled={errorReason !== null}
        onPress={addWindow}
      />
    </Sheet>
  );
}
