import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { FieldError } from "@/components/FieldError";
import { ListGroup } from "@/components/ListGroup";
import { spacing } from "@/constants/layout";
import { MINIMUM_AGE } from "@/domain/age";
import { MAX_PREFERRED_AGE } from "@/domain/profileSchema";

import { AgeStepper } from "./AgeStepper";
import type { ProfileFormValues } from "./profileForm";

export function AgeRangeField(): ReactElement {
  const ageMin = useController<ProfileFormValues, "ageMin">({ name: "ageMin", rules: { deps: "ageMax" } });
  const ageMax = useController<ProfileFormValues, "ageMax">({ name: "ageMax" });
  const error = ageMin.fieldState.error ?? ageMax.fieldState.error;

  return (
    <Column gap="md">
      <ListGroup>
        <AgeStepper
          label="Youngest"
          age={ageMin.field.value}
          minAge={MINIMUM_AGE}
          maxAge={ageMax.field.value}
          onChange={ageMin.field.onChange}
        />
        <AgeStepper
          label="Oldest"
          age={ageMax.field.value}
          minAge={ageMin.field.value}
          maxAge={MAX_PREFERRED_AGE}
          onChange={ageMax.field.onChange}
        />
      </ListGroup>
      {error === undefined ? (
        <Column style={styles.summary}>
          <AppText color="textMuted" align="center">
            You’ll meet people aged
          </AppText>
          <AppText variant="display" color="primary" align="center">
            {ageMin.field.value} to {ageMax.field.value}
          </AppText>
        </Column>
      ) : (
        <FieldError message={error.message} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.xxxl },
});
