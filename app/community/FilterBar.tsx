import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Chip } from "@/components/Chip";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";

interface FilterBarProps<Value extends string> extends PropsWithChildren {
  /** The accessible name of the group. */
  label: string;
  values: readonly Value[];
  valueLabels: Record<Value, string>;
  /** Null selects every value. */
  selectedValue: Value | null;
  onChange: (value: Value | null) => void;
}

/** A scrolling row of chips above a directory. `children` come first in the row. */
export function FilterBar<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onChange,
  children,
}: FilterBarProps<Value>): ReactElement {
  return (
    <View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.chips}>
        {children}
        <Row role="radiogroup" aria-label={label}>
          {[null, ...values].map((value) => (
            <Chip
              key={value}
              role="radio"
              label={value === null ? "All" : valueLabels[value]}
              isSelected={value === selectedValue}
              onPress={() => onChange(value)}
            />
          ))}
        </Row>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
