import { yupResolver } from "@hookform/resolvers/yup";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { StyleSheet } from "react-native";
import { object } from "yup";

import { Button } from "@/components/Button";
import { FooterAction } from "@/components/FooterAction";
import { FormTextField } from "@/components/FormTextField";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { typography } from "@/constants/typography";
import { tableCodeSchema } from "@/domain/actions/checkInActions";
import type { PlannedDate } from "@/domain/models/plannedDate";
import { useAction } from "@/hooks/useAction";
import { useOpenSettings } from "@/hooks/useOpenSettings";
import type { CameraFailure } from "@/services/adapters/CodeScannerProps";
import { playSuccessHaptic } from "@/services/haptics";

import { CheckInFrame } from "./CheckInFrame";
import { CheckInPrompt } from "./CheckInPrompt";

const formSchema = object({ code: tableCodeSchema });

interface TypeCodeStepProps {
  plannedDate: PlannedDate;
  cameraFailure: CameraFailure | null;
  onSwitchToScanning: () => void;
}

export function TypeCodeStep({ plannedDate, cameraFailure, onSwitchToScanning }: TypeCodeStepProps): ReactElement {
  const openSettings = useOpenSettings();
  const { runAction, isPending } = useAction("checkIn");
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { code: "" },
  });

  const submitCode = handleSubmit(({ code }) =>
    runAction(
      { dateId: plannedDate.id, code },
      { onSuccess: playSuccessHaptic, onError: ({ reason }) => setError("code", { message: ERROR_MESSAGES[reason] }) },
    ),
  );

  return (
    <CheckInFrame
      plannedDate={plannedDate}
      footer={
        <FooterAction
          label="Check in"
          offlineHint="You need a connection to check in."
          isPending={isPending}
          onPress={() => void submitCode()}
        />
      }
    >
      <CheckInPrompt title="Type the table code" plannedDate={plannedDate} />
      <FormTextField
        control={control}
        name="code"
        label="Table code"
        placeholder="ABCD-2345"
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={() => void submitCode()}
        style={styles.input}
      />
      {cameraFailure === "unavailable" && <Notice icon="camera-outline" message="We couldn’t start your camera." />}
      {cameraFailure === "permissionDenied" && (
        <ListGroup>
          <ListRow
            icon="camera-outline"
            title="Camera access is off"
            subtitle="Typing works just as well. To scan, allow it in Settings."
            onPress={openSettings}
          />
        </ListGroup>
      )}
      <Button label="Scan it instead" variant="text" icon="scan-outline" onPress={onSwitchToScanning} />
    </CheckInFrame>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize, textAlign: "center" },
});
