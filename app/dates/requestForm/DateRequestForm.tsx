import { yupResolver } from "@hookform/resolvers/yup";
import { type ReactElement, useState } from "react";
import { useController, useForm } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { FooterAction } from "@/components/FooterAction";
import { LimitSheet } from "@/components/LimitSheet";
import { MemberAvatar } from "@/components/MemberAvatar";
import { Row } from "@/components/Row";
import { Screen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { UnsavedChangesGuard } from "@/components/UnsavedChangesGuard";
import { useShowToast } from "@/contexts/ToastContext";
import { requestActions } from "@/domain/actions/requestActions";
import type { TimeWindow } from "@/domain/models/dateRequest";
import { isSameWindow, MIN_WINDOW_COUNT } from "@/domain/requestRules";
import { useAction } from "@/hooks/useAction";
import { useQuota } from "@/hooks/useQuota";
import { playSuccessHaptic } from "@/services/haptics";

import { SafetyButton } from "../../safety/SafetyButton";
import type { DateRoutes } from "../DateRoutes";
import { formatWeeklyQuota } from "../formatDateText";
import { ProposedWindows } from "./ProposedWindows";
import { VenueTypePicker } from "./VenueTypePicker";
import { WindowPicker } from "./WindowPicker";

const formSchema = requestActions.sendDateRequest.schema.pick(["windows", "venueType"]);

type DateRequestFormProps = DateRoutes["DateRequest"] & { timeZone: string };

export function DateRequestForm({ otherUserId, firstName, matchId, timeZone }: DateRequestFormProps): ReactElement {
  const showToast = useShowToast();
  const quota = useQuota("requests");
  const { runAction, isPending, error, clearError } = useAction("sendDateRequest");
  const [isFinished, setIsFinished] = useState(false);
  const [isLimitDismissed, setIsLimitDismissed] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { windows: [], venueType: "restaurant" },
  });
  const { value: windows, onChange: setWindows } = useController({ control, name: "windows" }).field;
  const { value: venueType, onChange: setVenueType } = useController({ control, name: "venueType" }).field;

  const exhaustedQuota = quota?.remainingCount === 0 && !isLimitDismissed ? quota : null;

  function toggleWindow(toggledWindow: TimeWindow): void {
    const otherWindows = windows.filter((window) => !isSameWindow(window, toggledWindow));
    const isNew = otherWindows.length === windows.length;
    setWindows(isNew ? [...windows, toggledWindow].sort((left, right) => left.start - right.start) : otherWindows);
  }

  function handleSuccess(): void {
    playSuccessHaptic();
    showToast(`Request sent to ${firstName}.`);
    setIsFinished(true);
  }

  function dismissLimit(): void {
    setIsLimitDismissed(true);
    clearError();
  }

  const submitForm = handleSubmit((values) => {
    // The request that exhausts the quota must not open the limit sheet.
    setIsLimitDismissed(true);
    runAction({ ...values, otherUserId, matchId }, { onSuccess: handleSuccess });
  });

  return (
    <Screen
      header={
        <StackHeader
          title="Request a date"
          actions={<SafetyButton userId={otherUserId} firstName={firstName} onBlocked={() => setIsFinished(true)} />}
        />
      }
      footer={
        <FooterAction
          label="Send request"
          hint={formatWeeklyQuota(quota, "request")}
          offlineHint="You need a connection to send a request."
          isDisabled={windows.length < MIN_WINDOW_COUNT}
          isPending={isPending}
          error={error}
          onPress={() => void submitForm()}
        />
      }
    >
      <Row gap="md">
        <MemberAvatar userId={otherUserId} />
        <AppText variant="heading" role="heading" style={styles.heading}>
          When could you meet {firstName}?
        </AppText>
      </Row>
      <WindowPicker windows={windows} timeZone={timeZone} onToggle={toggleWindow} />
      <ProposedWindows windows={windows} timeZone={timeZone} onRemove={toggleWindow} />
      <VenueTypePicker selectedType={venueType} onChange={setVenueType} />
      <LimitSheet quota={error?.details.quota ?? exhaustedQuota} onClose={dismissLimit} />
      <UnsavedChangesGuard hasUnsavedChanges={windows.length > 0} isSaved={isFinished} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, maxWidth: 240 },
});
