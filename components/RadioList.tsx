import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { ColorName } from "@/constants/colors";
import { sizes } from "@/constants/layout";
import { playSelectionHaptic } from "@/services/haptics";

import { Icon } from "./Icon";
import { ListGroup } from "./ListGroup";
import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface RadioListProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: { value: Value; title: string; subtitle?: string; subtitleColor?: ColorName; isDisabled?: boolean }[];
  selectedValue: Value | undefined;
  onChange: (value: Value) => void;
}

/** A card of rows, of which one can be selected. */
export function RadioList<Value extends string | number>({
  label,
  options,
  selectedValue,
  onChange,
}: RadioListProps<Value>): ReactElement {
  function selectValue(value: Value): void {
    playSelectionHaptic();
    onChange(value);
  }

  return (
    <View role="radiogroup" aria-label={label}>
      <ListGroup>
        {options.map(({ value, isDisabled = false, ...rowProps }) => (
          <Touchable
            key={value}
            role="radio"
            aria-checked={value === selectedValue}
            disabled={isDisabled}
            onPress={() => selectValue(value)}
            style={isDisabled && styles.disabled}
          >
            <ListRow
              {...rowProps}
              trailing={
                <Icon
                  name={value === selectedValue ? "checkmark-circle" : "ellipse-outline"}
                  color={value === selectedValue ? "accent" : "border"}
                  size={sizes.iconLarge}
                />
              }
            />
          </Touchable>
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
});
