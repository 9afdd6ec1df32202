import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { WeekPickerCard } from "@/components/WeekPickerCard";
import type { Venue } from "@/domain/models/venue";
import { addDays } from "@/domain/time";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

import { DaySlots } from "./DaySlots";
import { useToday } from "./useToday";
import { CALENDAR_DAY_COUNT } from "./venueCalendar";

interface SlotCalendarProps {
  venue: Venue;
}

export function SlotCalendar({ venue }: SlotCalendarProps): ReactElement {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const today = useToday(venue.timeZone);
  const [chosenDate, setChosenDate] = useState(today);
  // The tab can stay open past midnight.
  const selectedDate = chosenDate < today ? today : chosenDate;
  const shortcuts = (
    <Row isWrapping>
      <Chip label="Tables" icon="grid-outline" onPress={() => navigation.navigate("Tables")} />
      <Chip label="Close dates" icon="moon-outline" onPress={() => navigation.navigate("CloseDates")} />
    </Row>
  );

  return (
    <>
      {/* On a small phone, the shortcuts come last, so that the first table shows without scrolling. */}
      {!isNarrowScreen && shortcuts}
      <WeekPickerCard
        selectedDate={selectedDate}
        minDate={today}
        maxDate={addDays(today, CALENDAR_DAY_COUNT)}
        onSelectDate={setChosenDate}
      />
      <DaySlots venue={venue} date={selectedDate} />
      {isNarrowScreen && shortcuts}
    </>
  );
}
