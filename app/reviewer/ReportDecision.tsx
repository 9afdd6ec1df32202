import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { FooterAction } from "@/components/FooterAction";
import type { Report } from "@/domain/models/safety";

import { DecisionButtons } from "./DecisionButtons";
import { formatReportTarget } from "./formatReportTarget";
import { getTargetAccountId } from "./getTargetAccountId";

interface ReportDecisionProps {
  report: Report;
  onDismiss: () => void;
}

export function ReportDecision({ report, onDismiss }: ReportDecisionProps): ReactElement {
  const navigation = useNavigation();
  const userId = getTargetAccountId(report);

  if (userId === null) {
    return <FooterAction label="Dismiss" hint="There’s no account to suspend." onPress={onDismiss} />;
  }
  const openSuspension = (): void =>
    navigation.navigate("SuspendUser", { userId, displayName: formatReportTarget(report), reportId: report.id });

  return (
    <DecisionButtons
      secondaryButton={{ label: "Dismiss", onPress: onDismiss }}
      mainButton={{ label: "Suspend", variant: "danger", onPress: openSuspension }}
    />
  );
}
