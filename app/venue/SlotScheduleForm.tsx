import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactElement, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { FooterAction } from "@/components/FooterAction";
import { Screen } from "@/components/Screen";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { useShowToast } from "@/contexts/ToastContext";
import { type SlotCounts, slotScheduleSchema } from "@/domain/actions/slotActions";
import { formatCount } from "@/domain/formatCount";
import type { Venue } from "@/domain/models/venue";
import { countScheduleSlots, MAX_SLOT_COUNT_PER_SCHEDULE, type SlotSchedule } from "@/domain/slotSchedule";
import { addDays } from "@/domain/time";
import { playSuccessHaptic } from "@/services/haptics";

import { DateRangeField } from "./DateRangeField";
import { SlotPreviewSheet } from "./SlotPreviewSheet";
import { StartTimesField } from "./StartTimesField";
import { TablesField } from "./TablesField";
import { useToday } from "./useToday";
import { WEEKDAYS } from "./venueCalendar";
import { WeekdaysField } from "./WeekdaysField";

const DEFAULT_DAY_COUNT = 30;

interface SlotScheduleFormProps {
  venue: Venue;
}

function getFooterHint(slotCount: number): string {
  if (slotCount === 0) {
    return "Choose days, start times and tables";
  }
  const total = `${formatCount(slotCount, "slot")} in all`;
  return slotCount > MAX_SLOT_COUNT_PER_SCHEDULE ? `${total}. ${ERROR_MESSAGES.tooManySlots}` : total;
}

export function SlotScheduleForm({ venue }: SlotScheduleFormProps): ReactElement {
  const showToast = useShowToast();
  const today = useToday(venue.timeZone);
  const [previewedSchedule, setPreviewedSchedule] = useState<SlotSchedule | null>(null);
  const [isPublished, setIsPublished] = useState(false);
  const { control, formState, handleSubmit } = useForm<SlotSchedule>({
    resolver: yupResolver(slotScheduleSchema),
    defaultValues: {
      fromDate: today,
      toDate: addDays(today, DEFAULT_DAY_COUNT - 1),
      weekdays: WEEKDAYS,
      times: [],
      tableIds: venue.tables.map(({ id }) => id),
    },
  });
  const slotCount = useWatch({ control, compute: countScheduleSlots });
  const openPreview = handleSubmit((schedule) => setPreviewedSchedule(schedule));

  function handlePublished({ newSlotCount }: SlotCounts): void {
    playSuccessHaptic();
    showToast(`${formatCount(newSlotCount, "slot")} published.`);
    setPreviewedSchedule(null);
    setIsPublished(true);
  }

  return (
    <Screen
      title="Publish slots"
      footer={
        <FooterAction
          label="Preview"
          hint={getFooterHint(slotCount)}
          isDisabled={slotCount > MAX_SLOT_COUNT_PER_SCHEDULE}
          onPress={() => void openPreview()}
        />
      }
    >
      <DateRangeField control={control} today={today} />
      <WeekdaysField control={control} />
      <StartTimesField control={control} />
      <TablesField control={control} tables={venue.tables} />
      {previewedSchedule && (
        <SlotPreviewSheet
          venue={venue}
          schedule={previewedSchedule}
          onPublished={handlePublished}
          onClose={() => setPreviewedSchedule(null)}
        />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={formState.isDirty} isSaved={isPublished} />
    </Screen>
  );
}
