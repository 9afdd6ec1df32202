import { type ReactElement, useState } from "react";

import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { PageSkeleton } from "@/components/PageSkeleton";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { useShowToast } from "@/contexts/ToastContext";
import { getQueryData } from "@/hooks/getQueryData";
import { useAction } from "@/hooks/useAction";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import type { ScreenProps } from "../navigation/routes";
import { ReportDecision } from "./ReportDecision";
import { ReportDetails } from "./ReportDetails";

export function ReviewReportScreen({ navigation, route }: ScreenProps<"ReviewReport">): ReactElement {
  const { reportId } = route.params;
  const showToast = useShowToast();
  const reportQuery = useRequiredDocument("reports", reportId);
  const report = getQueryData(reportQuery);
  const dismissReport = useAction("dismissReport");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleDismissed(): void {
    setIsSheetOpen(false);
    showToast("Report dismissed.");
    navigation.popTo("ReviewerTabs");
  }

  return (
    <Screen
      title="Report"
      footer={report?.status === "open" && <ReportDecision report={report} onDismiss={() => setIsSheetOpen(true)} />}
    >
      <QueryView query={reportQuery} skeleton={<PageSkeleton />}>
        {(data) => <ReportDetails report={data} />}
      </QueryView>
      <ConfirmationSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title="Dismiss this report?"
        message="It leaves the queue for good, and nobody is suspended or told."
        confirmLabel="Dismiss report"
        onConfirm={() => dismissReport.runAction({ reportId }, { onSuccess: handleDismissed })}
        task={dismissReport}
        isDestructive={false}
      />
    </Screen>
  );
}
