import type { ReactElement } from "react";
import { type Control, useController } from "react-hook-form";

import { Chip } from "@/components/Chip";
import { Column } from "@/components/Column";
import { FormTextField } from "@/components/FormTextField";
import { Row } from "@/components/Row";
import type { MenuItemFields } from "@/domain/menu";

const SUGGESTED_SECTIONS = ["Drinks", "To share", "Mains", "Desserts"];

interface MenuSectionFieldProps {
  control: Control<MenuItemFields>;
  existingSections: string[];
}

/** A free-text section name, with a chip for each section that the menu already has. */
export function MenuSectionField({ control, existingSections }: MenuSectionFieldProps): ReactElement {
  const { field } = useController({ control, name: "section" });
  const sections = existingSections.length > 0 ? existingSections : SUGGESTED_SECTIONS;

  return (
    <Column gap="md">
      <FormTextField
        control={control}
        name="section"
        label="Section"
        placeholder="Type or choose one"
        returnKeyType="done"
      />
      <Row isWrapping role="radiogroup" aria-label="Sections">
        {sections.map((section) => (
          <Chip
            key={section}
            role="radio"
            label={section}
            isSelected={section === field.value}
            onPress={() => field.onChange(section)}
          />
        ))}
      </Row>
    </Column>
  );
}
