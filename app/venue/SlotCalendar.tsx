import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { Button } from "@/components/Button";
import { Chip } from "@/components/Chip";
import { QueryView } from "@/components/QueryView";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { WeekPickerCard } from "@/components/WeekPickerCard";
import type { DateStatus } from "@/domain/models/plannedDate";
import type { Venue } from "@/domain/models/venue";
import { getRangeBounds } from "@/domain/slotSchedule";
import { addDays } from "@/domain/time";
import { combineQueries } from "@/hooks/combineQueries";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";
import { useQuery } from "@/hooks/useQuery";
import { buildDayBookingsQuery, buildDaySlotsQuery } from "@/services/queries/bookingQueries";

import { DaySlots } from "./DaySlots";
import { SlotsSkeleton } from "./SlotsSkeleton";
import { useToday } from "./useToday";
import { CALENDAR_DAY_COUNT } from "./venueCalendar";
import { VenueTabHeader } from "./VenueTabHeader";

const BOOKED_STATUSES: DateStatus[] = ["confirmed", "checkedIn", "completed", "noShow"];

interface SlotCalendarProps {
  venue: Venue;
}

/** The Slots screen of a venue that has tables. */
export function SlotCalendar({ venue }: SlotCalendarProps): ReactElement {
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const today = useToday(venue.timeZone);
  const [chosenDate, setChosenDate] = useState(today);
  // The tab can stay open past midnight.
  const selectedDate = chosenDate < today ? today : chosenDate;
  const day = getRangeBounds({ fromDate: selectedDate, toDate: selectedDate }, venue.timeZone);
  const dayQuery = combineQueries({
    slots: useQuery(buildDaySlotsQuery(venue.id, day)),
    bookings: useQuery(buildDayBookingsQuery(venue.id, BOOKED_STATUSES, day)),
  });

  const shortcuts = (
    <Row isWrapping>
      <Chip label="Tables" icon="grid-outline" onPress={() => navigation.navigate("Tables")} />
      <Chip label="Close dates" icon="moon-outline" onPress={() => navigation.navigate("CloseDates")} />
    </Row>
  );

  return (
    <Screen
      header={<VenueTabHeader title="Slots" />}
      footer={<Button label="Publish slots" icon="add" onPress={() => navigation.navigate("PublishSlots")} />}
      onRefresh={dayQuery.retryQuery}
    >
      {/* On a small phone, the shortcuts come last, so that the first table shows without scrolling. */}
      {!isNarrowScreen && shortcuts}
      <WeekPickerCard
        selectedDate={selectedDate}
        minDate={today}
        maxDate={addDays(today, CALENDAR_DAY_COUNT)}
        onSelectDate={setChosenDate}
      />
      <QueryView query={dayQuery} skeleton={<SlotsSkeleton />}>
        {({ slots, bookings }) => <DaySlots venue={venue} dayStartMs={day.start} slots={slots} bookings={bookings} />}
      </QueryView>
      {isNarrowScreen && shortcuts}
    </Screen>
  );
}
