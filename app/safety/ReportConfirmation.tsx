import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { ShieldIllustration } from "@/components/illustrations/ShieldIllustration";
import { Screen } from "@/components/Screen";

import { BlockAction } from "./BlockAction";
import { formatBlockConsequence } from "./formatBlockConsequence";
import type { SafetyRoutes } from "./SafetyRoutes";

interface ReportConfirmationProps {
  target: SafetyRoutes["Report"];
  onBlocked: () => void;
}

export function ReportConfirmation({ target, onBlocked }: ReportConfirmationProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      title="Report sent"
      footer={<Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        illustration={<ShieldIllustration />}
        title="Thank you for telling us"
        message="Our team will read your report."
      />
      {target.kind === "member" && (
        <Card>
          <AppText variant="subheading" role="heading">
            Block {target.firstName} too?
          </AppText>
          <AppText variant="caption" color="textMuted">
            {formatBlockConsequence(target.firstName)}
          </AppText>
          <BlockAction userId={target.userId} firstName={target.firstName} onBlocked={onBlocked} />
        </Card>
      )}
    </Screen>
  );
}
