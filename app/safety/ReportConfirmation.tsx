import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { ShieldIllustration } from "@/components/illustrations/ShieldIllustration";
import { Screen } from "@/components/Screen";

import { BlockOffer } from "./BlockOffer";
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
        isIllustrationOptional={target.kind === "member"}
        title="Thank you for telling us"
        message="Our team will read your report."
      />
      {target.kind === "member" && (
        <BlockOffer userId={target.userId} firstName={target.firstName} onBlocked={onBlocked} />
      )}
    </Screen>
  );
}
