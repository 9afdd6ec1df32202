import type { ReactElement } from "react";
import { useController } from "react-hook-form";

import { AppText } from "./AppText";
import { Chip } from "./Chip";
import { Column } from "./Column";
import { FieldError } from "./FieldError";
import { Row } from "./Row";

interface FormChipFieldProps<Value> {
  /** A field of the form in the surrounding `FormProvider`. */
  name: string;
  label: string;
  options: readonly Value[];
  formatOption: (option: Value) => string;
}

/** A single choice among chips, bound to a react-hook-form field. */
export function FormChipField<Value extends string | number>({
  name,
  label,
  options,
  formatOption,
}: FormChipFieldProps<Value>): ReactElement {
  const { field, fieldState } = useController({ name });

  return (
    <Column gap="sm">
      <AppText variant="captionStrong" color="textMuted" aria-hidden>
        {label}
      </AppText>
      <FieldError message={fieldState.error?.message} />
      <Row isWrapping role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={formatOption(option)}
            isSelected={option === field.value}
            onPress={() => field.onChange(option)}
          />
        ))}
      </Row>
    </Column>
  );
}
