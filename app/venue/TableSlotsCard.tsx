import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import type { PlannedDate } from "@/domain/models/plannedDate";
import type { Slot } from "@/domain/models/slot";

import { BookingSheet } from "./BookingSheet";
import { RemoveSlotSheet } from "./RemoveSlotSheet";
import { SlotTile } from "./SlotTile";

interface TableSlotsCardProps {
  tableName: string;
  timeZone: string;
  slots: Slot[];
  bookings: PlannedDate[];
}

/** One table's slots. An open slot offers its removal, a held one leads to the queue and a booked one shows its guests. */
export function TableSlotsCard({ tableName, timeZone, slots, bookings }: TableSlotsCardProps): ReactElement {
  const navigation = useNavigation();
  const [selectedSlot, setSelectedSlot] = useState<Slot | null>(null);
  const selectedBooking = bookings.find(({ id }) => id === selectedSlot?.dateId);
  const closeSheet = (): void => setSelectedSlot(null);

  function openSlot(slot: Slot): void {
    if (slot.state === "held") {
      navigation.navigate("VenueTabs", { screen: "Bookings" });
    } else {
      setSelectedSlot(slot);
    }
  }

  return (
    <Card>
      <AppText variant="subheading" role="heading">
        {tableName}
      </AppText>
      <Row isWrapping>
        {slots.map((slot) => (
          <SlotTile
            key={slot.id}
            slot={slot}
            tableName={tableName}
            timeZone={timeZone}
            onPress={() => openSlot(slot)}
          />
        ))}
        {slots.length === 0 && (
          <AppText variant="caption" color="textMuted">
            Nothing to book on this day
          </AppText>
        )}
      </Row>
      {selectedSlot?.state === "open" && (
        <RemoveSlotSheet slot={selectedSlot} tableName={tableName} timeZone={timeZone} onClose={closeSheet} />
      )}
      {selectedBooking && <BookingSheet booking={selectedBooking} onClose={closeSheet} />}
    </Card>
  );
}
