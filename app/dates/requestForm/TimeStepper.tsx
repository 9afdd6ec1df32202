import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { IconButton } from "@/components/IconButton";
import { ListRow } from "@/components/ListRow";
import { Row } from "@/components/Row";

const STEP_HOURS = 0.5;

interface TimeStepperProps {
  label: string;
  hint?: string;
  displayedTime: string;
  hours: number;
  minHours: number;
  maxHours: number;
  onChange: (hours: number) => void;
}

export function TimeStepper({
  label,
  hint,
  displayedTime,
  hours,
  minHours,
  maxHours,
  onChange,
}: TimeStepperProps): ReactElement {
  return (
    <ListRow
      title={label}
      subtitle={hint}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="remove-circle-outline"
            label={`${label} earlier`}
            color="accent"
            isDisabled={hours <= minHours}
            onPress={() => onChange(hours - STEP_HOURS)}
          />
          <AppText variant="heading" align="center" aria-live="polite" style={styles.time}>
            {displayedTime}
          </AppText>
          <IconButton
            icon="add-circle-outline"
            label={`${label} later`}
            color="accent"
            isDisabled={hours >= maxHours}
            onPress={() => onChange(hours + STEP_HOURS)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 72 },
});
