import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { FooterAction } from "@/components/FooterAction";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { spacing } from "@/constants/layout";
import { useShowToast } from "@/contexts/ToastContext";
import type { ActionOutput } from "@/domain/actions";
import type { DateRange } from "@/domain/slotSchedule";
import { getLocalDate } from "@/domain/time";
import { useAction } from "@/hooks/useAction";
import { useNow } from "@/hooks/useNow";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import type { ScreenProps } from "../navigation/routes";
import { type Closure, ClosureSheet } from "./ClosureSheet";
import { RangeCalendar } from "./RangeCalendar";
import { formatDateRange } from "./venueCalendar";

export function CloseDatesScreen({ navigation }: ScreenProps<"CloseDates">): ReactElement {
  const venueQuery = useOwnVenue();
  const nowMs = useNow();
  const showToast = useShowToast();
  const preview = useAction("previewClosure");
  const [range, setRange] = useState<DateRange | null>(null);
  const [closure, setClosure] = useState<Closure | null>(null);
  const [noticeMessage, setNoticeMessage] = useState<string | null>(null);

  function selectRange(selectedRange: DateRange): void {
    setRange(selectedRange);
    setNoticeMessage(null);
  }

  function showClosure(previewedClosure: Closure): void {
    if (previewedClosure.openSlotCount === 0 && previewedClosure.bookings.length === 0) {
      setNoticeMessage("You have no slots or bookings then, so there’s nothing to close.");
    } else {
      setClosure(previewedClosure);
    }
  }

  function previewClosure(): void {
    if (range !== null) {
      preview.runAction(range, { onSuccess: (output) => showClosure({ ...output, range }) });
    }
  }

  function handleClosed({ hasRemainingBookings }: ActionOutput<"closeDateRange">): void {
    setClosure(null);
    if (hasRemainingBookings) {
      setNoticeMessage("The slots are closed, but there are bookings you haven’t seen. We’ve kept them: review again.");
    } else {
      showToast("Those dates are closed.");
      navigation.goBack();
    }
  }

  return (
    <Screen
      title="Close dates"
      footer={
        <>
          {noticeMessage !== null && <Notice tone="primary" message={noticeMessage} />}
          <FooterAction
            label="Review closure"
            hint={range === null ? "Tap the first day, then the last" : formatDateRange(range)}
            isDisabled={range === null}
            isPending={preview.isPending}
            error={preview.error}
            onPress={previewClosure}
          />
        </>
      }
    >
      <Column gap="sm">
        <AppText variant="heading" role="heading">
          When are you closed?
        </AppText>
        <AppText color="textMuted">You’ll see any bookings before anything is cancelled.</AppText>
      </Column>
      <QueryView query={venueQuery}>
        {({ timeZone }) => (
          <Card style={styles.calendarCard}>
            <RangeCalendar range={range} today={getLocalDate(nowMs, timeZone)} onChange={selectRange} />
          </Card>
        )}
      </QueryView>
      {closure && <ClosureSheet closure={closure} onClosed={handleClosed} onDismiss={() => setClosure(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  calendarCard: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
