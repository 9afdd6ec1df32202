import { type ReactElement, useState } from "react";

import type { IconName } from "@/components/Icon";
import { Row } from "@/components/Row";
import { WeekPickerCard } from "@/components/WeekPickerCard";
import type { TimeWindow } from "@/domain/models/dateRequest";
import {
  isSameWindow,
  MAX_WINDOW_COUNT,
  MAX_WINDOW_LEAD_TIME_MS,
  MIN_WINDOW_LEAD_TIME_MS,
  validateWindow,
} from "@/domain/requestRules";
import { addDays, getLocalDate } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

import { formatTimeRange } from "../formatDateText";
import { TileButton } from "../TileButton";
import { buildTimeWindow } from "./buildTimeWindow";
import { CustomWindowSheet } from "./CustomWindowSheet";

const PRESET_DURATION_HOURS = 3;
const PRESETS: { startHour: number; icon: IconName }[] = [
  { startHour: 12, icon: "sunny-outline" },
  { startHour: 15, icon: "partly-sunny-outline" },
  { startHour: 18, icon: "moon-outline" },
];

/** "18–21". */
function formatHourRange({ start, end }: TimeWindow, timeZone: string): string {
  const hourFormat = new Intl.DateTimeFormat(undefined, { hour: "numeric", timeZone });
  return `${hourFormat.format(start)}–${hourFormat.format(end)}`;
}

interface WindowPickerProps {
  windows: TimeWindow[];
  timeZone: string;
  /** Adds the window, or removes it if `windows` holds it. */
  onToggle: (window: TimeWindow) => void;
}

export function WindowPicker({ windows, timeZone, onToggle }: WindowPickerProps): ReactElement {
  const nowMs = useNow();
  const [selectedDate, setSelectedDate] = useState(() => addDays(getLocalDate(nowMs, timeZone), 1));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isFull = windows.length >= MAX_WINDOW_COUNT;

  return (
    <WeekPickerCard
      selectedDate={selectedDate}
      minDate={getLocalDate(nowMs + MIN_WINDOW_LEAD_TIME_MS, timeZone)}
      maxDate={getLocalDate(nowMs + MAX_WINDOW_LEAD_TIME_MS, timeZone)}
      markedDates={windows.map(({ start }) => getLocalDate(start, timeZone))}
      onSelectDate={setSelectedDate}
    >
      <Row>
        {PRESETS.map(({ startHour, icon }) => {
          const preset = buildTimeWindow(selectedDate, startHour, PRESET_DURATION_HOURS, timeZone);
          const isSelected = windows.some((window) => isSameWindow(window, preset));
          return (
            <TileButton
              key={startHour}
              icon={icon}
              label={formatHourRange(preset, timeZone)}
              accessibilityLabel={formatTimeRange(preset, timeZone)}
              isSelected={isSelected}
              isDisabled={!isSelected && (isFull || validateWindow(preset, nowMs) !== null)}
              onPress={() => onToggle(preset)}
            />
          );
        })}
        <TileButton
          icon="options-outline"
          label="Other"
          accessibilityLabel="Other time"
          isDisabled={isFull}
          onPress={() => setIsSheetOpen(true)}
        />
      </Row>
      <CustomWindowSheet
        isOpen={isSheetOpen}
        date={selectedDate}
        timeZone={timeZone}
        existingWindows={windows}
        onAdd={onToggle}
        onClose={() => setIsSheetOpen(false)}
      />
    </WeekPickerCard>
  );
}
