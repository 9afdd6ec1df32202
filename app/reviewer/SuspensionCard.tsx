import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { formatDateWithYear } from "@/domain/formatTime";
import type { Suspension } from "@/domain/models/review";

import { formatSuspendedName } from "./formatSuspendedName";

interface SuspensionCardProps {
  suspension: Suspension;
  onLift: () => void;
}

export function SuspensionCard({ suspension, onLift }: SuspensionCardProps): ReactElement {
  const displayName = formatSuspendedName(suspension);

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="overline" color="accent">
          {suspension.role} · since {formatDateWithYear(suspension.suspendedAt)}
        </AppText>
        <AppText variant="subheading">{displayName}</AppText>
        <AppText color="textMuted">
          {suspension.reason ?? "Signed up with the email or number of a suspended account."}
        </AppText>
      </Column>
      <Button
        label="Lift suspension"
        accessibilityLabel={`Lift suspension of ${displayName}`}
        variant="secondary"
        icon="lock-open-outline"
        onPress={onLift}
      />
    </Card>
  );
}
