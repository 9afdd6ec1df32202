import type { ComponentProps, PropsWithChildren, ReactElement } from "react";
import { StyleSheet } from "react-native";

import { spacing } from "@/constants/layout";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

import { Card } from "./Card";
import { WeekPicker } from "./WeekPicker";

type WeekPickerCardProps = PropsWithChildren<ComponentProps<typeof WeekPicker>>;

/** A `WeekPicker` above `children`. On a narrow screen the card spans the full width, so each day is 44 points wide. */
export function WeekPickerCard({ children, ...pickerProps }: WeekPickerCardProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Card style={[styles.card, isNarrowScreen && styles.fullWidth]}>
      <WeekPicker {...pickerProps} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.md },
  fullWidth: { marginHorizontal: -spacing.screen, borderRadius: 0, borderLeftWidth: 0, borderRightWidth: 0 },
});
